import {getAddressArea} from '../../../src/features/jobs/utils/address.utils';

it.each([
  ['14 Lake View Road, Indiranagar', 'Indiranagar'],
  ['Flat 2, 14 Lake View Road, Indiranagar, Bengaluru 560038', 'Indiranagar'],
  ['14 Lake View Road,\nIndiranagar,', 'Indiranagar'],
  ['14 Lake View Road', '14 Lake View Road'],
  ['', ''],
])('shortens %j to %j', (addressText, expectedArea) => {
  expect(getAddressArea(addressText)).toBe(expectedArea);
});
