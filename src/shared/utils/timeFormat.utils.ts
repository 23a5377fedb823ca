import type {Language} from '../../i18n';
import {NO_BREAK_SPACE} from './text.utils';

interface ClockText {
  digits: string;
  period?: 'am' | 'pm';
}

const CLOCK_FORMATS: Record<
  Language,
  (hour: number, minute: string) => ClockText
> = {
  en: (hour, minute) => ({
    digits: `${hour % 12 || 12}${minute === '00' ? '' : `:${minute}`}`,
    period: hour % 24 < 12 ? 'am' : 'pm',
  }),
  es: (hour, minute) => ({digits: `${hour}:${minute}`}),
  fr: (hour, minute) => ({
    digits: (minute === '00' ? [hour, 'h'] : [hour, 'h', minute]).join(
      NO_BREAK_SPACE,
    ),
  }),
};

function getClockText(timeOrTimestamp: string, language: Language): ClockText {
  const [hour, minute] = timeOrTimestamp.replace(/^.*T/, '').split(':');
  return CLOCK_FORMATS[language](Number(hour), minute);
}

/** Formats `HH:MM`, or the wall-clock time of a timestamp. */
export function formatTime(
  timeOrTimestamp: string,
  language: Language,
): string {
  const {digits, period} = getClockText(timeOrTimestamp, language);
  return period ? digits + NO_BREAK_SPACE + period : digits;
}

/** A period shared by both ends is printed once: `9 – 11 am`. */
export function formatTimeRange(
  startTime: string,
  endTime: string,
  language: Language,
): string {
  const start = getClockText(startTime, language);
  const hasSamePeriod = start.period === getClockText(endTime, language).period;
  const startText = hasSamePeriod
    ? start.digits
    : formatTime(startTime, language);
  return `${startText} – ${formatTime(endTime, language)}`;
}
