import {BOOKING_ROLES, type FeatureRoute} from '../../shared/navigation';
import {RequestDetailScreen} from './screens/RequestDetailScreen';

export type RequestsParamList = {
  RequestDetail: {requestId: string};
};

export const requestsRoutes: FeatureRoute[] = [
  {
    name: 'RequestDetail',
    component: RequestDetailScreen,
    roles: BOOKING_ROLES,
  },
];
