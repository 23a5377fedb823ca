import type {
  EngineerLocationRead,
  ServiceRequestSummary,
} from '../../../services/api';
import type {Coordinates} from '../../../services/platform';
import type {IconName} from '../../../shared/components';
import {STATUS_TONES, type Tone} from '../../../theme';
import {getJobCoordinates} from './location.utils';

/** About 30 m. */
const SITE_RADIUS_DEGREES = 0.0003;

export const MAP_FILTERS = ['all', 'unassigned', 'engineers'] as const;
export type MapFilter = (typeof MAP_FILTERS)[number];

/** From the most urgent to the least. */
export const PIN_KINDS = [
  'overdue',
  'pending',
  'assigned',
  'on_the_way',
  'in_progress',
  'completed',
] as const;
type PinKind = (typeof PIN_KINDS)[number];

export const PIN_APPEARANCES: Record<PinKind, {icon: IconName; tone: Tone}> = {
  overdue: {icon: 'alert', tone: 'danger'},
  pending: {icon: 'time', tone: STATUS_TONES.pending},
  assigned: {icon: 'person', tone: STATUS_TONES.assigned},
  on_the_way: {icon: 'flag', tone: STATUS_TONES.on_the_way},
  in_progress: {icon: 'build', tone: STATUS_TONES.in_progress},
  completed: {icon: 'checkmark', tone: STATUS_TONES.completed},
};

export interface MapJob extends ServiceRequestSummary {
  coordinates: Coordinates;
  pinKind: PinKind;
  /** Jobs at one site, such as a block of flats, share a pin, since separate pins would overlap. */
  siteId: string;
  engineerLocation?: EngineerLocationRead;
}

export interface MapSelection {
  type: 'job' | 'engineer';
  requestId: string;
}

function getPinKind(
  {status, date}: ServiceRequestSummary,
  currentDate: string,
): PinKind | undefined {
  return status !== 'completed' && date < currentDate
    ? 'overdue'
    : PIN_KINDS.find(kind => kind === status);
}

function isSameSite(first: Coordinates, second: Coordinates): boolean {
  return (
    Math.abs(first.lat - second.lat) < SITE_RADIUS_DEGREES &&
    Math.abs(first.lng - second.lng) < SITE_RADIUS_DEGREES
  );
}

/** Returns the jobs that have a pin, the most urgent first. */
export function buildMapJobs(
  serviceRequests: ServiceRequestSummary[],
  currentDate: string,
): MapJob[] {
  const jobs: MapJob[] = [];
  for (const serviceRequest of serviceRequests) {
    const coordinates = getJobCoordinates(serviceRequest);
    const pinKind = getPinKind(serviceRequest, currentDate);
    if (coordinates && pinKind) {
      const siteId =
        jobs.find(job => isSameSite(job.coordinates, coordinates))?.siteId ??
        serviceRequest.propertyId;
      jobs.push({...serviceRequest, coordinates, pinKind, siteId});
    }
  }
  return jobs.sort(
    (first, second) =>
      PIN_KINDS.indexOf(first.pinKind) - PIN_KINDS.indexOf(second.pinKind),
  );
}

export function filterMapJobs(jobs: MapJob[], filter: MapFilter): MapJob[] {
  switch (filter) {
    case 'all':
      return jobs;
    case 'unassigned':
      return jobs.filter(job => job.status === 'pending');
    case 'engineers':
      return jobs.filter(job => job.status === 'on_the_way');
  }
}

export function groupJobsBySite(jobs: MapJob[]): MapJob[][] {
  const groups = new Map<string, MapJob[]>();
  for (const job of jobs) {
    groups.set(job.siteId, [...(groups.get(job.siteId) ?? []), job]);
  }
  return [...groups.values()];
}
