import type {FeatureRoute} from '../../shared/navigation';

export type DispatchParamList = {
  Assign: {requestId: string};
};

export const dispatchRoutes: FeatureRoute[] = [];
