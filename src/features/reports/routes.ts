import type {FeatureRoute} from '../../shared/navigation';

export type ReportsParamList = {
  Reports: undefined;
};

export const reportsRoutes: FeatureRoute[] = [];
