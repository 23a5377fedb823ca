export {paymentsRoutes, type PaymentsParamList} from './routes';
