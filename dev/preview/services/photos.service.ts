import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PX,
} from '../../../src/config/photos';
import type {LocalPhoto, PhotoService} from '../../../src/services/platform';
import {isPermissionDenied} from './permissions.service';

export const photoService: PhotoService = {
  async pickPhotos({source}) {
    if (isPermissionDenied) {
      return {status: 'denied'};
    }
    const files = await chooseFiles(source === 'gallery');
    if (files.length === 0) {
      return {status: 'cancelled'};
    }
    try {
      return {
        status: 'picked',
        photos: await Promise.all(files.map(compressPhoto)),
      };
    } catch {
      return {status: 'failed'};
    }
  },

  createFilePart: ({uri}) => decodeDataUrl(uri),
};

function chooseFiles(isMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = isMultiple;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

// Unlike an object URL, a data URL in a draft is still valid after a reload.
async function compressPhoto(file: File): Promise<LocalPhoto> {
  const bitmap = await window.createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const uri = canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
  return {uri, sizeBytes: decodeDataUrl(uri).size};
}

function decodeDataUrl(dataUrl: string): File {
  const bytes = Uint8Array.from(window.atob(dataUrl.split(',')[1]), character =>
    character.charCodeAt(0),
  );
  return new File([bytes], 'photo.jpg', {type: 'image/jpeg'});
}
