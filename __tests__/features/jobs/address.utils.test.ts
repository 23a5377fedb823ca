import {formatAddressLine} from '../../../src/features/jobs/utils/address.utils';

it.each([
  ['14 Lake View Road\nIndiranagar', '14 Lake View Road, Indiranagar'],
  ['14 Lake View Road, \n\nIndiranagar', '14 Lake View Road, Indiranagar'],
  ['12, rue de Rivoli, 75004 Paris', '12, rue de Rivoli, 75004 Paris'],
])('formats %j as %j', (addressText, expectedLine) => {
  expect(formatAddressLine(addressText)).toBe(expectedLine);
});
