import type {TFunction} from 'i18next';
import type {
  RequestStatus,
  ScheduleEventRead,
  ServiceRequestDetail,
} from '../../../services/api';
import type {TimelineStep} from '../../../shared/components';
import type {Formatters} from '../../../shared/utils/formatters.utils';
import {
  getUnresolvedOutcome,
  OPEN_STATUSES,
  PROGRESS_STATUSES,
} from './status.utils';

interface PastEvent {
  at: string;
  title: string;
  description?: string;
}

const LAST_EVENT_STATES: Partial<Record<RequestStatus, TimelineStep['state']>> =
  {
    completed: 'done',
    cancelled: 'cancelled',
  };

function getStatusTitle(
  status: RequestStatus,
  serviceRequest: ServiceRequestDetail,
  t: TFunction,
): string {
  const {total, cancellationReason} = serviceRequest;
  const outcome = getUnresolvedOutcome(serviceRequest);

  if (status === 'pending' && total > 0) {
    return t('requests.timeline.paid');
  }
  if (status === 'completed' && outcome) {
    return t(`common.outcome.${outcome}`);
  }
  if (status === 'cancelled' && cancellationReason === 'payment_timeout') {
    return t('requests.timeline.expired');
  }
  return t(`requests.timeline.${status}`);
}

function describeScheduleEvent(
  event: ScheduleEventRead,
  t: TFunction,
  {formatSlot}: Formatters,
): PastEvent {
  return {
    at: event.at,
    title: t(`requests.timeline.${event.kind}`),
    description:
      event.kind === 'rescheduled'
        ? formatSlot(event)
        : (event.engineerName ?? undefined),
  };
}

function listPastEvents(
  serviceRequest: ServiceRequestDetail,
  t: TFunction,
  formatters: Formatters,
): PastEvent[] {
  const {statusEvents, scheduleEvents, createdAt} = serviceRequest;
  // Creation writes no status event, and is worth a step only until the booking is confirmed.
  const transitions = statusEvents.some(event => event.to === 'pending')
    ? statusEvents
    : [{to: 'pending_payment' as const, at: createdAt}, ...statusEvents];

  return [
    ...transitions.map(({to, at}) => ({
      at,
      title: getStatusTitle(to, serviceRequest, t),
    })),
    ...scheduleEvents.map(event => describeScheduleEvent(event, t, formatters)),
  ].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

function listUpcomingStatuses(status: RequestStatus): RequestStatus[] {
  return OPEN_STATUSES.includes(status)
    ? PROGRESS_STATUSES.slice(PROGRESS_STATUSES.indexOf(status) + 1)
    : [];
}

export function buildTimelineSteps(
  serviceRequest: ServiceRequestDetail,
  t: TFunction,
  formatters: Formatters,
): TimelineStep[] {
  const events = listPastEvents(serviceRequest, t, formatters);
  const lastEventState = LAST_EVENT_STATES[serviceRequest.status] ?? 'current';

  const pastSteps = events.map<TimelineStep>(({at, ...texts}, index) => ({
    ...texts,
    time: formatters.formatTimestamp(at),
    state: index === events.length - 1 ? lastEventState : 'done',
  }));
  const upcomingSteps = listUpcomingStatuses(
    serviceRequest.status,
  ).map<TimelineStep>(status => ({
    title: getStatusTitle(status, serviceRequest, t),
    state: 'upcoming',
  }));
  return [...pastSteps, ...upcomingSteps];
}
