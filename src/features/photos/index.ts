export {PhotoGrid} from './components/PhotoGrid';
export {PhotoPickerField} from './components/PhotoPickerField';
export {usePhotoUploads} from './hooks/usePhotoUploads';
export {photosRoutes, type PhotosParamList} from './routes';
