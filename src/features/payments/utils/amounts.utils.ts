import type {
  ExtraChargeRead,
  ServiceRequestDetail,
} from '../../../services/api';
import type {AmountDue} from '../payments.types';

export function sumAmounts(items: ReadonlyArray<{amount: number}>): number {
  return items.reduce((sum, item) => sum + item.amount, 0);
}

export function getTotal({serviceRequest, extraCharge}: AmountDue): number {
  return (extraCharge ?? serviceRequest).total;
}

export function isChargeDue({status, isPaid}: ExtraChargeRead): boolean {
  return !isPaid && (status === 'proposed' || status === 'approved');
}

/** The unpaid total and the approved, unpaid extra charges. */
export function calculateAmountDue({
  status,
  total,
  extraCharges,
}: ServiceRequestDetail): number {
  const unpaidLines = extraCharges
    .filter(charge => charge.status === 'approved' && !charge.isPaid)
    .flatMap(charge => charge.lines);
  return (status === 'pending_payment' ? total : 0) + sumAmounts(unpaidLines);
}

/** The money received, less every refund: an unsettled one is still owed to the customer. */
export function calculatePaidAmount({
  payments,
  refunds,
}: Pick<ServiceRequestDetail, 'payments' | 'refunds'>): number {
  return (
    sumAmounts(payments.filter(payment => payment.paidAt)) - sumAmounts(refunds)
  );
}

export function calculateRefundableAmount(
  {payments, refunds}: ServiceRequestDetail,
  paymentId: string,
): number {
  return calculatePaidAmount({
    payments: payments.filter(payment => payment.id === paymentId),
    refunds: refunds.filter(refund => refund.paymentId === paymentId),
  });
}
