import type {HttpHandler} from 'msw';
import {filterRecords, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {store} from '../store';

export const requestsHandlers: HttpHandler[] = [
  createHandler('listRequests', ({query}) =>
    createPage(
      filterRecords(store.serviceRequests, query, [
        'status',
        'customerId',
        'contractId',
      ]),
      query,
    ),
  ),
  createHandler('getRequest', ({path}) =>
    getRecord(store.serviceRequests, path.id),
  ),
];
