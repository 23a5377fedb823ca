import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod/v3';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {addDaysToDate} from '../../../shared/utils/date.utils';

const MAX_TIME_OFF_DAYS = 90;

export function useTimeOffForm() {
  const fields = useFieldSchemas();
  const {currentDate} = useFirmConfig();
  const {control, handleSubmit, setValue, formState} = useForm({
    resolver: zodResolver(
      z.object({
        engineerId: fields.requiredChoice(),
        fromDate: fields.requiredChoice(),
        toDate: fields.requiredChoice(),
      }),
    ),
    defaultValues: {engineerId: '', fromDate: currentDate, toDate: currentDate},
  });
  const [fromDate, toDate] = useWatch({control, name: ['fromDate', 'toDate']});
  const maxToDate = addDaysToDate(fromDate, MAX_TIME_OFF_DAYS - 1);

  useEffect(() => {
    if (toDate < fromDate || toDate > maxToDate) {
      setValue('toDate', fromDate);
    }
  }, [fromDate, toDate, maxToDate, setValue]);

  return {
    control,
    handleSubmit,
    isDirty: formState.isDirty,
    fromDateRange: {minDate: currentDate},
    toDateRange: {minDate: fromDate, maxDate: maxToDate},
  };
}
