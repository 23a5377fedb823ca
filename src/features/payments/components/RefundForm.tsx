import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {
  BackHeader,
  FormMoneyField,
  Notice,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useRefundForm} from '../hooks/useRefundForm';
import {calculateRefundableAmount} from '../utils/amounts.utils';
import {RefundSummaryCard} from './RefundSummaryCard';

interface RefundFormProps {
  serviceRequest: ServiceRequestDetail;
  paymentId: string;
}

export function RefundForm({serviceRequest, paymentId}: RefundFormProps) {
  const {reference, payments} = serviceRequest;
  const {t} = useTranslation();
  const payment = payments.find(({id}) => id === paymentId);
  const customerName =
    serviceRequest.customerName || t('common.deletedAccount');
  const refundableAmount = calculateRefundableAmount(serviceRequest, paymentId);
  const form = useRefundForm({paymentId, customerName, refundableAmount});
  const isFullyRefunded = refundableAmount === 0;

  return (
    <Screen
      header={
        <BackHeader title={t('payments.refund.title')} caption={reference} />
      }
      footer={
        !isFullyRefunded && (
          <SubmitButton
            label={t('payments.refund.submit')}
            onPress={form.submitRefund}
            isLoading={form.isPending}
            error={form.error}
          />
        )
      }>
      {payment && (
        <RefundSummaryCard
          serviceRequest={serviceRequest}
          customerName={customerName}
          payment={payment}
          refundableAmount={refundableAmount}
        />
      )}
      {isFullyRefunded ? (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={t('payments.refund.fullyRefunded')}
        />
      ) : (
        <>
          <FormMoneyField
            control={form.control}
            name="amount"
            label={t('payments.refund.amount')}
            hint={t('payments.refund.amountHint')}
          />
          {payment?.method === 'online' ? (
            <Notice message={t('payments.refund.onlineNote')} />
          ) : (
            <Notice tone="warning" message={t('payments.refund.manualNote')} />
          )}
        </>
      )}
    </Screen>
  );
}
