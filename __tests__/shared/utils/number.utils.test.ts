import {formatDistance} from '../../../src/shared/utils/number.utils';

describe('formatDistance', () => {
  it.each([
    [243, 'en', 'IN', '240\u00a0m'],
    [998, 'en', 'IN', '1.0\u00a0km'],
    [2440, 'fr', 'FR', '2,4\u00a0km'],
    [3219, 'en', 'US', '2.0\u00a0mi'],
  ])(
    'formats %i meters in %s-%s as "%s"',
    (distanceMeters, locale, region, expectedText) => {
      expect(formatDistance(distanceMeters, locale, region)).toBe(expectedText);
    },
  );
});
