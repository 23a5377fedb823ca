import type {HttpHandler} from 'msw';
import type {TimeOffRead} from '../../../../src/services/api';
import {TODAY} from '../builders';
import {createCollection, filterRecords, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {createSeeder, store} from '../store';

const timeOffDays = createCollection<TimeOffRead>();

export const seedTimeOff = createSeeder(timeOffDays, overrides => ({
  engineerId: 'engineer',
  engineerName: 'Arun Kumar',
  date: TODAY,
  openJobCount: 0,
  canReduceCapacity: true,
  isCapacityReduced: false,
  ...overrides,
}));

export const staffHandlers: HttpHandler[] = [
  createHandler('listUsers', ({query}) => {
    const users = filterRecords(store.users, query, ['role']);
    const search = query.get('search') ?? '';
    return createPage(
      users.filter(({name}) => name.includes(search)),
      query,
    );
  }),
  createHandler('changeRole', ({path, body}) =>
    Object.assign(getRecord(store.users, path.id), body),
  ),
  createHandler('listEngineers', ({query}) =>
    createPage(
      store.users.filter(({role}) => role === 'engineer'),
      query,
    ),
  ),
  createHandler('listTimeOff', ({query}) => createPage(timeOffDays, query)),
  createHandler('addTimeOff', ({body: {engineerId, fromDate}, query}) => {
    const engineerName = getRecord(store.users, engineerId).name;
    return createPage(
      [seedTimeOff({engineerId, engineerName, date: fromDate})],
      query,
    );
  }),
  createHandler('reduceCapacity', () => ({reducedSlotCount: 1})),
  createHandler('removeTimeOff', ({path, query}) => {
    const toDate = query.get('toDate') ?? path.date;
    const otherDays = timeOffDays.filter(
      ({engineerId, date}) =>
        engineerId !== path.id || date < path.date || date > toDate,
    );
    timeOffDays.splice(0, timeOffDays.length, ...otherDays);
  }),
];
