export {staffRoutes, type StaffParamList} from './routes';
