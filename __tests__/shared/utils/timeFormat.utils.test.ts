import {
  formatTime,
  formatTimeRange,
} from '../../../src/shared/utils/timeFormat.utils';

describe('formatTime', () => {
  it.each([
    ['09:00', 'en', '9\u00a0am'],
    ['09:32', 'en', '9:32\u00a0am'],
    ['00:00', 'en', '12\u00a0am'],
    ['12:00', 'en', '12\u00a0pm'],
    ['14:00', 'es', '14:00'],
    ['14:00', 'fr', '14\u00a0h'],
    ['09:05', 'fr', '9\u00a0h\u00a005'],
  ])('formats %s in %s as "%s"', (time, language, expectedText) => {
    expect(formatTime(time, language)).toBe(expectedText);
  });
});

describe('formatTimeRange', () => {
  it('prints the period once when both ends share it', () => {
    expect(formatTimeRange('09:00', '11:00', 'en')).toBe('9 – 11\u00a0am');
  });

  it('prints both periods when the range crosses noon', () => {
    expect(formatTimeRange('11:00', '13:00', 'en')).toBe(
      '11\u00a0am – 1\u00a0pm',
    );
  });
});
