import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import type {SlotHours} from '../utils/template.utils';

/** `otherHours` are the same day's other slots, whose times the form refuses to repeat. */
export function useSlotHoursForm(
  {startTime, endTime, capacity}: SlotHours,
  otherHours: SlotHours[],
) {
  const {t} = useTranslation();
  const time = z.string().min(1, t('slots.form.timeRequired'));
  const isUnique = (hours: SlotHours) =>
    otherHours.every(
      other =>
        other.startTime !== hours.startTime || other.endTime !== hours.endTime,
    );
  const schema = z
    .object({
      startTime: time,
      endTime: time,
      capacity: z.number(),
    })
    .refine(hours => hours.startTime < hours.endTime, {
      path: ['endTime'],
      message: t('errors.codes.invalid_time_range'),
    })
    .refine(isUnique, {
      path: ['endTime'],
      message: t('errors.codes.slot_duplicate'),
    });

  return useForm<SlotHours>({
    resolver: zodResolver(schema),
    defaultValues: {startTime, endTime, capacity},
  });
}
