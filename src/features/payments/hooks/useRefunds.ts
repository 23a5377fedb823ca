import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  confirmRefundMutation,
  createRefundMutation,
  listUnsettledRefundsInfiniteOptions,
  retryRefundMutation,
} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';
import {useToast} from '../../../shared/hooks/useToast';

const meta = {invalidates: ['payments', 'requests', 'reports']} as const;

export function useUnsettledRefunds() {
  return usePaginatedQuery(listUnsettledRefundsInfiniteOptions());
}

export function useCreateRefund() {
  return useMutation({...createRefundMutation(), meta});
}

export function useRetryRefund() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useMutation({
    ...retryRefundMutation(),
    meta,
    onSuccess: () => showToast(t('payments.refunds.retried'), 'info'),
  });
}

export function useConfirmRefund() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useMutation({
    ...confirmRefundMutation(),
    meta,
    onSuccess: () => showToast(t('payments.refunds.confirmed')),
  });
}
