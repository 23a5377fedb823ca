import type {FeatureRoute} from '../../shared/navigation';

export type JobsParamList = {};

export const jobsRoutes: FeatureRoute[] = [];
