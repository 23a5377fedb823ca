import {useTranslation} from 'react-i18next';
import type {PaymentSummary, ServiceRequestDetail} from '../../../services/api';
import {Avatar, Card, Divider, Row, ValueRow} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';

interface RefundSummaryCardProps {
  serviceRequest: ServiceRequestDetail;
  customerName: string;
  payment: PaymentSummary;
  refundableAmount: number;
}

export function RefundSummaryCard({
  serviceRequest: {service, date},
  customerName,
  payment,
  refundableAmount,
}: RefundSummaryCardProps) {
  const {t} = useTranslation();
  const {formatDay, formatMoney} = useFormatters();
  const getServiceName = useServiceName();
  const refundedAmount = payment.amount - refundableAmount;

  return (
    <Card>
      <Row
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={joinDetails(getServiceName(service), formatDay(date))}
      />
      <Divider />
      <ValueRow
        label={t('payments.paid')}
        value={formatMoney(payment.amount)}
      />
      <ValueRow
        label={t('payments.refund.refunded')}
        value={formatMoney(refundedAmount)}
      />
      <Divider />
      <ValueRow
        variant="heading"
        label={t('payments.refund.refundable')}
        value={formatMoney(refundableAmount)}
      />
    </Card>
  );
}
