import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {createIdempotencyKey} from '../../../services/api';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useFormCompletion} from '../../../shared/hooks/useFormCompletion';
import {useCreateRefund} from './useRefunds';

interface RefundFormOptions {
  paymentId: string;
  customerName: string;
  refundableAmount: number;
}

export function useRefundForm({
  paymentId,
  customerName,
  refundableAmount,
}: RefundFormOptions) {
  const {t} = useTranslation();
  const {formatMoney, formatPriceInput} = useFormatters();
  const fields = useFieldSchemas();
  const confirm = useConfirm();
  const {mutate, isPending, error} = useCreateRefund();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(
      z.object({amount: fields.price({min: 1, max: refundableAmount})}),
    ),
    defaultValues: {amount: formatPriceInput(refundableAmount)},
  });
  const completeForm = useFormCompletion(formState.isDirty);

  const submitRefund = handleSubmit(async body => {
    const isConfirmed = await confirm({
      icon: 'arrow-undo-outline',
      title: t('payments.refund.confirmTitle', {
        amount: formatMoney(body.amount),
      }),
      message: t('payments.refund.confirmMessage', {name: customerName}),
      confirmLabel: t('payments.refund.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const headers = {'Idempotency-Key': idempotencyKey};
      mutate(
        {path: {id: paymentId}, headers, body},
        {onSuccess: () => completeForm(t('payments.refund.created'))},
      );
    }
  });

  return {control, submitRefund, isPending, error};
}
