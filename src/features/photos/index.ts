export {PhotoGrid} from './components/PhotoGrid';
export {PhotoPickerField} from './components/PhotoPickerField';
export {usePhotoUploads, type PhotoUploads} from './hooks/usePhotoUploads';
export {photosRoutes, type PhotosParamList} from './routes';
