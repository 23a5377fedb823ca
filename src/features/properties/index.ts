export {propertiesRoutes, type PropertiesParamList} from './routes';
