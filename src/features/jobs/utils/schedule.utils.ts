import type {ServiceRequestDetail} from '../../../services/api';

function findJobUnderWay(
  jobs: ServiceRequestDetail[],
): ServiceRequestDetail | undefined {
  return (
    jobs.find(job => job.status === 'on_the_way') ??
    jobs.find(job => job.status === 'in_progress')
  );
}

/** A job under way, preferably one that is not overdue, or else today's first. */
export function findNextJob(
  jobs: ServiceRequestDetail[],
  currentDate: string,
): ServiceRequestDetail | undefined {
  return (
    findJobUnderWay(jobs.filter(job => job.date >= currentDate)) ??
    findJobUnderWay(jobs) ??
    jobs.find(job => job.date === currentDate)
  );
}

/** Moves `nextJob` before the other jobs that are not overdue. `jobs` is in schedule order. */
export function sortJobsBySection(
  jobs: ServiceRequestDetail[],
  nextJob: ServiceRequestDetail | undefined,
  currentDate: string,
): ServiceRequestDetail[] {
  const laterJobs = jobs.filter(job => job.date >= currentDate);
  return [
    ...jobs.filter(job => job.date < currentDate),
    ...laterJobs.filter(job => job === nextJob),
    ...laterJobs.filter(job => job !== nextJob),
  ];
}

export function hasDueJobs(
  jobs: ServiceRequestDetail[],
  currentDate: string,
): boolean {
  return (
    jobs.some(job => job.date <= currentDate) ||
    findJobUnderWay(jobs) !== undefined
  );
}
