import {ALL_ROLES, type FeatureRoute} from '../../shared/navigation';
import {PhotoViewerScreen} from './screens/PhotoViewerScreen';

export type PhotosParamList = {
  PhotoViewer: {urls: string[]; initialIndex: number};
};

export const photosRoutes: FeatureRoute[] = [
  {
    name: 'PhotoViewer',
    component: PhotoViewerScreen,
    roles: ALL_ROLES,
    options: {animation: 'fade'},
  },
];
