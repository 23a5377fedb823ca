import {randomUUID} from 'node:crypto';
import * as api from '../../src/services/api/generated';
import type {Account} from './TestFirm';

export interface PropertyWithUnits extends api.PropertyRead {
  units: api.UnitRead[];
}

interface PropertyOptions extends Partial<api.PropertyCreate> {
  /** One unit is created per label. */
  roomLabels?: string[];
}

interface ServiceRequestOptions extends Partial<api.ServiceRequestCreate> {
  status?: api.RequestStatus;
  /** Defaults to a new engineer, from `assigned` on. */
  engineer?: Account;
  outcome?: api.Outcome;
  /** The date of the new slot, in days from today, when there is no `slotId`. */
  dayOffset?: number;
}

const ENGINEER_STATUSES: api.RequestStatus[] = [
  'on_the_way',
  'in_progress',
  'completed',
];

const WORK_NOTES: Record<api.Outcome, string> = {
  resolved: 'Cleared the drain line and tested the cooling.',
  follow_up_required: 'The fan motor has failed. A new one is on order.',
  no_access: 'Nobody answered the door or the phone.',
  customer_cancelled: 'The customer no longer needs the work.',
};

export async function createProperty(
  {client}: Account,
  {roomLabels = ['Living room'], ...fields}: PropertyOptions = {},
): Promise<PropertyWithUnits> {
  const {data: property} = await api.createProperty({
    client,
    body: {
      label: 'Home',
      addressText: '27 Palm Grove Road, Ulsoor',
      lat: 12.9784,
      lng: 77.6218,
      ...fields,
    },
  });
  const units: api.UnitRead[] = [];
  for (const roomLabel of roomLabels) {
    const {data: unit} = await api.createUnit({
      client,
      body: {
        propertyId: property.id,
        roomLabel,
        brand: 'Daikin',
        unitType: 'split',
        capacityTons: 1.5,
      },
    });
    units.push(unit);
  }
  return {...property, units};
}

export async function payRequest(
  {client, firm}: Account,
  requestId: string,
  extraChargeId?: string,
): Promise<void> {
  const {data: payment} = await api.openCheckout({
    client,
    path: {id: requestId},
    body: {extraChargeId},
  });
  await firm.setCheckoutResult(payment, {status: 'paid'});
}

export async function changeStatus(
  {client}: Account,
  requestId: string,
  body: api.StatusUpdate,
): Promise<void> {
  await api.changeRequestStatus({client, path: {id: requestId}, body});
}

async function bookRequest(
  customer: Account,
  {dayOffset, ...fields}: ServiceRequestOptions,
): Promise<api.ServiceRequestDetail> {
  const {firm} = customer;
  // Only the office can book a slot that has started.
  const {client} = dayOffset === 0 ? await firm.signIn('manager') : customer;
  const order = {
    ...fields,
    serviceTypeId: fields.serviceTypeId ?? (await firm.getServiceType()).id,
    unitIds:
      fields.unitIds ??
      (await createProperty(customer)).units.map(unit => unit.id),
    slotId: fields.slotId ?? (await firm.createSlot({dayOffset})).id,
  };
  const {data: quote} = await api.createQuote({client, body: order});
  const {data} = await api.createRequest({
    client,
    headers: {'Idempotency-Key': randomUUID()},
    body: {
      description: 'Leaking water. The living room unit drips down the wall.',
      expectedTotal: quote.total,
      ...order,
    },
  });
  return data;
}

/** Assigns a pending request and moves it to `status`. */
export async function dispatchRequest(
  {firm}: Account,
  requestId: string,
  status: api.RequestStatus,
  options: ServiceRequestOptions = {},
): Promise<void> {
  const engineer = options.engineer ?? (await firm.createUser('engineer'));
  await changeStatus(await firm.signIn('manager'), requestId, {
    status: 'assigned',
    engineerId: engineer.id,
  });

  const completion = {
    workNotes: WORK_NOTES[options.outcome ?? 'resolved'],
    outcome: options.outcome,
  };
  for (const nextStatus of ENGINEER_STATUSES.slice(
    0,
    ENGINEER_STATUSES.indexOf(status) + 1,
  )) {
    await changeStatus(engineer, requestId, {
      status: nextStatus,
      ...(nextStatus === 'completed' && completion),
    });
  }
}

/** Books a request for `customer` and moves it to `status`. It creates any record that the options omit. */
export async function createServiceRequest(
  customer: Account,
  {
    status = 'pending',
    engineer,
    outcome,
    ...booking
  }: ServiceRequestOptions = {},
): Promise<api.ServiceRequestDetail> {
  const {id, total} = await bookRequest(customer, booking);
  if (status !== 'pending_payment' && total > 0) {
    await payRequest(customer, id);
  }
  if (status === 'cancelled') {
    await changeStatus(customer, id, {status});
  }
  if (status === 'assigned' || ENGINEER_STATUSES.includes(status)) {
    await dispatchRequest(customer, id, status, {engineer, outcome});
  }
  return (await api.getRequest({client: customer.client, path: {id}})).data;
}
