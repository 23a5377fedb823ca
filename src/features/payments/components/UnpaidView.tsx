import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  BackHeader,
  Badge,
  Note,
  Screen,
  Text,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useCurrentUser} from '../../auth';
import {getTotal} from '../utils/amounts.utils';
import {getAttemptStatus} from '../utils/checkout.utils';
import {PayButton, type PayButtonProps} from './PayButton';
import {PaymentAttemptNotice} from './PaymentAttemptNotice';
import {PaymentCountdown} from './PaymentCountdown';
import {PriceBreakdown} from './PriceBreakdown';
import {RecordPaymentButton} from './RecordPaymentButton';
import {SharePaymentLinkButton} from './SharePaymentLinkButton';
import {VisitSummaryCard} from './VisitSummaryCard';

export function UnpaidView({paymentCheck, ...amountDue}: PayButtonProps) {
  const {serviceRequest, extraCharge} = amountDue;
  const {reference, customerName, paymentExpiresAt} = serviceRequest;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const isCustomer = useCurrentUser().role === 'customer';
  const total = getTotal(amountDue);
  const attemptStatus = getAttemptStatus(amountDue);

  return (
    <Screen
      header={<BackHeader title={t('payments.title')} caption={reference} />}
      footer={
        <>
          {isCustomer && (
            <PayButton {...amountDue} paymentCheck={paymentCheck} />
          )}
          {attemptStatus !== 'processing' && (
            <SharePaymentLinkButton {...amountDue} isPrimary={!isCustomer} />
          )}
          {!isCustomer && <RecordPaymentButton {...amountDue} />}
        </>
      }>
      <PaymentAttemptNotice {...amountDue} />
      <View style={styles.amount}>
        <Text variant="caption" align="center">
          {isCustomer
            ? t('payments.amountToPay')
            : t('payments.amountToCollect', {name: customerName})}
        </Text>
        <Text variant="hero" align="center">
          {formatMoney(total)}
        </Text>
        {extraCharge && (
          <Badge
            tone="success"
            icon="checkmark"
            label={t('payments.approved')}
          />
        )}
        {!extraCharge && paymentExpiresAt && (
          <PaymentCountdown expiresAt={paymentExpiresAt} />
        )}
      </View>
      <VisitSummaryCard serviceRequest={serviceRequest} />
      <PriceBreakdown
        lines={extraCharge?.lines ?? serviceRequest.priceLines}
        total={total}
      />
      {extraCharge && serviceRequest.status !== 'completed' && (
        <Note icon="cash-outline" text={t('payments.cashHint')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Takes only spare height, so that a small phone shows the start of the price breakdown.
  amount: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6},
});
