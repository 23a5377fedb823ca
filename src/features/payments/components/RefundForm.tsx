import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  createIdempotencyKey,
  type ServiceRequestDetail,
} from '../../../services/api';
import {
  Avatar,
  BackHeader,
  FormMoneyField,
  ListCard,
  Note,
  Row,
  Screen,
  SubmitButton,
  ValueRow,
} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';
import {useCreateRefund} from '../hooks/useRefunds';
import {calculateRefundableAmount} from '../utils/amounts.utils';

interface RefundFormProps {
  serviceRequest: ServiceRequestDetail;
  paymentId: string;
}

export function RefundForm({serviceRequest, paymentId}: RefundFormProps) {
  const {reference, service, date, payments} = serviceRequest;
  const {t} = useTranslation();
  const {formatDay, formatMoney, formatPriceInput} = useFormatters();
  const getServiceName = useServiceName();
  const fields = useFieldSchemas();
  const confirm = useConfirm();
  const mutation = useCreateRefund();
  const [idempotencyKey] = useState(createIdempotencyKey);

  const name = serviceRequest.customerName || t('common.deletedAccount');
  const refundableAmount = calculateRefundableAmount(serviceRequest, paymentId);
  const isOnline = payments.some(
    ({id, method}) => id === paymentId && method === 'online',
  );
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(
      z.object({amount: fields.price({min: 1, max: refundableAmount})}),
    ),
    defaultValues: {amount: formatPriceInput(refundableAmount)},
  });
  const completeForm = useFormCompletion(formState.isDirty);

  const handleRefund = handleSubmit(async body => {
    const isConfirmed = await confirm({
      title: t('payments.refund.confirmTitle', {
        amount: formatMoney(body.amount),
      }),
      message: t('payments.refund.confirmMessage', {name}),
      confirmLabel: t('payments.refund.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const headers = {'Idempotency-Key': idempotencyKey};
      mutation.mutate(
        {path: {id: paymentId}, headers, body},
        {onSuccess: () => completeForm(t('payments.refund.created'))},
      );
    }
  });

  return (
    <Screen
      header={
        <BackHeader title={t('payments.refund.title')} caption={reference} />
      }
      footer={
        <SubmitButton
          label={t('payments.refund.submit')}
          onPress={handleRefund}
          isLoading={mutation.isPending}
          error={mutation.error}
        />
      }>
      <ListCard>
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(getServiceName(service), formatDay(date))}
        />
        <ValueRow
          label={t('payments.refund.refundable')}
          value={formatMoney(refundableAmount)}
        />
      </ListCard>
      <FormMoneyField
        control={control}
        name="amount"
        label={t('payments.refund.amount')}
        hint={t('payments.refund.amountHint')}
      />
      <Note
        icon="information-circle-outline"
        text={t(
          isOnline
            ? 'payments.refund.onlineNote'
            : 'payments.refund.manualNote',
        )}
      />
    </Screen>
  );
}
