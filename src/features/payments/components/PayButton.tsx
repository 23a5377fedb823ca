import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ErrorNotice, SubmitButton} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useOpenCheckout, type usePaymentCheck} from '../hooks/usePayments';
import type {AmountDue} from '../payments.types';
import {getTotal} from '../utils/amounts.utils';
import {getAttemptStatus} from '../utils/checkout.utils';

export interface PayButtonProps extends AmountDue {
  paymentCheck: ReturnType<typeof usePaymentCheck>;
}

export function PayButton({paymentCheck, ...amountDue}: PayButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const attemptStatus = getAttemptStatus(amountDue);
  const {openCheckout, isPending, error} = useOpenCheckout(
    amountDue,
    checkout =>
      navigation.navigate('Checkout', {
        requestId: amountDue.serviceRequest.id,
        ...checkout,
      }),
  );

  if (paymentCheck.isPending || attemptStatus === 'processing') {
    return (
      <SubmitButton
        icon="refresh"
        label={t(
          paymentCheck.isPending ? 'payments.checking' : 'payments.checkAgain',
        )}
        onPress={paymentCheck.checkPayment}
        isLoading={paymentCheck.isPending}
        error={paymentCheck.error}
      />
    );
  }
  return (
    <>
      {!error && (
        <ErrorNotice
          error={paymentCheck.error}
          onRetry={paymentCheck.checkPayment}
        />
      )}
      <SubmitButton
        icon={attemptStatus === 'failed' ? 'refresh' : 'lock-closed'}
        label={
          attemptStatus === 'failed'
            ? t('common.retry')
            : t('payments.pay', {amount: formatMoney(getTotal(amountDue))})
        }
        onPress={openCheckout}
        isLoading={isPending}
        error={error}
        offlineMessage={t('payments.offline')}
      />
    </>
  );
}
