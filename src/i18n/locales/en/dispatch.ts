export const dispatch = {
  board: {
    title: 'Dispatch',
    search: 'Search',
    phoneBooking: 'Book for a caller',
    showAllDates: 'Show all dates',
    allAssigned: {
      title: 'Nothing to assign',
      message: 'New bookings appear on the board as they come in.',
    },
    noMatches: {
      title: 'No jobs here',
      message: 'Try another day or another status.',
    },
  },
  statusGroups: {
    all: 'All jobs',
    awaitingPayment: 'Awaiting payment',
    unassigned: 'Unassigned',
    assigned: 'Assigned',
    active: 'Active',
    onTheWay: 'On the way',
    inProgress: 'In progress',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  filter: {
    title: 'Filter jobs',
    allDates: 'All dates',
    legend: 'A dot marks a day with unassigned jobs.',
    apply: 'Show jobs',
  },
  menu: {
    title: 'Office tools',
    TimeOff: {
      title: 'Time off',
      description: 'Sick days and holidays',
    },
    UnpaidCharges: {
      title: 'Unpaid charges',
      description: 'Parts and visits still to collect',
    },
    Customers: {
      title: 'Customers',
      description: 'Properties, contracts and history',
    },
  },
  queues: {
    overdue: 'Overdue',
    engineer_off: 'To reassign',
    follow_up: 'To follow up',
  },
  list: {
    engineerJobs: '{{name}}’s open jobs',
    emptyTitle: 'All clear',
    emptyMessage: 'No jobs are left in this list.',
  },
  job: {
    assign: 'Assign',
    reassign: 'Reassign',
    late: 'Late',
    engineerOff: '{{name}} is off',
  },
  assign: {
    title: 'Assign engineer',
    reassignTitle: 'Reassign job',
    reschedule: 'Reschedule',
    engineers: 'Engineers',
    showMore: 'Show more engineers',
    absent: 'Off that day: {{names}}',
    overdue:
      'This day has passed. Reschedule first, so the customer knows when to expect you.',
    notAssignable: 'This job does not need an engineer now.',
    choose: 'Choose an engineer',
    assignTo: 'Assign {{name}}',
    reassignTo: 'Reassign to {{name}}',
    assignedElsewhere: 'Someone else has just assigned this job to {{name}}.',
    assignedTo: 'Assigned to {{name}}',
  },
  fit: {
    best: 'Best fit',
    busy: 'Busy then',
    jobs_one: '{{count}} job · {{distance}} away',
    jobs_other: '{{count}} jobs · {{distance}} away',
    noJobs: 'No jobs · {{distance}} from the office',
    slot: {
      booked: 'Booked at {{time}}',
      free: 'Free at {{time}}',
    },
  },
  noEngineers: {
    title: 'No engineer is available',
    message: 'Reschedule to another day, or ask a manager to add an engineer.',
  },
  autoAssign: {
    action: 'Auto-assign',
    title: 'Review assignments',
    explanation:
      'Each job goes to the nearest engineer who is free. Untick any that you want to assign yourself.',
    replaces: 'Replaces {{name}}, who is off',
    remaining: 'This day has more jobs. They follow once you confirm these.',
    confirm_one: 'Assign {{count}} job',
    confirm_other: 'Assign {{count}} jobs',
    assigned_one: '{{count}} job assigned',
    assigned_other: '{{count}} jobs assigned',
    skipped_one: '{{count}} job was skipped because the schedule changed',
    skipped_other: '{{count}} jobs were skipped because the schedule changed',
  },
};
