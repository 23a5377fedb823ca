import type {HttpHandler} from 'msw';
import type {ServiceRequestDetail} from '../../../../src/services/api';
import {filterRecords, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {store} from '../store';

/** The in-memory API uses a request's idempotency key as its id. */
function filterRequests(query: URLSearchParams): ServiceRequestDetail[] {
  const unitId = query.get('unitId');
  const idempotencyKey = query.get('idempotencyKey');
  return filterRecords(store.serviceRequests, query, [
    'status',
    'customerId',
    'contractId',
  ])
    .filter(({unitIds}) => unitId === null || unitIds.includes(unitId))
    .filter(({id}) => idempotencyKey === null || id === idempotencyKey);
}

function updateRequest(
  id: string,
  fields: Partial<ServiceRequestDetail>,
): ServiceRequestDetail {
  const engineer = store.users.find(user => user.id === fields.engineerId);
  return Object.assign(
    getRecord(store.serviceRequests, id),
    fields,
    engineer && {engineerName: engineer.name},
  );
}

export const requestsHandlers: HttpHandler[] = [
  createHandler('listRequests', ({query}) =>
    createPage(filterRequests(query), query),
  ),
  createHandler('getRequest', ({path}) =>
    getRecord(store.serviceRequests, path.id),
  ),
  createHandler('changeRequestStatus', ({path, body}) =>
    updateRequest(path.id, {...body, allowedTransitions: []}),
  ),
  createHandler('reassignRequest', ({path, body}) =>
    updateRequest(path.id, body),
  ),
  createHandler('rescheduleRequest', ({path, body: {slotId}}) => {
    const {date, startTime, endTime} = getRecord(store.slots, slotId);
    return updateRequest(path.id, {slotId, date, startTime, endTime});
  }),
  createHandler('rateRequest', ({path, body: {rating, comment}}) => {
    updateRequest(path.id, {rating, ratingComment: comment ?? null});
  }),
  createHandler('dismissFollowUp', ({path}) => {
    updateRequest(path.id, {needsFollowUp: false});
  }),
];
