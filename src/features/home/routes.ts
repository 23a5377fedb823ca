import type {FeatureRoute} from '../../shared/navigation';

export type HomeParamList = {};

export const homeRoutes: FeatureRoute[] = [];
