export {reportsRoutes, type ReportsParamList} from './routes';
