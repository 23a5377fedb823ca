import {
  addDaysToDate,
  addMonthsToDate,
  DAYS_PER_WEEK,
  getMonthStart,
} from '../../../shared/utils/date.utils';

const MONTHS_PER_YEAR = 12;

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both dates are inclusive. */
export interface Period {
  fromDate: string;
  toDate: string;
}

function calculateMonthsPeriod(
  startDate: string,
  monthCount: number,
  offset: number,
): Period {
  const fromDate = addMonthsToDate(startDate, offset * monthCount);
  return {
    fromDate,
    toDate: addDaysToDate(addMonthsToDate(fromDate, monthCount), -1),
  };
}

/** `offset` is 0 for the current period and -1 for the previous one. The current week ends on `currentDate`. */
export function calculatePeriod(
  unit: PeriodUnit,
  currentDate: string,
  offset = 0,
): Period {
  switch (unit) {
    case 'week': {
      const toDate = addDaysToDate(currentDate, offset * DAYS_PER_WEEK);
      return {fromDate: addDaysToDate(toDate, 1 - DAYS_PER_WEEK), toDate};
    }
    case 'month':
      return calculateMonthsPeriod(getMonthStart(currentDate), 1, offset);
    case 'year': {
      const [year] = currentDate.split('-');
      return calculateMonthsPeriod(`${year}-01-01`, MONTHS_PER_YEAR, offset);
    }
  }
}
