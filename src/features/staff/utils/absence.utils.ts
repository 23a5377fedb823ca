import type {TimeOffPeriod, TimeOffRead} from '../../../services/api';
import {addDaysToDate} from '../../../shared/utils/date.utils';

/** Consecutive days off of one engineer. */
export interface Absence {
  period: TimeOffPeriod;
  engineerName: string;
  days: TimeOffRead[];
}

export interface TimeOffSummary {
  current: Absence[];
  upcoming: Absence[];
  openJobCount: number;
}

export function countOpenJobs(days: TimeOffRead[]): number {
  return days.reduce((sum, day) => sum + day.openJobCount, 0);
}

export function buildOneDayAbsence(day: TimeOffRead): Absence {
  const {engineerId, engineerName, date} = day;
  return {
    period: {engineerId, fromDate: date, toDate: date},
    engineerName,
    days: [day],
  };
}

/** `days` must be sorted by date. The result is sorted by first day. */
function groupAbsences(days: TimeOffRead[]): Absence[] {
  const absences: Absence[] = [];
  const latestByEngineerId = new Map<string, Absence>();

  for (const day of days) {
    const latest = latestByEngineerId.get(day.engineerId);
    if (latest?.period.toDate === addDaysToDate(day.date, -1)) {
      latest.period.toDate = day.date;
      latest.days.push(day);
    } else {
      const absence = buildOneDayAbsence(day);
      absences.push(absence);
      latestByEngineerId.set(day.engineerId, absence);
    }
  }
  return absences;
}

export function summarizeTimeOff(
  days: TimeOffRead[],
  currentDate: string,
): TimeOffSummary {
  // A cached list can include days that have passed since.
  const remainingDays = days.filter(day => day.date >= currentDate);
  const absences = groupAbsences(remainingDays);
  return {
    current: absences.filter(({period}) => period.fromDate === currentDate),
    upcoming: absences.filter(({period}) => period.fromDate > currentDate),
    openJobCount: countOpenJobs(remainingDays),
  };
}
