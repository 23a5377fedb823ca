import {seedContract} from '../../../dev/fakes/api/handlers/contracts';
import {findCoveringContract} from '../../../src/features/booking/utils/contract.utils';
import type {ContractRead} from '../../../src/services/api';

const UNIT_IDS = ['hall', 'study'];
const VISIT_DATE = '2027-04-12';

it('finds a contract on its last day', () => {
  const contract = seedContract({unitIds: UNIT_IDS, endDate: VISIT_DATE});

  expect(findCoveringContract([contract], UNIT_IDS, VISIT_DATE)).toBe(contract);
});

it.each<[string, Partial<ContractRead>]>([
  ['covers only some of the units', {unitIds: ['hall']}],
  ['is cancelled', {status: 'cancelled'}],
  ['starts after the visit', {startDate: '2027-04-13'}],
  ['ends before the visit', {endDate: '2027-04-11'}],
  [
    'has its last visit scheduled',
    {visitsIncluded: 4, visitsUsed: 3, openVisitCount: 1},
  ],
])('ignores a contract that %s', (_condition, overrides) => {
  const contract = seedContract({unitIds: UNIT_IDS, ...overrides});

  expect(
    findCoveringContract([contract], UNIT_IDS, VISIT_DATE),
  ).toBeUndefined();
});
