export {extraChargesRoutes, type ExtraChargesParamList} from './routes';
