import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {Absence} from '../utils/absence.utils';
import {useRemoveTimeOff} from './useTimeOff';

export function useAbsenceRemoval(onRemoved: () => void) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const confirm = useConfirm();
  const {mutate, isPending} = useRemoveTimeOff();

  async function confirmRemoval({period, engineerName, days}: Absence) {
    const {engineerId, fromDate, toDate} = period;
    const count = days.length;
    const messageKey = days.some(day => day.isCapacityReduced)
      ? 'messageWithCapacity'
      : 'message';
    const isConfirmed = await confirm({
      title: t('staff.removal.title', {count}),
      message: t(`staff.removal.${messageKey}`, {
        name: engineerName,
        dates: t('staff.removal.dates', {
          count,
          fromDate: formatDate(fromDate, 'weekdayDayMonthLong'),
          toDate: formatDate(toDate, 'weekdayDayMonthLong'),
        }),
      }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(
        {path: {id: engineerId, date: fromDate}, query: {toDate}},
        {onSuccess: onRemoved},
      );
    }
  }

  return {confirmRemoval, isPending};
}
