import type {HttpHandler} from 'msw';
import {getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {store} from '../store';

export const serviceTypesHandlers: HttpHandler[] = [
  createHandler('listServiceTypes', ({query}) =>
    createPage(store.serviceTypes, query),
  ),
  createHandler('getServiceType', ({path}) =>
    getRecord(store.serviceTypes, path.id),
  ),
];
