export {jobsRoutes, type JobsParamList} from './routes';
export {MyJobsScreen} from './screens/MyJobsScreen';
