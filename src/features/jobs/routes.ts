import type {FeatureRoute} from '../../shared/navigation';
import {CompleteJobScreen} from './screens/CompleteJobScreen';
import {DoneJobsScreen} from './screens/DoneJobsScreen';
import {JobDetailScreen} from './screens/JobDetailScreen';

export type JobsParamList = {
  CompleteJob: {requestId: string};
  DoneJobs: undefined;
};

export const jobsRoutes: FeatureRoute[] = [
  // Sharing the route name lets one deep link and one notification serve every role.
  {name: 'RequestDetail', component: JobDetailScreen, roles: ['engineer']},
  {name: 'CompleteJob', component: CompleteJobScreen, roles: ['engineer']},
  {name: 'DoneJobs', component: DoneJobsScreen, roles: ['engineer']},
];
