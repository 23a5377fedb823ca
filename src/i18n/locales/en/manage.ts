export const manage = {
  period: 'Last 7 days',
  customers: 'Customers',
  groups: {
    firm: 'Services and team',
    customers: 'Customer care',
    money: 'Money',
  },
  badges: {
    endingContractCount: '{{count}} ending soon',
    deletionRequestCount: '{{count}}',
    refundToReviewCount: '{{count}} to review',
    unpaidChargeCount: '{{count}}',
  },
  setup: {
    title: 'Get ready for bookings',
    progress: '{{current}} of {{total}} done',
    hasServiceTypes: {
      title: 'Add a service',
      hint: 'What customers can book, and its price',
    },
    hasSlots: {
      title: 'Set your hours',
      hint: 'The slots you offer each week',
    },
    hasEngineers: {
      title: 'Add an engineer',
      hint: 'They sign in once, then you give them the role',
    },
  },
};
