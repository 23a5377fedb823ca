import type {HttpHandler} from 'msw';
import type {
  BoardSummary,
  DispatchJob,
  EngineerFit,
  ProposedAssignment,
} from '../../../../src/services/api';
import {createId} from '../builders';
import {createCollection, filterRecords} from '../collection';
import {createHandler} from '../createHandler';
import {buildServiceRequest} from '../requestBuilders';
import {createPage} from '../responses';
import {createSeeder, store} from '../store';

const engineerFits = createCollection<EngineerFit>();
const proposedAssignments = createCollection<ProposedAssignment>();

export function buildDispatchJob(
  overrides: Partial<DispatchJob> = {},
): DispatchJob {
  return {
    ...buildServiceRequest(),
    isLate: false,
    isEngineerOff: false,
    ...overrides,
  };
}

export function buildBoardSummary(
  overrides: Partial<BoardSummary> = {},
): BoardSummary {
  return {
    counts: {unassigned: 0, assigned: 0, active: 0, done: 0},
    queues: [],
    maxCount: 999,
    unassignedDates: [],
    ...overrides,
  };
}

export function buildEngineerFit(
  overrides: Partial<EngineerFit> = {},
): EngineerFit {
  return {
    id: createId('engineer'),
    name: 'Divya Nair',
    jobCount: 2,
    isBusy: false,
    distanceMeters: 1100,
    bookedStartTimes: ['11:00', '14:00'],
    ...overrides,
  };
}

export const seedEngineerFit = createSeeder(engineerFits, buildEngineerFit);

export const seedProposedAssignment = createSeeder(
  proposedAssignments,
  overrides => ({
    job: buildDispatchJob(),
    engineer: buildEngineerFit(),
    ...overrides,
  }),
);

export const dispatchHandlers: HttpHandler[] = [
  createHandler('getBoardSummary', () => buildBoardSummary()),
  createHandler('listDispatchJobs', ({query}) => {
    const serviceRequests = filterRecords(store.serviceRequests, query, [
      'date',
      'status',
      'engineerId',
    ]);
    return createPage(serviceRequests.map(buildDispatchJob), query);
  }),
  createHandler('getEngineerRanking', () => ({
    engineers: engineerFits,
    absentEngineers: [],
    startTimes: ['09:00', '11:00', '14:00', '16:00'],
  })),
  createHandler('getAssignmentProposal', () => ({
    assignments: proposedAssignments,
    hasRemainingJobs: false,
  })),
  createHandler('applyAssignments', ({body}) => ({
    assignedCount: body.assignments.length,
    skippedRequestIds: [],
  })),
];
