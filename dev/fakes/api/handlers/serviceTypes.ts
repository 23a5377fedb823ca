import type {HttpHandler} from 'msw';
import {getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {seedServiceType, store} from '../store';

export const serviceTypesHandlers: HttpHandler[] = [
  createHandler('listServiceTypes', ({query}) =>
    createPage(store.serviceTypes, query),
  ),
  createHandler('createServiceType', ({body}) => seedServiceType(body)),
  createHandler('updateServiceType', ({path, body}) =>
    Object.assign(getRecord(store.serviceTypes, path.id), body),
  ),
];
