import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {addDaysToDate, getWeekStart} from '../../../shared/utils/date.utils';

const DATE_FNS_MONDAY = 1;

/** Names are capitalized in every language, because each one starts a label. */
export function useWeekdayName() {
  const {currentDate} = useFirmConfig();
  const {formatDate} = useFormatters();
  const monday = getWeekStart(currentDate, DATE_FNS_MONDAY);

  return (
    weekday: number,
    style: 'weekday' | 'weekdayLong' = 'weekdayLong',
  ) => {
    const name = formatDate(addDaysToDate(monday, weekday), style);
    return name.charAt(0).toUpperCase() + name.slice(1);
  };
}
