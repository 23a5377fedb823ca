import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  QueryScreen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {RefundForm} from '../components/RefundForm';
import {useServiceRequest} from '../hooks/useServiceRequest';

export function RefundPaymentScreen({route}: ScreenProps<'RefundPayment'>) {
  const {requestId, paymentId} = route.params;
  const {t} = useTranslation();
  const query = useServiceRequest(requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('payments.refund.title')} />}
      skeleton={<ContentSkeleton layout="form" />}>
      {serviceRequest => (
        <RefundForm serviceRequest={serviceRequest} paymentId={paymentId} />
      )}
    </QueryScreen>
  );
}
