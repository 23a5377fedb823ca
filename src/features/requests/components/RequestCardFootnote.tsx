import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ServiceRequestSummary} from '../../../services/api';
import {Note, Text} from '../../../shared/components';
import {useHasLargeText} from '../../../shared/hooks/useFontScale';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {getFirstName} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {PaymentCountdown} from '../../payments';
import {useIsOffice} from '../hooks/useIsOffice';
import {useRefundText} from '../hooks/useRefundText';
import {OPEN_STATUSES} from '../utils/status.utils';

interface RequestCardFootnoteProps {
  serviceRequest: ServiceRequestSummary;
}

export function RequestCardFootnote({
  serviceRequest,
}: RequestCardFootnoteProps) {
  const {t} = useTranslation();
  const {formatDay, formatSlot} = useFormatters();
  const {status, date, refund, cancellationReason, paymentExpiresAt} =
    serviceRequest;
  const refundText = useRefundText(refund);
  const trailing = <PriceOrNextAction serviceRequest={serviceRequest} />;

  if (status === 'pending_payment' && paymentExpiresAt) {
    return (
      <>
        <Note icon="time-outline" text={formatSlot(serviceRequest)} />
        <View style={styles.countdownRow}>
          <PaymentCountdown expiresAt={paymentExpiresAt} />
          {trailing}
        </View>
      </>
    );
  }
  if (refundText) {
    return (
      <Note icon="refresh-outline" text={refundText} trailing={trailing} />
    );
  }
  if (cancellationReason === 'payment_timeout') {
    const text = t('requests.timeline.expired');
    return <Note icon="hourglass-outline" text={text} trailing={trailing} />;
  }
  const text = OPEN_STATUSES.includes(status)
    ? formatSlot(serviceRequest)
    : formatDay(date);
  return <Note icon="time-outline" text={text} trailing={trailing} />;
}

function PriceOrNextAction({serviceRequest}: RequestCardFootnoteProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isOffice = useIsOffice();
  const hasLargeText = useHasLargeText();
  const {status, engineerName, total, needsApproval} = serviceRequest;
  const amount = formatMoney(total);

  function getNextActionLabel(): string | null {
    if (status === 'pending_payment') {
      return t(isOffice ? 'requests.detail.collect' : 'payments.pay', {amount});
    }
    if (needsApproval && !isOffice) {
      return t('requests.card.reviewCharge');
    }
    return status === 'on_the_way' && engineerName
      ? t('requests.card.track', {name: getFirstName(engineerName)})
      : null;
  }

  const nextActionLabel = getNextActionLabel();
  if (nextActionLabel === null) {
    return total > 0 && <Text variant="bodyStrong">{amount}</Text>;
  }
  return (
    <Text
      variant="label"
      color="primary"
      align="right"
      style={!hasLargeText && styles.nextAction}>
      {nextActionLabel}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdownRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  nextAction: {maxWidth: '50%'},
});
