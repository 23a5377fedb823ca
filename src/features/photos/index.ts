export {photosRoutes, type PhotosParamList} from './routes';
