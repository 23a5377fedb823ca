export {contractsRoutes, type ContractsParamList} from './routes';
export {ContractsScreen} from './screens/ContractsScreen';
