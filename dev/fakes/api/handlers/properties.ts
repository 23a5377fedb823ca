import type {HttpHandler} from 'msw';
import {filterRecords, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {store} from '../store';

export const propertiesHandlers: HttpHandler[] = [
  createHandler('listProperties', ({query}) =>
    createPage(store.properties, query),
  ),
  createHandler('getProperty', ({path}) =>
    getRecord(store.properties, path.id),
  ),
  createHandler('listUnits', ({query}) =>
    createPage(filterRecords(store.units, query, ['propertyId']), query),
  ),
  createHandler('getUnit', ({path}) => getRecord(store.units, path.id)),
];
