import type {FeatureRoute} from '../../shared/navigation';

export type AccountParamList = {
  DeletionRequests: undefined;
};

export const accountRoutes: FeatureRoute[] = [];
