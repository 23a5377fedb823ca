export {jobsRoutes, type JobsParamList} from './routes';
export {MyJobsScreen} from './screens/MyJobsScreen';
export {getAddressArea} from './utils/address.utils';
