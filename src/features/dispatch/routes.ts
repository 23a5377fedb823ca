import type {JobQueue} from '../../services/api';
import {DISPATCH_ROLES, type FeatureRoute} from '../../shared/navigation';
import {AssignScreen} from './screens/AssignScreen';
import {AutoAssignScreen} from './screens/AutoAssignScreen';
import {EngineerJobsScreen} from './screens/EngineerJobsScreen';
import {JobQueueScreen} from './screens/JobQueueScreen';

export type DispatchParamList = {
  Assign: {requestId: string};
  AutoAssign: {date: string};
  EngineerJobs: {engineerId: string; engineerName: string};
  JobQueue: {queue: JobQueue};
};

export const dispatchRoutes: FeatureRoute[] = [
  {name: 'Assign', component: AssignScreen, roles: DISPATCH_ROLES},
  {name: 'AutoAssign', component: AutoAssignScreen, roles: DISPATCH_ROLES},
  {name: 'EngineerJobs', component: EngineerJobsScreen, roles: DISPATCH_ROLES},
  {name: 'JobQueue', component: JobQueueScreen, roles: DISPATCH_ROLES},
];
