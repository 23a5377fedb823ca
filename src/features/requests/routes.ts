import type {FeatureRoute} from '../../shared/navigation';

export type RequestsParamList = {
  RequestDetail: {requestId: string};
};

export const requestsRoutes: FeatureRoute[] = [];
