export {ManageScreen} from './screens/ManageScreen';
