import {useTranslation} from 'react-i18next';
import {BackHeader, QueryScreen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {BookingConfirmedView} from '../components/BookingConfirmedView';
import {ChargePaidView} from '../components/ChargePaidView';
import {NotPayableView} from '../components/NotPayableView';
import {UnpaidView} from '../components/UnpaidView';
import {usePaymentCheck} from '../hooks/usePayments';
import {useRemainingSeconds} from '../hooks/useRemainingSeconds';
import {useServiceRequest} from '../hooks/useServiceRequest';
import type {AmountDue} from '../payments.types';
import {isChargeDue} from '../utils/amounts.utils';
import {listAttempts} from '../utils/checkout.utils';

export function PaymentScreen({route}: ScreenProps<'Payment'>) {
  const {requestId, extraChargeId} = route.params;
  const {t} = useTranslation();
  const query = useServiceRequest(requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('payments.title')} />}>
      {serviceRequest => (
        <AmountDueView
          serviceRequest={serviceRequest}
          extraCharge={serviceRequest.extraCharges.find(
            charge => charge.id === extraChargeId,
          )}
        />
      )}
    </QueryScreen>
  );
}

function AmountDueView(amountDue: AmountDue) {
  const {serviceRequest, extraCharge} = amountDue;
  const {status, paymentExpiresAt} = serviceRequest;
  // The check also runs after the deadline, when a last-second payment can still be applied.
  const paymentCheck = usePaymentCheck(listAttempts(amountDue)[0]?.id);
  const remainingSeconds = useRemainingSeconds(paymentExpiresAt);
  const isPayable = extraCharge
    ? isChargeDue(extraCharge)
    : remainingSeconds > 0;

  if (status === 'cancelled') {
    return <NotPayableView serviceRequest={serviceRequest} />;
  }
  if (extraCharge?.isPaid) {
    return (
      <ChargePaidView
        serviceRequest={serviceRequest}
        extraCharge={extraCharge}
      />
    );
  }
  if (!extraCharge && status !== 'pending_payment') {
    return <BookingConfirmedView serviceRequest={serviceRequest} />;
  }
  if (!isPayable) {
    return <NotPayableView serviceRequest={serviceRequest} />;
  }
  return <UnpaidView {...amountDue} paymentCheck={paymentCheck} />;
}
