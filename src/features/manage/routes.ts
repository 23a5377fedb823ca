import type {FeatureRoute} from '../../shared/navigation';

export type ManageParamList = {};

export const manageRoutes: FeatureRoute[] = [];
