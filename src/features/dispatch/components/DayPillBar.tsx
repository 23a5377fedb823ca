import {useTranslation} from 'react-i18next';
import {PillBar} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {addDaysToDate, DAYS_PER_WEEK} from '../../../shared/utils/date.utils';
import type {BoardFilter} from '../hooks/useBoardFilter';

interface DayPillBarProps {
  filter: BoardFilter;
}

/** The coming week, preceded by any other choice made in the filter sheet. */
export function DayPillBar({filter}: DayPillBarProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const {formatDay} = useFormatters();
  const weekOptions = Array.from({length: DAYS_PER_WEEK}, (_, dayOffset) => {
    const date = addDaysToDate(currentDate, dayOffset);
    return {value: date, label: formatDay(date, 'weekdayDay')};
  });
  const selectedOption = {
    value: filter.date,
    label: filter.date ? formatDay(filter.date) : t('dispatch.filter.allDates'),
  };
  const isInWeek = weekOptions.some(option => option.value === filter.date);

  return (
    <PillBar
      options={isInWeek ? weekOptions : [selectedOption, ...weekOptions]}
      value={filter.date}
      onChange={filter.setDate}
    />
  );
}
