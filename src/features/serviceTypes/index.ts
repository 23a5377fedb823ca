export {ServiceSummary} from './components/ServiceSummary';
export {useQuote} from './hooks/useQuote';
export {useServiceName} from './hooks/useServiceName';
export {isOffered, useServiceTypes} from './hooks/useServiceTypes';
export {serviceTypesRoutes, type ServiceTypesParamList} from './routes';
