export const paymentsErrorCodes = {
  already_paid: 'This has already been paid.',
  gateway_unavailable:
    'The payment service is not responding. Please try again in a moment.',
  not_payable:
    'This can no longer be paid: it was cancelled, or the time to pay ran out.',
  not_refundable: 'Only a payment for a completed job can be refunded here.',
  payment_in_progress:
    'A payment for this is still being processed, so there is no need to pay again.',
  refund_in_progress:
    'This refund is still being processed. Please check again later.',
  refund_too_large: 'That is more than is left to refund on this payment.',
};
