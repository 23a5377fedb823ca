import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {
  PHOTO_JPEG_QUALITY_PERCENT,
  PHOTO_MAX_EDGE_PX,
} from '../../config/photos';
import type {LocalPhoto, PhotoService, PickPhotosResult} from '../platform';
import {requestCameraAccess} from './permissions.service';

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const;

export const photoService: PhotoService = {
  pickPhotos: ({source, limit}) =>
    source === 'camera' ? takePhoto() : pickFromGallery(limit),
  createFilePart: ({uri}) => ({uri, name: 'photo.jpg', type: 'image/jpeg'}),
};

async function takePhoto(): Promise<PickPhotosResult> {
  const access = await requestCameraAccess();
  if (access !== 'granted') {
    return {status: access};
  }
  return convertResponse(
    await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
  );
}

// The system pickers run outside the app and need no permission.
async function pickFromGallery(limit: number): Promise<PickPhotosResult> {
  return convertResponse(
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    }),
  );
}

async function convertResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): Promise<PickPhotosResult> {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode) {
    return {status: STATUS_BY_ERROR_CODE[errorCode]};
  }
  try {
    const photos: LocalPhoto[] = [];
    // Sequential, so that only one full-size bitmap is in memory.
    for (const asset of assets) {
      photos.push(await compressPhoto(asset));
    }
    return {status: 'picked', photos};
  } catch {
    return {status: 'failed'};
  }
}

async function compressPhoto(asset: Asset): Promise<LocalPhoto> {
  if (!asset.uri) {
    throw new Error('The image picker returned an asset without a uri');
  }
  const rotationDegrees = 0;
  const outputPath = null;
  const keepMetadata = false;
  const {uri, size} = await ImageResizer.createResizedImage(
    asset.uri,
    PHOTO_MAX_EDGE_PX,
    PHOTO_MAX_EDGE_PX,
    'JPEG',
    PHOTO_JPEG_QUALITY_PERCENT,
    rotationDegrees,
    outputPath,
    keepMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {uri, sizeBytes: size};
}
