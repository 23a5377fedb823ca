import type {HttpHandler} from 'msw';
import type {RequestStatus} from '../../../../src/services/api';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {getCurrentConfig, store} from '../store';

function filterJobs(...statuses: RequestStatus[]) {
  return store.serviceRequests.filter(({status}) => statuses.includes(status));
}

function listOpenJobs() {
  return filterJobs('assigned', 'on_the_way', 'in_progress');
}

export const jobsHandlers: HttpHandler[] = [
  createHandler('listOpenJobs', ({query}) => createPage(listOpenJobs(), query)),
  createHandler('getJobCounts', () => {
    const {currentDate} = getCurrentConfig();
    return {
      dueCount: listOpenJobs().filter(job => job.date <= currentDate).length,
      completedTodayCount: filterJobs('completed').length,
      upcomingCount: listOpenJobs().filter(job => job.date > currentDate)
        .length,
    };
  }),
];
