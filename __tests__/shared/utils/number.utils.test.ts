import {formatDistance} from '../../../src/shared/utils/number.utils';

describe('formatDistance', () => {
  it.each([
    [243, 'en', 'IN', '240 m'],
    [998, 'en', 'IN', '1.0 km'],
    [2440, 'fr', 'FR', '2,4 km'],
    [3219, 'en', 'US', '2.0 mi'],
  ])(
    'formats %i meters in %s-%s as "%s"',
    (distanceMeters, locale, region, expectedText) => {
      expect(formatDistance(distanceMeters, locale, region)).toBe(expectedText);
    },
  );
});
