export {jobsRoutes, type JobsParamList} from './routes';
export {MyJobsScreen} from './screens/MyJobsScreen';
export {formatAddressLine} from './utils/address.utils';
