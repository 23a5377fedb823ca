import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  decideExtraChargeMutation,
  listUnpaidChargesInfiniteOptions,
  proposeExtraChargeMutation,
  withdrawExtraChargeMutation,
} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';
import {useToast} from '../../../shared/hooks/useToast';

const meta = {invalidates: ['extra-charges', 'requests', 'dispatch']} as const;

export function useUnpaidCharges() {
  return usePaginatedQuery(listUnpaidChargesInfiniteOptions());
}

export function useProposeCharge() {
  return useMutation({...proposeExtraChargeMutation(), meta});
}

/** `onSuccess` runs even when a live event has already unmounted the caller. */
export function useDecideCharge(onSuccess: () => void) {
  return useMutation({...decideExtraChargeMutation(), meta, onSuccess});
}

export function useWithdrawCharge() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useMutation({
    ...withdrawExtraChargeMutation(),
    meta,
    onSuccess: () => showToast(t('extraCharges.withdraw.done')),
  });
}
