import {calculatePeriod} from '../../../src/features/reports/utils/period.utils';

it.each([
  ['week', 0, '2028-03-25', '2028-03-31'],
  ['week', -1, '2028-03-18', '2028-03-24'],
  ['month', 0, '2028-03-01', '2028-03-31'],
  ['month', -1, '2028-02-01', '2028-02-29'],
  ['month', -3, '2027-12-01', '2027-12-31'],
  ['year', -1, '2027-01-01', '2027-12-31'],
] as const)(
  'on 2028-03-31, the %s at offset %i is %s to %s',
  (unit, offset, fromDate, toDate) => {
    expect(calculatePeriod(unit, '2028-03-31', offset)).toEqual({
      fromDate,
      toDate,
    });
  },
);
