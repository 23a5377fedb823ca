import type {HttpHandler} from 'msw';
import type {ServiceRequestDetail} from '../../../../src/services/api';
import {createHandler, type ApiCall} from '../createHandler';
import {buildServiceRequest} from '../requestBuilders';
import {seedServiceRequest} from '../store';

/** Stores an unpaid request whose id is the call's idempotency key. */
export function storeBooking({
  body,
  headers,
}: ApiCall<'createRequest'>): ServiceRequestDetail {
  return seedServiceRequest({
    ...body,
    id: String(headers.get('Idempotency-Key')),
    status: 'pending_payment',
  });
}

export const bookingHandlers: HttpHandler[] = [
  createHandler('createQuote', () => {
    const {priceLines, total, currency} = buildServiceRequest();
    return {priceLines, total, currency};
  }),
  createHandler('createRequest', storeBooking),
];
