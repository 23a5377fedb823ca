import type {HttpHandler} from 'msw';
import {filterRecords, getRecord, removeRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {seedProperty, seedUnit, store} from '../store';

export const propertiesHandlers: HttpHandler[] = [
  createHandler('listProperties', ({query}) =>
    createPage(store.properties, query),
  ),
  createHandler('getProperty', ({path}) =>
    getRecord(store.properties, path.id),
  ),
  createHandler('createProperty', ({body}) =>
    seedProperty({...body, ownerId: body.ownerId ?? store.currentUser.id}),
  ),
  createHandler('updateProperty', ({path, body}) =>
    Object.assign(getRecord(store.properties, path.id), body),
  ),
  createHandler('deleteProperty', ({path}) =>
    removeRecord(store.properties, path.id),
  ),
  createHandler('listUnits', ({query}) =>
    createPage(filterRecords(store.units, query, ['propertyId']), query),
  ),
  createHandler('getUnit', ({path}) => getRecord(store.units, path.id)),
  createHandler('createUnit', ({body}) => seedUnit(body)),
  createHandler('updateUnit', ({path, body}) =>
    Object.assign(getRecord(store.units, path.id), body),
  ),
  createHandler('deleteUnit', ({path}) => removeRecord(store.units, path.id)),
];
