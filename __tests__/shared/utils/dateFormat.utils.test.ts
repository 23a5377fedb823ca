import {
  createDateFormatters,
  formatDeviceTime,
} from '../../../src/shared/utils/dateFormat.utils';

const CURRENT_DATE = '2027-04-12';
const {formatDay, formatDateRange, formatSlot, formatTimestamp} =
  createDateFormatters('en', CURRENT_DATE);

describe('formatDay', () => {
  it.each([
    ['2027-04-11', 'Yesterday'],
    ['2027-04-12', 'Today'],
    ['2027-04-13', 'Tomorrow'],
    ['2027-05-18', 'Tue 18 May'],
    ['2026-05-18', '18 May 2026'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(formatDay(date)).toBe(expectedText);
  });

  it.each([
    ['es', 'mar 18 may'],
    ['fr', 'mar. 18 mai'],
  ])(
    'translates the names when the language is %s',
    (language, expectedText) => {
      expect(
        createDateFormatters(language, CURRENT_DATE).formatDay('2027-05-18'),
      ).toBe(expectedText);
    },
  );
});

describe('formatDate', () => {
  it('joins a long date with "de" when the language is Spanish', () => {
    const {formatDate} = createDateFormatters('es', CURRENT_DATE);

    expect(formatDate('2027-05-18', 'full')).toBe('martes, 18 de mayo de 2027');
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['2027-04-12T08:05:00+05:30', 'Today, 8:05\u00a0am'],
    ['2027-04-06T18:12:00+05:30', 'Tue, 6:12\u00a0pm'],
    ['2027-04-05T18:12:00+05:30', '5 Apr, 6:12\u00a0pm'],
  ])('formats %s as "%s"', (timestamp, expectedText) => {
    expect(formatTimestamp(timestamp)).toBe(expectedText);
  });

  it.each(['+14:00', '-11:00'])(
    'keeps the wall-clock time when the offset is %s',
    offset => {
      expect(formatTimestamp(`2027-04-12T00:30:00${offset}`)).toBe(
        'Today, 12:30\u00a0am',
      );
    },
  );
});

describe('formatDateRange', () => {
  it('prints the year once when both dates share it', () => {
    expect(formatDateRange('2027-01-01', '2027-12-31')).toBe(
      '1 Jan – 31 Dec 2027',
    );
  });

  it('prints both years when they differ', () => {
    expect(formatDateRange('2027-06-01', '2028-05-31')).toBe(
      '1 Jun 2027 – 31 May 2028',
    );
  });
});

describe('formatSlot', () => {
  it('starts with Today when the slot is on the current date', () => {
    expect(
      formatSlot({date: CURRENT_DATE, startTime: '09:00', endTime: '11:00'}),
    ).toBe('Today, 9 – 11\u00a0am');
  });
});

describe('formatDeviceTime', () => {
  it('prints the time when the instant is today', () => {
    expect(formatDeviceTime(new Date().setHours(9, 12), 'en')).toBe(
      '9:12\u00a0am',
    );
  });

  it('prints the date when the instant is on an earlier day', () => {
    expect(formatDeviceTime(new Date(2020, 1, 9, 9, 12).getTime(), 'en')).toBe(
      '9 Feb 2020',
    );
  });
});
