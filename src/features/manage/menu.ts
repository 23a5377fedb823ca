// The groups with badges come first, so that they are seen without scrolling.
export const MENU_GROUPS = [
  {
    name: 'customers',
    items: [
      {
        route: 'ManageContracts',
        icon: 'shield-checkmark-outline',
        titleKey: 'contracts.title',
        badge: {counter: 'endingContractCount', tone: 'warning'},
      },
      {
        route: 'Customers',
        icon: 'person-outline',
        titleKey: 'manage.customers',
        badge: null,
      },
      {
        route: 'DeletionRequests',
        icon: 'trash-outline',
        titleKey: 'account.queue.title',
        badge: {counter: 'deletionRequestCount', tone: 'danger'},
      },
    ],
  },
  {
    name: 'money',
    items: [
      {
        route: 'Reports',
        icon: 'bar-chart-outline',
        titleKey: 'reports.title',
        badge: null,
      },
      {
        route: 'Refunds',
        icon: 'arrow-undo-outline',
        titleKey: 'payments.refunds.title',
        badge: {counter: 'refundToReviewCount', tone: 'danger'},
      },
      {
        route: 'UnpaidCharges',
        icon: 'receipt-outline',
        titleKey: 'extraCharges.unpaid.title',
        badge: {counter: 'unpaidChargeCount', tone: 'warning'},
      },
    ],
  },
  {
    name: 'firm',
    items: [
      {
        route: 'ServiceTypes',
        icon: 'pricetags-outline',
        titleKey: 'serviceTypes.list.title',
        badge: null,
      },
      {
        route: 'TimeSlots',
        icon: 'time-outline',
        titleKey: 'slots.title',
        badge: null,
      },
      {
        route: 'StaffRoles',
        icon: 'people-outline',
        titleKey: 'staff.list.title',
        badge: null,
      },
      {
        route: 'TimeOff',
        icon: 'calendar-outline',
        titleKey: 'staff.timeOff.title',
        badge: null,
      },
    ],
  },
] as const;

export type MenuItem = (typeof MENU_GROUPS)[number]['items'][number];
