import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {i18n, type Language} from '../../i18n';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDatePart,
  parseDate,
  serializeDate,
} from './date.utils';
import {formatTime, formatTimeRange} from './timeFormat.utils';

const DATE_LOCALES = {en: enUS, es, fr};

const DATE_PATTERNS = {
  day: 'd',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekday: 'EEE',
  weekdayInitial: 'EEEEE',
  weekdayLong: 'EEEE',
  weekdayDay: 'EEE d',
  weekdayDayMonth: 'EEE d MMM',
  weekdayDayMonthLong: 'EEE d MMMM',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
  full: 'EEEE d MMMM yyyy',
};

const SPANISH_DATE_PATTERNS = {
  ...DATE_PATTERNS,
  weekdayDayMonthLong: "EEE, d 'de' MMMM",
  monthYear: "MMMM 'de' yyyy",
  full: "EEEE, d 'de' MMMM 'de' yyyy",
};

const RELATIVE_DAY_KEYS: Partial<
  Record<number, 'yesterday' | 'today' | 'tomorrow'>
> = {[-1]: 'yesterday', 0: 'today', 1: 'tomorrow'};

type DateStyle = keyof typeof DATE_PATTERNS;

interface SlotTimes {
  date: string;
  startTime: string;
  endTime: string;
}

function isSameYear(firstDate: string, secondDate: string): boolean {
  return (
    parseDate(firstDate).getFullYear() === parseDate(secondDate).getFullYear()
  );
}

/** Every `date` parameter also accepts a timestamp, and uses its wall-clock part. */
export function createDateFormatters(language: Language, currentDate: string) {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];
  const patterns = language === 'es' ? SPANISH_DATE_PATTERNS : DATE_PATTERNS;

  function addYearIfNeeded(date: string, style: DateStyle): DateStyle {
    return isSameYear(date, currentDate) ? style : 'dayMonthYear';
  }

  function formatDate(
    date: string,
    style = addYearIfNeeded(date, 'dayMonth'),
  ): string {
    const text = format(parseDate(date), patterns[style], {locale});
    return style === 'weekdayInitial' ? text.toUpperCase() : text;
  }

  function formatDay(
    date: string,
    style = addYearIfNeeded(date, 'weekdayDayMonth'),
  ): string {
    const relativeDayKey =
      RELATIVE_DAY_KEYS[countDaysBetween(currentDate, date)];
    return relativeDayKey
      ? t(`common.${relativeDayKey}`)
      : formatDate(date, style);
  }

  function formatDateRange(startDate: string, endDate: string): string {
    const startStyle = isSameYear(startDate, endDate)
      ? 'dayMonth'
      : 'dayMonthYear';
    return `${formatDate(startDate, startStyle)} – ${formatDate(endDate, 'dayMonthYear')}`;
  }

  function formatSlot({date, startTime, endTime}: SlotTimes): string {
    return `${formatDay(date)}, ${formatTimeRange(startTime, endTime, language)}`;
  }

  function formatTimestamp(timestamp: string): string {
    const ageDays = countDaysBetween(timestamp, currentDate);
    const isInPastWeek = ageDays > 0 && ageDays < DAYS_PER_WEEK;
    const style = isInPastWeek
      ? 'weekday'
      : addYearIfNeeded(timestamp, 'dayMonth');
    return `${formatDay(timestamp, style)}, ${formatTime(timestamp, language)}`;
  }

  return {
    firstWeekday: locale.options?.weekStartsOn ?? 1,
    formatDate,
    formatDay,
    formatDateRange,
    formatSlot,
    formatTimestamp,
  };
}

/** Formats an instant recorded on this phone in its own zone, to match its status bar clock. */
export function formatDeviceTime(epochMs: number, language: Language): string {
  const deviceDate = serializeDate(new Date());
  const timestamp = format(epochMs, "yyyy-MM-dd'T'HH:mm");
  return getDatePart(timestamp) === deviceDate
    ? formatTime(timestamp, language)
    : createDateFormatters(language, deviceDate).formatDate(timestamp);
}
