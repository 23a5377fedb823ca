import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useOpenCheckout} from '../hooks/usePayments';
import type {AmountDue} from '../payments.types';
import {getTotal} from '../utils/amounts.utils';

interface SharePaymentLinkButtonProps extends AmountDue {
  isPrimary?: boolean;
}

export function SharePaymentLinkButton({
  isPrimary = false,
  ...amountDue
}: SharePaymentLinkButtonProps) {
  const {reference, paymentExpiresAt} = amountDue.serviceRequest;
  const {t} = useTranslation();
  const {shareText} = useExternalLinks();
  const {firm} = useFirmConfig();
  const {formatMoney, formatTime} = useFormatters();

  function formatMessage(url: string): string {
    const values = {
      firm: firm.name,
      amount: formatMoney(getTotal(amountDue)),
      reference,
      url,
    };
    return paymentExpiresAt && !amountDue.extraCharge
      ? t('payments.share.messageWithDeadline', {
          ...values,
          time: formatTime(paymentExpiresAt),
        })
      : t('payments.share.message', values);
  }

  const {openCheckout, isPending, error} = useOpenCheckout(amountDue, ({url}) =>
    shareText(formatMessage(url)),
  );

  return (
    <SubmitButton
      variant={isPrimary ? 'primary' : 'tinted'}
      icon="share-outline"
      label={t('payments.share.action')}
      onPress={openCheckout}
      isLoading={isPending}
      error={error}
      offlineMessage={isPrimary ? undefined : null}
    />
  );
}
