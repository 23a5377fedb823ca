import type {TemplateEntry} from '../../../services/api';

export type SlotHours = Omit<TemplateEntry, 'weekday'>;

/** Monday is 0, as in the API. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const DEFAULT_CAPACITY = 2;
const TYPICAL_WEEKDAYS = [0, 1, 2, 3, 4, 5];
const TYPICAL_HOURS: SlotHours[] = [
  {startTime: '09:00', endTime: '11:00', capacity: DEFAULT_CAPACITY},
  {startTime: '11:00', endTime: '13:00', capacity: DEFAULT_CAPACITY},
  {startTime: '14:00', endTime: '16:00', capacity: DEFAULT_CAPACITY},
  {startTime: '16:00', endTime: '18:00', capacity: DEFAULT_CAPACITY},
];

function repeatHours(hours: SlotHours[], weekdays: number[]): TemplateEntry[] {
  return weekdays.flatMap(weekday => hours.map(item => ({...item, weekday})));
}

export function buildTypicalEntries(): TemplateEntry[] {
  return repeatHours(TYPICAL_HOURS, TYPICAL_WEEKDAYS);
}

export function getWeekdayEntries(
  entries: TemplateEntry[],
  weekday: number,
): TemplateEntry[] {
  return entries
    .filter(entry => entry.weekday === weekday)
    .sort((first, second) => first.startTime.localeCompare(second.startTime));
}

/** Replaces the entries of `targetWeekdays` with those of `sourceWeekday`. */
export function copyWeekday(
  entries: TemplateEntry[],
  sourceWeekday: number,
  targetWeekdays: number[],
): TemplateEntry[] {
  return [
    ...entries.filter(entry => !targetWeekdays.includes(entry.weekday)),
    ...repeatHours(getWeekdayEntries(entries, sourceWeekday), targetWeekdays),
  ];
}

/** The initial form values of a new slot, which starts where `previous` ends. */
export function buildNewHours(previous?: SlotHours): SlotHours {
  return {
    startTime: previous?.endTime ?? '',
    endTime: '',
    capacity: previous?.capacity ?? DEFAULT_CAPACITY,
  };
}
