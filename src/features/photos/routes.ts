import type {FeatureRoute} from '../../shared/navigation';

export type PhotosParamList = {};

export const photosRoutes: FeatureRoute[] = [];
