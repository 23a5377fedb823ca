import {ALL_ROLES, type FeatureRoute} from '../../shared/navigation';
import type {CaptionedPhoto} from './photos.types';
import {PhotoViewerScreen} from './screens/PhotoViewerScreen';

export type PhotosParamList = {
  PhotoViewer: {photos: CaptionedPhoto[]; initialIndex: number};
};

export const photosRoutes: FeatureRoute[] = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    roles: ALL_ROLES,
    options: {animation: 'fade'},
  },
];
