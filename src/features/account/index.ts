export {accountRoutes, type AccountParamList} from './routes';
export {AccountScreen} from './screens/AccountScreen';
