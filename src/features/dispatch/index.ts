export {dispatchRoutes, type DispatchParamList} from './routes';
export {DispatchBoardScreen} from './screens/DispatchBoardScreen';
