export const payments = {
  title: 'Payment',
  checkoutTitle: 'Secure checkout',
  amountToPay: 'Amount to pay',
  amountToCollect: 'To collect from {{name}}',
  amountPaid: '{{amount}} paid',
  countdown: 'Slot held for {{time}}',
  approved: 'Approved',
  visitCharge: 'Visit charge',
  price: 'Price',
  paid: 'Paid',
  pay: 'Pay {{amount}}',
  reviewAndPay: 'Review & pay {{amount}}',
  checking: 'Checking your payment',
  checkAgain: 'Check again',
  offline: 'Connect to the internet to pay',
  cashHint: 'You can also pay your engineer in cash.',
  viewRequest: 'View request',
  attempt: {
    failed: {
      title: 'Payment failed',
      customer:
        'You have not been charged. Retry with the same or another payment method.',
      staff:
        'Nothing was charged. Share a new link, or take the payment another way.',
    },
    authenticating: {
      title: 'Waiting for the bank',
      customer:
        'If you approved the payment, it will show here shortly. If you stopped before that, pay again.',
      staff:
        'The customer has started to pay and has yet to confirm with their bank.',
    },
    processing: {
      title: 'Payment still processing',
      customer:
        'There is no need to pay again. We will tell you as soon as your bank confirms it.',
      staff:
        'The customer has paid online and the bank has yet to confirm. Do not collect it again.',
    },
  },
  expired: {
    title: 'Time to pay ran out',
    message:
      'The slot was released for other customers. If a payment still reaches us, we refund it in full.',
  },
  cancelled: {
    title: 'Nothing to pay',
    message:
      'This charge was cancelled. If a payment for it still reaches us, we refund it in full.',
  },
  share: {
    action: 'Share payment link',
    message: '{{firm}}: pay {{amount}} for {{reference}} securely at {{url}}',
    messageWithDeadline:
      '{{firm}}: pay {{amount}} by {{time}} to confirm booking {{reference}}: {{url}}',
  },
  manual: {
    action: 'Record payment',
    title: 'How did the customer pay?',
    method: {cash: 'Cash', transfer: 'Bank transfer'},
    note: 'Record it once you have the money. It is saved under your name and cannot be undone.',
    confirm: 'Record {{amount}} as paid',
    recorded: 'Payment recorded',
  },
  booked: {
    nothingToPay: 'Nothing to pay',
    payOnSite: '{{amount}} to pay on site',
    nextSteps: 'What happens next',
    travel: 'You follow them on the map',
    report: 'You get their notes and photos',
    customer: {
      title: 'You are booked',
      assign: 'We assign your engineer',
    },
    staff: {
      title: 'Booking confirmed',
      assign: 'You assign an engineer',
    },
  },
  chargePaid: {
    title: 'Payment received',
    engineerTold: 'We have told {{name}} that you paid',
    receipt: 'This payment is on your receipt',
  },
  history: {
    online: '{{amount}} paid online',
    cash: '{{amount}} paid in cash',
    transfer: '{{amount}} paid by transfer',
    takenBy: 'Taken by {{name}}',
    refund: {
      pending: '{{amount}} refund pending',
      succeeded: '{{amount}} refunded',
      failed: '{{amount}} refund failed',
    },
  },
  refundReason: {
    cancellation: 'Cancellation',
    late_payment: 'Paid after cancellation',
    duplicate_payment: 'Paid twice',
    amount_mismatch: 'Wrong amount paid',
    goodwill: 'Issued by the manager',
  },
  refund: {
    action: 'Refund',
    actionLabel: 'Refund the payment of {{amount}}',
    title: 'Refund a payment',
    refunded: 'Already refunded',
    fullyRefunded: 'This payment has been refunded in full.',
    refundable: 'Left to refund',
    amount: 'Amount to refund',
    amountHint: 'Enter less for a partial refund.',
    onlineNote:
      'The money goes back the way it was paid, and the customer is told.',
    manualNote:
      'This was not paid online. Return the money yourself, then mark it as refunded under Refunds in Manage.',
    submit: 'Issue refund',
    confirmTitle: 'Refund {{amount}}?',
    confirmMessage: '{{name}} gets this amount back. This cannot be undone.',
    created: 'Refund started',
  },
  refunds: {
    title: 'Refunds',
    emptyTitle: 'No refunds need attention',
    emptyMessage:
      'A refund shows here while it is in progress, has failed or must be paid back by hand.',
    state: {
      failed: {
        label: 'Failed',
        hint: 'The payment provider refused it. Retry, or return the money yourself.',
      },
      manual: {
        label: 'To pay back',
        hint: 'This was not paid online, so return the money yourself.',
      },
      inProgress: {
        label: 'In progress',
        hint: 'Waiting for the payment provider. There is nothing for you to do.',
      },
    },
    markRefunded: 'Mark as refunded',
    confirmTitle: 'Have you returned {{amount}}?',
    confirmMessage:
      'This records that {{name}} has the money back. No money is sent.',
    confirmed: 'Marked as refunded',
    retried: 'Refund sent to the provider again',
  },
};
