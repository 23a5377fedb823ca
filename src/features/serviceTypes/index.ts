export {useServiceName} from './hooks/useServiceName';
export {isOffered, useServiceTypes} from './hooks/useServiceTypes';
export {serviceTypesRoutes, type ServiceTypesParamList} from './routes';
