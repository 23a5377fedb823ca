export {ContractCard} from './components/ContractCard';
export {useContracts} from './hooks/useContracts';
export {contractsRoutes, type ContractsParamList} from './routes';
export {ContractsScreen} from './screens/ContractsScreen';
