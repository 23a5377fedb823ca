export const staff = {
  roles: {
    customer: {
      name: 'Customer',
      description: 'Has no staff access',
    },
    engineer: {
      name: 'Engineer',
      description: 'Carries out their own jobs',
    },
    dispatcher: {
      name: 'Dispatcher',
      description: 'Books and assigns all jobs',
    },
    manager: {
      name: 'Manager',
      description: 'Also sets prices, roles and refunds',
    },
  },
  list: {
    title: 'Staff roles',
    search: 'Name, email or phone',
    hint: 'To add someone, ask them to sign in to the app once. Then search for them here.',
    noResults: 'People appear here after they have signed in to the app.',
    unnamed: 'No name yet',
    noEmail: 'No verified email',
  },
  editor: {
    verified: 'Verified at sign-in. Check it, because anyone can type a name.',
    unverified:
      'Anyone can type a name. Confirm in person that this account is theirs.',
    ownRole:
      'You will lose the manager’s tools at once. Only another manager can give them back.',
    openJobs: 'See their open jobs',
    save: 'Change role',
    saved: 'Role changed',
  },
  timeOff: {
    title: 'Time off',
    add: 'Add time off',
    added: 'Time off added',
    emptyTitle: 'Everyone is working',
    emptyMessage:
      'Add a sick day or a holiday, so that no job goes to someone who is away.',
    noEngineersTitle: 'No engineers yet',
    noEngineersMessage: 'A manager adds engineers in Staff roles.',
    current: 'Off today',
    upcoming: 'Coming up',
    toReassign: 'To reassign',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    firstDayHint: 'To change it, tap the first day off.',
    lastDayHint: 'For more than one day, tap the last day.',
    tooManyDays: 'Add up to {{max}} days at a time.',
    explanation:
      'They get no new jobs on these days. Any they already have are flagged for you to reassign.',
    noJobs: 'No jobs',
    openJobs_one: '{{count}} job to reassign',
    openJobs_other: '{{count}} jobs to reassign',
    reassign: 'Reassign jobs',
  },
  capacity: {
    offerTitle: 'Take fewer bookings?',
    offerMessage:
      'Each open time slot can take one booking fewer while {{name}} is off. Existing bookings are kept.',
    reduce: 'Reduce capacity',
    keep: 'Keep capacity',
    reduced: 'Capacity reduced',
  },
  removal: {
    action: 'Remove time off: {{name}}, {{period}}',
    allDays: 'Remove all {{dayCount}} days',
    oneDay: 'Remove day off: {{day}}',
    title_one: 'Remove this day off?',
    title_other: 'Remove {{count}} days off?',
    dates_one: 'on {{fromDate}}',
    dates_other: 'from {{fromDate}} to {{toDate}}',
    message: '{{name}} can be given jobs again {{dates}}.',
    messageWithCapacity:
      '{{name}} can be given jobs again {{dates}}, and the reduced capacity goes back up.',
    removed: 'Time off removed',
  },
};
