import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TimeOffPeriod} from '../../../services/api';
import {MonthCalendar, Notice} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useTimeOffFormatters} from '../hooks/useTimeOffFormatters';

interface TimeOffDatesFieldProps {
  control: Control<TimeOffPeriod>;
}

/** One press selects a day. A second press on a later day extends the selection to it. */
export function TimeOffDatesField({control}: TimeOffDatesFieldProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const {formatPeriod} = useTimeOffFormatters();
  const {field: from} = useController({control, name: 'fromDate'});
  const {field: to, fieldState} = useController({control, name: 'toDate'});
  const [canExtend, setCanExtend] = useState(false);
  const error = fieldState.error?.message;

  function handleDateChange(date: string) {
    const isFirstDay = !canExtend || date < from.value;
    if (isFirstDay) {
      from.onChange(date);
    }
    to.onChange(date);
    setCanExtend(isFirstDay);
  }

  return (
    <>
      <Notice
        tone={error ? 'danger' : 'info'}
        icon="calendar-outline"
        title={formatPeriod({fromDate: from.value, toDate: to.value})}
        message={
          error ??
          t(`staff.timeOff.${canExtend ? 'lastDayHint' : 'firstDayHint'}`)
        }
      />
      <MonthCalendar
        value={from.value}
        endDate={to.value}
        minDate={currentDate}
        onChange={handleDateChange}
      />
    </>
  );
}
