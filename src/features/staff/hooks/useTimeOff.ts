import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  addTimeOffMutation,
  listTimeOffInfiniteOptions,
  reduceCapacityMutation,
  removeTimeOffMutation,
  type TimeOffPeriod,
  type TimeOffRead,
} from '../../../services/api';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useErrorToast} from '../../../shared/hooks/useErrorToast';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';
import {useToast} from '../../../shared/hooks/useToast';

export function useTimeOff() {
  return usePaginatedQuery(listTimeOffInfiniteOptions());
}

export function useAddTimeOff() {
  return useMutation({
    ...addTimeOffMutation(),
    meta: {invalidates: ['dispatch']},
  });
}

/** These mutations start from a dialog, so a toast reports their result. */
function useCapacityMutationOptions(successMessage: string) {
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return {
    meta: {invalidates: ['dispatch', 'slots'] as const},
    onSuccess: () => showToast(successMessage),
    onError: showErrorToast,
  };
}

export function useCapacityReductionOffer() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const options = useCapacityMutationOptions(t('staff.capacity.reduced'));
  const {mutate} = useMutation({...reduceCapacityMutation(), ...options});

  return async function offerReduction(period: TimeOffPeriod, name: string) {
    const isAccepted = await confirm({
      icon: 'calendar-outline',
      title: t('staff.capacity.offerTitle'),
      message: t('staff.capacity.offerMessage', {name}),
      confirmLabel: t('staff.capacity.reduce'),
      cancelLabel: t('staff.capacity.keep'),
    });
    if (isAccepted) {
      mutate({body: period});
    }
  };
}

export function useTimeOffRemoval() {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const confirm = useConfirm();
  const options = useCapacityMutationOptions(t('staff.removal.removed'));
  const {mutate} = useMutation({...removeTimeOffMutation(), ...options});

  return async function confirmRemoval({
    engineerId,
    engineerName,
    date,
    isCapacityReduced,
  }: TimeOffRead) {
    const isConfirmed = await confirm({
      title: t('staff.removal.title'),
      message: t(
        isCapacityReduced
          ? 'staff.removal.messageWithCapacity'
          : 'staff.removal.message',
        {
          name: engineerName,
          day: formatDate(date, 'weekdayDayMonthLong'),
        },
      ),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({path: {id: engineerId, date}});
    }
  };
}
