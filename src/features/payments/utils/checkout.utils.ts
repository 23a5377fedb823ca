import type {PaymentSummary} from '../../../services/api';
import type {AmountDue, AttemptStatus} from '../payments.types';

/** Returns the payments of an amount due that captured no money, newest first. */
export function listAttempts({
  serviceRequest,
  extraCharge,
}: AmountDue): PaymentSummary[] {
  const extraChargeId = extraCharge?.id ?? null;
  return serviceRequest.payments
    .filter(
      payment => payment.extraChargeId === extraChargeId && !payment.paidAt,
    )
    .reverse();
}

export function getAttemptStatus(
  amountDue: AmountDue,
): AttemptStatus | undefined {
  const attempts = listAttempts(amountDue);
  if (attempts.some(attempt => attempt.checkoutStatus === 'processing')) {
    return 'processing';
  }
  if (attempts[0]?.checkoutStatus === 'authenticating') {
    return 'authenticating';
  }
  return attempts[0]?.status === 'failed' ? 'failed' : undefined;
}

/** A bank's page can carry the return URL in its query, so only the path identifies it. */
export function isReturnUrl(url: string, paymentId: string): boolean {
  const [address, query = ''] = url.split('?');
  return (
    address.endsWith('/payments/return') &&
    query.includes(`paymentId=${paymentId}`)
  );
}
