export {serviceTypesRoutes, type ServiceTypesParamList} from './routes';
