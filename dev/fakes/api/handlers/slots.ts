import type {HttpHandler} from 'msw';
import type {ClosedDateRead, TemplateEntry} from '../../../../src/services/api';
import {createCollection, getRecord, removeRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {seedSlot, store} from '../store';

export const templateEntries = createCollection<TemplateEntry>();
const closedDates = createCollection<ClosedDateRead & {id: string}>();

export function seedClosedDate(date: string): void {
  closedDates.push({id: date, date, booked: 0});
}

export const slotsHandlers: HttpHandler[] = [
  createHandler('listSlots', ({query}) => createPage(store.slots, query)),
  createHandler('createSlot', ({body}) => seedSlot(body)),
  createHandler('updateSlot', ({path, body}) =>
    Object.assign(getRecord(store.slots, path.id), body),
  ),
  createHandler('deleteSlot', ({path}) => removeRecord(store.slots, path.id)),
  createHandler('getSlotTemplate', () => ({entries: templateEntries})),
  createHandler('saveSlotTemplate', ({body}) => {
    templateEntries.splice(0, templateEntries.length, ...body.entries);
  }),
  createHandler('listClosedDates', ({query}) => createPage(closedDates, query)),
  createHandler('closeDate', ({path}) => seedClosedDate(path.date)),
  createHandler('reopenDate', ({path}) => removeRecord(closedDates, path.date)),
];
