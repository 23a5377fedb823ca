export {manageRoutes, type ManageParamList} from './routes';
export {ManageScreen} from './screens/ManageScreen';
