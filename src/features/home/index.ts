export {homeRoutes, type HomeParamList} from './routes';
export {HomeScreen} from './screens/HomeScreen';
