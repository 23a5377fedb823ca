export {ServiceSummary} from './components/ServiceSummary';
export {useQuote} from './hooks/useQuote';
export {useServiceName} from './hooks/useServiceName';
export {useServiceTitle} from './hooks/useServiceTitle';
export {isOffered, useServiceTypes} from './hooks/useServiceTypes';
export {serviceTypesRoutes, type ServiceTypesParamList} from './routes';
