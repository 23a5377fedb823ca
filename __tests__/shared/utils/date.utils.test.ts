import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getWeekStart,
} from '../../../src/shared/utils/date.utils';

describe('date arithmetic', () => {
  it('advances the year when the added days cross December', () => {
    expect(addDaysToDate('2027-12-30', 3)).toBe('2028-01-02');
  });

  it('clamps the day when the target month is shorter', () => {
    expect(addMonthsToDate('2028-01-31', 1)).toBe('2028-02-29');
  });

  it('counts negative days when endDate is earlier', () => {
    expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
  });

  it('returns the previous Monday for a Sunday when weeks start on Monday', () => {
    expect(getWeekStart('2027-04-11', 1)).toBe('2027-04-05');
  });
});
