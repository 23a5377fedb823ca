import type {HttpHandler} from 'msw';
import type {
  EngineerLocationRead,
  SharedJob,
} from '../../../../src/services/api';
import {START_TIME} from '../builders';
import {createCollection} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {createSeeder, store} from '../store';

const locations = createCollection<EngineerLocationRead>();
/** The last entry is the current one. */
const sharedJobs = createCollection<SharedJob | null>();

export const seedLocation = createSeeder(locations, overrides => ({
  engineerId: 'engineer',
  requestId: 'request',
  lat: 12.95,
  lng: 77.62,
  at: START_TIME,
  ...overrides,
}));

export function setSharedJob(requestId: string | null): void {
  sharedJobs.push(
    requestId ? {requestId, destination: {lat: 12.97, lng: 77.64}} : null,
  );
}

export const trackingHandlers: HttpHandler[] = [
  createHandler('getLocationSharing', () => ({job: sharedJobs.at(-1) ?? null})),
  createHandler('shareLocation', ({body}) => setSharedJob(body.requestId)),
  createHandler('reportLocation', () => {}),
  createHandler('getRequestLocation', ({path}) => ({
    location: locations.find(({requestId}) => requestId === path.id) ?? null,
  })),
  createHandler('listEngineerLocations', ({query}) =>
    createPage(locations, query),
  ),
  createHandler('listMapJobs', ({query}) =>
    createPage(store.serviceRequests, query),
  ),
];
