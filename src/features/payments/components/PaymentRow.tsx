import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {PaymentSummary, ServiceRequestDetail} from '../../../services/api';
import {IconTile, Row, TextLink} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useCurrentUser} from '../../auth';
import {calculateRefundableAmount} from '../utils/amounts.utils';
import {PAYMENT_METHOD_ICONS} from './paymentMethods';

interface PaymentRowProps {
  serviceRequest: ServiceRequestDetail;
  payment: PaymentSummary;
}

export function PaymentRow({serviceRequest, payment}: PaymentRowProps) {
  const {id: paymentId, method, paidAt, recordedByName} = payment;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useCurrentUser();
  const {formatMoney, formatTimestamp} = useFormatters();
  const amount = formatMoney(payment.amount);
  const canRefund =
    role === 'manager' &&
    serviceRequest.status === 'completed' &&
    calculateRefundableAmount(serviceRequest, paymentId) > 0;

  return (
    <Row
      leading={<IconTile icon={PAYMENT_METHOD_ICONS[method]} tone="success" />}
      title={t(`payments.history.${method}`, {amount})}
      subtitle={joinDetails(
        paidAt && formatTimestamp(paidAt),
        recordedByName && t('payments.history.takenBy', {name: recordedByName}),
      )}
      accessory={
        canRefund && (
          <TextLink
            label={t('payments.refund.action')}
            accessibilityLabel={t('payments.refund.actionLabel', {amount})}
            onPress={() =>
              navigation.navigate('RefundPayment', {
                requestId: serviceRequest.id,
                paymentId,
              })
            }
          />
        )
      }
    />
  );
}
