import type {HttpHandler} from 'msw';
import {getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {store} from '../store';

export const slotsHandlers: HttpHandler[] = [
  createHandler('listSlots', ({query}) => createPage(store.slots, query)),
  createHandler('getSlot', ({path}) => getRecord(store.slots, path.id)),
];
