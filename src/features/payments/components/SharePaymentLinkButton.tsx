import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../../../services/platform';
import {SubmitButton} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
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
  const {links} = usePlatformServices();
  const {firm} = useFirmConfig();
  const {formatMoney, formatTime} = useFormatters();
  const showToast = useToast();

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
    links
      .shareText(formatMessage(url))
      .catch(() => showToast(t('payments.share.failed'), 'error')),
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
