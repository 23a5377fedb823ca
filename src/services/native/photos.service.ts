import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PX} from '../../config/photos';
import type {LocalPhoto, PhotoService, PickPhotosResult} from '../platform';
import {requestCameraAccess} from './permissions.service';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_MAX_EDGE_PX,
  maxHeight: PHOTO_MAX_EDGE_PX,
  quality: PHOTO_JPEG_QUALITY,
} as const;

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const;

export const photoService: PhotoService = {
  pickPhotos: ({source, limit}) =>
    source === 'camera' ? takePhoto() : pickFromGallery(limit),
  // Android requires a type. The server reads the actual format from the content.
  createFilePart: ({uri}) => ({uri, name: 'photo.jpg', type: 'image/jpeg'}),
};

async function takePhoto(): Promise<PickPhotosResult> {
  const access = await requestCameraAccess();
  if (access !== 'granted') {
    return {status: access};
  }
  return convertResponse(
    await launchCamera({...PICKER_OPTIONS, presentationStyle: 'fullScreen'}),
  );
}

// The system pickers run outside the app and need no permission.
async function pickFromGallery(limit: number): Promise<PickPhotosResult> {
  return convertResponse(
    await launchImageLibrary({
      ...PICKER_OPTIONS,
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    }),
  );
}

function convertResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): PickPhotosResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode) {
    return {status: STATUS_BY_ERROR_CODE[errorCode]};
  }
  const photos = assets.map(convertAsset);
  return photos.every(photo => photo !== null)
    ? {status: 'picked', photos}
    : {status: 'failed'};
}

// The picker reports a file that it cannot decode as an asset with a width of 0 or -1.
function convertAsset({uri, fileSize, width = 0}: Asset): LocalPhoto | null {
  return uri && fileSize && width > 0 ? {uri, sizeBytes: fileSize} : null;
}
