export const requests = {
  list: {
    all: {
      label: 'All',
      emptyTitle: 'No requests yet',
      emptyMessage: 'Book a repair or a service, then follow it here.',
    },
    active: {
      label: 'Active',
      emptyTitle: 'No visits coming up',
      emptyMessage: 'Book one whenever a unit needs attention.',
    },
    past: {
      label: 'Past',
      emptyTitle: 'No past visits yet',
      emptyMessage: 'Finished jobs stay here with their notes and receipts.',
    },
  },
  card: {
    reviewCharge: 'Review extra work',
    track: 'Track {{name}}',
    refunded: 'Refunded on {{date}}',
    refundPending: 'Refund pending',
  },
  detail: {
    title: 'Request',
    visit: 'Visit',
    problem: 'Problem',
    progress: 'Progress',
    engineer: 'Engineer',
    yourEngineer: 'Your engineer',
    callOffice: 'Call office',
    callPerson: 'Call {{name}}',
    collect: 'Collect {{amount}}',
    assign: 'Assign engineer',
    reassign: 'Reassign',
    receipt: 'Receipt',
    bookAgain: 'Book again',
    offline: 'Connect to the internet to change this visit',
  },
  customerHeading: {
    pending_payment: {
      title: 'Pay to confirm your visit',
      message: 'If time runs out, the slot is released.',
    },
    pending: {
      title: 'Finding your engineer',
      message: 'Visit confirmed. We will tell you who is coming.',
    },
    assigned: {
      title: '{{name}} will visit you',
      message: 'Follow the trip on the map once it starts.',
    },
    overdue: {
      title: 'Sorry, your visit is overdue',
      message: 'Call us for a new time, or cancel at no cost.',
    },
    in_progress: {
      title: '{{name}} is working on it',
      message: 'Parts are extra, only with your approval.',
    },
    cancelled: {
      payment_timeout: {
        title: 'This request expired',
        message:
          'It was not paid in time, so its slot was released. Book again to pick a new time.',
      },
      customer: {
        title: 'You cancelled this request',
        message: 'You can book it again whenever you like.',
      },
      office: {
        title: 'We cancelled this request',
        message: 'You can book it again for another time.',
      },
    },
  },
  officeHeading: {
    pending_payment: {
      title: 'Not paid yet',
      message: 'Share the payment link, or record a payment.',
    },
    pending: {
      title: 'Needs an engineer',
      message: 'The visit is confirmed, but not assigned.',
    },
    assigned: {
      title: '{{name}} has this job',
      message: 'The trip appears on the map once it starts.',
    },
    overdue: {
      title: 'This visit is overdue',
      message: 'Call the customer and agree on a new time.',
    },
    in_progress: {
      title: '{{name}} is on site',
      message: 'Notes and photos follow when the work ends.',
    },
    cancelled: {
      payment_timeout: {
        title: 'This request expired',
        message: 'It was not paid in time, so its slot was released.',
      },
      customer: {
        title: 'The customer cancelled',
        message: 'The slot was released.',
      },
      office: {
        title: 'The office cancelled',
        message: 'The slot was released.',
      },
    },
  },
  timeline: {
    pending_payment: 'Requested',
    pending: 'Booked',
    paid: 'Booked and paid',
    assigned: 'Assigned',
    on_the_way: 'On the way',
    in_progress: 'Work in progress',
    completed: 'Job done',
    cancelled: 'Cancelled',
    expired: 'Not paid in time',
    rescheduled: 'Rescheduled',
    reassigned: 'Engineer changed',
  },
  outcome: {
    follow_up_required: {
      customer: 'Another visit is needed',
      office: 'The work is not finished',
    },
    no_access: {
      customer: 'We missed you',
      office: 'The engineer could not get in',
    },
    customer_cancelled: {
      customer: 'You called off the visit on site',
      office: 'The customer called it off on site',
    },
  },
  followUp: {
    needed: {
      customer: 'We will contact you about a free follow-up visit.',
      office: 'Book a free follow-up, or dismiss it.',
    },
    booked: 'A free follow-up visit is booked.',
    notPlanned: 'No follow-up visit is planned.',
    book: 'Book a follow-up',
    free: 'A return visit at no charge',
    open: 'See the follow-up visit',
    openOriginal: 'See the earlier visit',
    dismiss: 'Dismiss',
    dismissTitle: 'Dismiss follow-up?',
    dismissMessage:
      'This job leaves the dispatch board, and no return visit is booked.',
    dismissed: 'Follow-up dismissed',
  },
  report: {
    workDone: 'What was done',
    notes: 'Engineer’s notes',
    before: 'Before',
    after: 'After',
  },
  rating: {
    question: 'How did {{name}} do?',
    questionWithoutName: 'How did we do?',
    comment: 'Comment',
    commentPlaceholder: 'What went well, and what could be better?',
    send: 'Send rating',
    thanks: 'Thanks for your rating',
    fromCustomer: 'Customer’s rating',
  },
  reschedule: {
    action: 'Reschedule',
    title: 'Pick a new time',
    confirm: 'Confirm new time',
    success: 'New time: {{slot}}',
    tooLate: 'To move this visit now, call the office.',
  },
  cancel: {
    action: 'Cancel request',
    keep: 'Keep request',
    title: 'Cancel this request?',
    withRefund:
      'The visit ({{slot}}) will not take place, and {{amount}} will be refunded in full.',
    withoutRefund:
      'The visit ({{slot}}) will not take place. There is nothing to refund.',
    success: 'Request cancelled',
  },
};
