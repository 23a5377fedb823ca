export {slotsRoutes, type SlotsParamList} from './routes';
