import type {HttpHandler} from 'msw';
import type {PaymentRead, UnsettledRefund} from '../../../../src/services/api';
import {createId, START_TIME} from '../builders';
import {
  addRecord,
  createCollection,
  getRecord,
  removeRecord,
} from '../collection';
import {createHandler} from '../createHandler';
import {buildPayment} from '../requestBuilders';
import {createPage} from '../responses';
import {createSeeder, store} from '../store';

const unsettledRefunds = createCollection<UnsettledRefund>();

export function buildRefund(
  overrides: Partial<UnsettledRefund> = {},
): UnsettledRefund {
  return {
    id: createId('refund'),
    paymentId: 'payment',
    requestId: 'request',
    amount: 70_000,
    currency: 'INR',
    method: 'online',
    reason: 'cancellation',
    status: 'pending',
    reference: 'CS-10482',
    customerName: 'Meera Rao',
    createdAt: START_TIME,
    refundedAt: null,
    ...overrides,
  };
}

export const seedUnsettledRefund = createSeeder(unsettledRefunds, buildRefund);

function addPayment(
  requestId: string,
  fields: Partial<PaymentRead>,
): PaymentRead {
  const payment = buildPayment({requestId, ...fields});
  getRecord(store.serviceRequests, requestId).payments.push(payment);
  return payment;
}

function getPayment(id: string): PaymentRead {
  return buildPayment(
    getRecord(
      store.serviceRequests.flatMap(({payments}) => payments),
      id,
    ),
  );
}

export const paymentsHandlers: HttpHandler[] = [
  createHandler('openCheckout', ({path, body}) =>
    addPayment(path.id, {...body}),
  ),
  createHandler('getPayment', ({path}) => getPayment(path.id)),
  createHandler('recordManualPayment', ({path, body}) =>
    addPayment(path.id, {...body, status: 'paid', paidAt: START_TIME}),
  ),
  createHandler('createRefund', ({path, body}) => {
    const {requestId} = getPayment(path.id);
    addRecord(
      getRecord(store.serviceRequests, requestId).refunds,
      buildRefund({...body, requestId, paymentId: path.id, reason: 'goodwill'}),
    );
  }),
  createHandler('listUnsettledRefunds', ({query}) =>
    createPage(unsettledRefunds, query),
  ),
  createHandler('retryRefund', ({path}) => {
    getRecord(unsettledRefunds, path.id).status = 'pending';
  }),
  createHandler('confirmRefund', ({path}) =>
    removeRecord(unsettledRefunds, path.id),
  ),
];
