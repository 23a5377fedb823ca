import {
  formatTime,
  formatTimeRange,
} from '../../../src/shared/utils/timeFormat.utils';

describe('formatTime', () => {
  it.each([
    ['09:00', 'en', '9 am'],
    ['09:32', 'en', '9:32 am'],
    ['00:00', 'en', '12 am'],
    ['12:00', 'en', '12 pm'],
    ['14:00', 'es', '14:00'],
    ['14:00', 'fr', '14 h'],
    ['09:05', 'fr', '9 h 05'],
  ])('formats %s in %s as "%s"', (time, language, expectedText) => {
    expect(formatTime(time, language)).toBe(expectedText);
  });
});

describe('formatTimeRange', () => {
  it('prints the period once when both ends share it', () => {
    expect(formatTimeRange('09:00', '11:00', 'en')).toBe('9 – 11 am');
  });

  it('prints both periods when the range crosses noon', () => {
    expect(formatTimeRange('11:00', '13:00', 'en')).toBe('11 am – 1 pm');
  });
});
