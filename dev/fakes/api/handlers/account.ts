import type {HttpHandler} from 'msw';
import type {DeletionRequest} from '../../../../src/services/api';
import {createId, START_TIME} from '../builders';
import {createCollection, removeRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {createSeeder} from '../store';

type QueueEntry = DeletionRequest & {id: string};

function buildQueueEntry({
  userId = createId('user'),
  ...overrides
}: Partial<QueueEntry> = {}): QueueEntry {
  return {
    id: userId,
    userId,
    name: 'Meera Rao',
    phone: '+919845012345',
    email: 'meera@coolside.example',
    role: 'customer',
    deletionRequestedAt: START_TIME,
    cancellableRequestCount: 0,
    blockingRequestCount: 0,
    activeContractCount: 0,
    unpaidChargeTotal: 0,
    ...overrides,
  };
}

const queue = createCollection<QueueEntry>();

export const seedDeletionRequest = createSeeder(queue, buildQueueEntry);

export const accountHandlers: HttpHandler[] = [
  createHandler('requestDeletion', () => {}),
  createHandler('listDeletionRequests', ({query}) => createPage(queue, query)),
  createHandler('dequeueDeletion', ({path}) =>
    removeRecord(queue, path.userId),
  ),
  createHandler('processDeletion', ({path}) =>
    removeRecord(queue, path.userId),
  ),
];
