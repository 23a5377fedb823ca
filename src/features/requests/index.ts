export {
  useChangeStatus,
  useReassignRequest,
  useServiceRequests,
} from './hooks/useServiceRequests';
export {requestsRoutes, type RequestsParamList} from './routes';
export {RequestsScreen} from './screens/RequestsScreen';
export {OPEN_STATUSES} from './utils/status.utils';
