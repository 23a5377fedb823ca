export {customersRoutes, type CustomersParamList} from './routes';
