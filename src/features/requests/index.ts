export {requestsRoutes, type RequestsParamList} from './routes';
export {RequestsScreen} from './screens/RequestsScreen';
