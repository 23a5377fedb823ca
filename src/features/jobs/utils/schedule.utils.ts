import type {ServiceRequestDetail} from '../../../services/api';

/** The job under way, or else today's first. An overdue job stays in its own section. */
export function findNextJob(
  jobs: ServiceRequestDetail[],
  currentDate: string,
): ServiceRequestDetail | undefined {
  const candidates = jobs.filter(job => job.date >= currentDate);
  return (
    candidates.find(job => job.status === 'on_the_way') ??
    candidates.find(job => job.status === 'in_progress') ??
    candidates.find(job => job.date === currentDate)
  );
}

/** Moves `nextJob` to just after the overdue jobs. `jobs` is in schedule order. */
export function sortJobsBySection(
  jobs: ServiceRequestDetail[],
  nextJob: ServiceRequestDetail | undefined,
  currentDate: string,
): ServiceRequestDetail[] {
  return [
    ...jobs.filter(job => job.date < currentDate),
    ...jobs.filter(job => job === nextJob),
    ...jobs.filter(job => job.date >= currentDate && job !== nextJob),
  ];
}

export function hasDueJobs(
  jobs: ServiceRequestDetail[],
  currentDate: string,
): boolean {
  return jobs.some(job => job.date <= currentDate);
}
