import type {HttpHandler} from 'msw';
import type {ContractDetail, CoveredUnit} from '../../../../src/services/api';
import {buildUnit, createId} from '../builders';
import {createCollection, filterRecords, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {createSeeder} from '../store';

export function buildCoveredUnit(
  overrides: Partial<CoveredUnit> = {},
): CoveredUnit {
  return {...buildUnit(), propertyLabel: 'Home', ...overrides};
}

function buildContract({
  units = [buildCoveredUnit()],
  ...overrides
}: Partial<ContractDetail> = {}): ContractDetail {
  return {
    id: createId('contract'),
    customerId: 'customer',
    customerName: 'Meera Rao',
    units,
    unitIds: units.map(unit => unit.id),
    startDate: '2027-01-01',
    endDate: '2027-12-31',
    visitsIncluded: 4,
    visitsUsed: 1,
    openVisitCount: 0,
    status: 'active',
    nextVisitDueDate: '2027-07-02',
    isVisitDue: false,
    isEnding: false,
    renewalId: null,
    ...overrides,
  };
}

const contracts = createCollection<ContractDetail>();

export const seedContract = createSeeder(contracts, buildContract);

export const contractsHandlers: HttpHandler[] = [
  createHandler('listContracts', ({query}) =>
    createPage(filterRecords(contracts, query, ['customerId']), query),
  ),
  createHandler('getContract', ({path}) => getRecord(contracts, path.id)),
  createHandler('createContract', ({body: {endDate, ...terms}}) =>
    seedContract(endDate ? {...terms, endDate} : terms),
  ),
  createHandler('updateContract', ({path, body}) =>
    Object.assign(getRecord(contracts, path.id), body),
  ),
  createHandler('cancelContract', ({path}) => {
    getRecord(contracts, path.id).status = 'cancelled';
  }),
  createHandler('renewContract', () =>
    seedContract({
      startDate: '2028-01-01',
      endDate: '2028-12-31',
      visitsUsed: 0,
    }),
  ),
];
