import {useFocusEffect} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getPayment,
  invalidateTags,
  openCheckoutMutation,
  recordManualPaymentMutation,
} from '../../../services/api';
import {subscribeToForeground} from '../../../services/platform';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import {useToast} from '../../../shared/hooks/useToast';
import type {AmountDue} from '../payments.types';

interface Checkout {
  paymentId: string;
  url: string;
}

/** `openCheckout` calls `onOpen` with the open checkout of the amount due, or with a new one. */
export function useOpenCheckout(
  {serviceRequest, extraCharge}: AmountDue,
  onOpen: (checkout: Checkout) => void,
) {
  const {mutate, isPending, error} = useMutation({
    ...openCheckoutMutation(),
    meta: {invalidates: ['requests']},
  });

  const openCheckout = () =>
    mutate(
      {path: {id: serviceRequest.id}, body: {extraChargeId: extraCharge?.id}},
      {
        onSuccess({id, checkoutUrl}) {
          if (checkoutUrl) {
            onOpen({paymentId: id, url: checkoutUrl});
          }
        },
      },
    );

  return {openCheckout, isPending, error};
}

/** Has the server read the provider's state whenever the user returns to the screen or the app. */
export function usePaymentCheck(paymentId: string | undefined) {
  const queryClient = useQueryClient();
  const {isOffline} = useOfflineStatus();
  const {mutate, isPending, error} = useMutation({
    mutationFn: (id: string) => getPayment({path: {id}}),
    // Awaited, so that Pay stays disabled until the request shows the result.
    onSettled: () => invalidateTags(queryClient, ['requests']),
  });

  const checkPayment = useCallback(() => {
    if (paymentId && !isOffline) {
      mutate(paymentId);
    }
  }, [paymentId, isOffline, mutate]);

  useFocusEffect(checkPayment);
  useEffect(() => subscribeToForeground(checkPayment), [checkPayment]);

  return {checkPayment, isPending, error};
}

export function useRecordManualPayment() {
  const {t} = useTranslation();
  const showToast = useToast();

  return useMutation({
    ...recordManualPaymentMutation(),
    meta: {invalidates: ['requests', 'extra-charges', 'dispatch', 'reports']},
    onSuccess: () => showToast(t('payments.manual.recorded')),
  });
}
