import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useStackNavigation} from '../../../shared/navigation';
import type {AmountDue} from '../payments.types';
import {PaymentHistoryCard} from './PaymentHistoryCard';
import {ViewRequestButton} from './ViewRequestButton';

export function NotPayableView({
  serviceRequest,
}: Pick<AmountDue, 'serviceRequest'>) {
  const {id, status, cancellationReason} = serviceRequest;
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isExpired =
    status === 'pending_payment' || cancellationReason === 'payment_timeout';
  const reason = isExpired ? 'expired' : 'cancelled';

  return (
    <Screen
      header={
        <BackHeader
          title={t('payments.title')}
          caption={serviceRequest.reference}
        />
      }
      footer={
        <>
          {isExpired && (
            <SubmitButton
              icon="repeat"
              label={t('requests.detail.bookAgain')}
              onPress={() =>
                navigation.replace('NewRequest', {sourceRequestId: id})
              }
            />
          )}
          <ViewRequestButton
            requestId={id}
            variant={isExpired ? 'tinted' : 'primary'}
          />
        </>
      }>
      <EmptyState
        illustration={isExpired ? 'calendar' : 'money'}
        title={t(`payments.${reason}.title`)}
        message={t(`payments.${reason}.message`)}
      />
      <PaymentHistoryCard serviceRequest={serviceRequest} />
    </Screen>
  );
}
