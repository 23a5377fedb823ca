import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import type {TimeOffPeriod} from '../../../services/api';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {countDaysBetween} from '../../../shared/utils/date.utils';

const MAX_DAY_COUNT = 90;

export function useTimeOffForm() {
  const {t} = useTranslation();
  const fields = useFieldSchemas();
  const {currentDate} = useFirmConfig();
  const schema = z
    .object({
      engineerId: fields.requiredChoice(),
      fromDate: z.string(),
      toDate: z.string(),
    })
    .refine(
      ({fromDate, toDate}) =>
        countDaysBetween(fromDate, toDate) < MAX_DAY_COUNT,
      {
        path: ['toDate'],
        message: t('staff.timeOff.tooManyDays', {max: MAX_DAY_COUNT}),
      },
    );

  return useForm<TimeOffPeriod>({
    resolver: zodResolver(schema),
    defaultValues: {engineerId: '', fromDate: currentDate, toDate: currentDate},
  });
}
