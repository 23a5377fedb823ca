import type {ServiceRequestDetail} from '../../../services/api';
import {ListCard} from '../../../shared/components';
import {PaymentRow} from './PaymentRow';
import {RefundRow} from './RefundRow';

interface PaymentHistoryCardProps {
  serviceRequest: ServiceRequestDetail;
}

export function PaymentHistoryCard({serviceRequest}: PaymentHistoryCardProps) {
  const capturedPayments = serviceRequest.payments.filter(
    payment => payment.paidAt,
  );

  if (capturedPayments.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {capturedPayments.map(payment => (
        <PaymentRow
          key={payment.id}
          serviceRequest={serviceRequest}
          payment={payment}
        />
      ))}
      {serviceRequest.refunds.map(refund => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
    </ListCard>
  );
}
