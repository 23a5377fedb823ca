import type {
  ExtraChargeRead,
  PaymentRead,
  ServiceRequestDetail,
} from '../../../src/services/api';
import {
  buildProperty,
  buildServiceType,
  buildSlot,
  buildUnit,
  buildUser,
  createId,
  START_TIME,
} from './builders';

/** A pending AC repair of one unit, today from 9 to 11 am, for ₹700. It also serves as a summary. */
export function buildServiceRequest(
  overrides: Partial<ServiceRequestDetail> = {},
): ServiceRequestDetail {
  const customer = buildUser();
  const property = buildProperty();
  const unit = buildUnit({propertyId: property.id});
  const service = buildServiceType();
  const {id: slotId, date, startTime, endTime} = buildSlot();

  return {
    id: createId('request'),
    reference: 'CS-10482',
    status: 'pending',
    description: 'The living room unit drips down the wall.',
    customerId: customer.id,
    customerName: customer.name,
    customerPhone: customer.phone,
    hasCustomerAccount: true,
    propertyId: property.id,
    property,
    accessNotes: null,
    contactName: null,
    contactPhone: null,
    unitIds: [unit.id],
    units: [unit],
    serviceTypeId: service.id,
    service,
    contractId: null,
    slotId,
    date,
    startTime,
    endTime,
    engineerId: null,
    engineerName: null,
    priceLines: [
      {
        kind: 'service',
        label: 'AC repair',
        unitPrice: 50_000,
        quantity: 1,
        amount: 50_000,
      },
      {
        kind: 'visit_charge',
        label: 'Visit charge',
        unitPrice: 20_000,
        quantity: 1,
        amount: 20_000,
      },
    ],
    total: 70_000,
    currency: 'INR',
    paymentExpiresAt: null,
    isPaidOnSite: false,
    extraCharges: [],
    payments: [],
    refund: null,
    needsApproval: false,
    refunds: [],
    receiptUrl: null,
    photoKeys: [],
    photos: [],
    afterPhotoKeys: [],
    afterPhotos: [],
    cancellationReason: null,
    outcome: null,
    workNotes: null,
    statusEvents: [],
    scheduleEvents: [],
    followUpOfId: null,
    followUpId: null,
    needsFollowUp: false,
    rating: null,
    ratingComment: null,
    allowedTransitions: [],
    canReschedule: false,
    canReassign: false,
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function buildPayment(
  overrides: Partial<PaymentRead> = {},
): PaymentRead {
  const id = createId('payment');
  return {
    id,
    requestId: 'request',
    extraChargeId: null,
    amount: 70_000,
    currency: 'INR',
    status: 'created',
    checkoutStatus: 'open',
    method: 'online',
    recordedByName: null,
    paidAt: null,
    isApplied: false,
    updatedAt: START_TIME,
    providerSessionId: id,
    checkoutUrl: `https://checkout.coolside.test/${id}`,
    ...overrides,
  };
}

export function buildExtraCharge(
  overrides: Partial<ExtraChargeRead> = {},
): ExtraChargeRead {
  return {
    id: createId('extra-charge'),
    requestId: 'request',
    lines: [
      {
        kind: 'extra',
        label: 'Drain pump',
        unitPrice: 85_000,
        quantity: 1,
        amount: 85_000,
      },
    ],
    total: 85_000,
    note: null,
    status: 'proposed',
    isPaid: false,
    proposedById: 'engineer',
    proposedByName: 'Arun',
    createdAt: START_TIME,
    ...overrides,
  };
}
