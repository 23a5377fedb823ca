import {buildConfig} from '../../../dev/fakes/api/builders';
import {buildServiceRequest} from '../../../dev/fakes/api/requestBuilders';
import {buildTimelineSteps} from '../../../src/features/requests/utils/timeline.utils';
import {i18n} from '../../../src/i18n';
import type {
  RequestStatus,
  ScheduleEventRead,
  ServiceRequestDetail,
} from '../../../src/services/api';
import {createFormatters} from '../../../src/shared/utils/formatters.utils';

function buildStatusEvent(
  from: RequestStatus,
  to: RequestStatus,
  time: string,
) {
  return {
    id: 1,
    requestId: 'request',
    byUserId: null,
    from,
    to,
    at: `2027-04-12T${time}:00+05:30`,
  };
}

function buildScheduleEvent(kind: ScheduleEventRead['kind'], time: string) {
  return {
    id: 1,
    kind,
    date: '2027-04-15',
    startTime: '14:00',
    endTime: '16:00',
    engineerName: 'Divya',
    at: `2027-04-12T${time}:00+05:30`,
  };
}

function buildSteps(fields: Partial<ServiceRequestDetail>) {
  return buildTimelineSteps(
    buildServiceRequest(fields),
    i18n.getFixedT('en'),
    createFormatters('en', buildConfig()),
  );
}

const PAID_EVENT = buildStatusEvent('pending_payment', 'pending', '06:00');
const ASSIGNED_EVENT = buildStatusEvent('pending', 'assigned', '07:00');

it('lists past, current and upcoming steps when the request is open', () => {
  const steps = buildSteps({
    status: 'assigned',
    statusEvents: [PAID_EVENT, ASSIGNED_EVENT],
  });

  expect(steps).toMatchObject([
    {title: 'Booked and paid', state: 'done'},
    {title: 'Assigned', state: 'current'},
    {title: 'On the way', state: 'upcoming'},
    {title: 'Work in progress', state: 'upcoming'},
    {title: 'Job done', state: 'upcoming'},
  ]);
});

it('sorts reschedules and reassignments among the transitions by time', () => {
  const steps = buildSteps({
    status: 'assigned',
    statusEvents: [PAID_EVENT, ASSIGNED_EVENT],
    scheduleEvents: [
      buildScheduleEvent('rescheduled', '06:30'),
      buildScheduleEvent('reassigned', '07:30'),
    ],
  });

  expect(steps.slice(1, 4)).toMatchObject([
    {title: 'Rescheduled', description: expect.stringContaining('Thu 15 Apr')},
    {title: 'Assigned'},
    {title: 'Engineer changed', description: 'Divya'},
  ]);
});

it('does not mention a payment when the total is zero', () => {
  expect(buildSteps({total: 0, statusEvents: [PAID_EVENT]})[0].title).toBe(
    'Booked',
  );
});

it('ends at the expiry when the request was never paid', () => {
  const steps = buildSteps({
    status: 'cancelled',
    cancellationReason: 'payment_timeout',
    statusEvents: [buildStatusEvent('pending_payment', 'cancelled', '08:30')],
  });

  expect(steps).toMatchObject([
    {title: 'Requested', state: 'done'},
    {title: 'Not paid in time', state: 'cancelled'},
  ]);
});
