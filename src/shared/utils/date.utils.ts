// Dates are `YYYY-MM-DD` strings. They are parsed and printed in the same zone, so no result depends on it.
import type {Day} from 'date-fns';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {startOfWeek} from 'date-fns/startOfWeek';

export const DAYS_PER_WEEK = 7;

/** Returns the wall-clock date of a date or a timestamp, ignoring any offset. */
export function getDatePart(dateOrTimestamp: string): string {
  return dateOrTimestamp.split('T')[0];
}

export function parseDate(dateOrTimestamp: string): Date {
  return parseISO(getDatePart(dateOrTimestamp));
}

export function serializeDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return serializeDate(addDays(parseDate(date), dayCount));
}

export function addMonthsToDate(date: string, monthCount: number): string {
  return serializeDate(addMonths(parseDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

export function clampDate(
  date: string,
  minDate: string,
  maxDate: string,
): string {
  if (date < minDate) {
    return minDate;
  }
  return date > maxDate ? maxDate : date;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

export function getWeekStart(date: string, firstWeekday: Day): string {
  return serializeDate(
    startOfWeek(parseDate(date), {weekStartsOn: firstWeekday}),
  );
}
