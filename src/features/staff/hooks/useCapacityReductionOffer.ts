import {useTranslation} from 'react-i18next';
import type {TimeOffPeriod} from '../../../services/api';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useReduceCapacity} from './useTimeOff';

export function useCapacityReductionOffer() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {mutate, isPending} = useReduceCapacity();

  async function offerReduction(period: TimeOffPeriod, engineerName: string) {
    const isAccepted = await confirm({
      icon: 'calendar-outline',
      title: t('staff.capacity.offerTitle'),
      message: t('staff.capacity.offerMessage', {name: engineerName}),
      confirmLabel: t('staff.capacity.reduce'),
      cancelLabel: t('staff.capacity.keep'),
    });
    if (isAccepted) {
      mutate({body: period});
    }
  }

  return {offerReduction, isPending};
}
