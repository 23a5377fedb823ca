export const reports = {
  title: 'Reports',
  units: {
    week: 'Week',
    month: 'Month',
    year: 'Year',
  },
  previous: 'Previous period',
  next: 'Next period',
  figures: {
    revenue: 'Revenue',
    jobsDone: 'Jobs done',
    onTime: 'On time',
    firstVisit: 'First-visit fix',
    rating: 'Rating',
  },
  jobsDone_one: '{{count}} job done',
  jobsDone_other: '{{count}} jobs done',
  missedVisits_one: '{{count}} missed visit',
  missedVisits_other: '{{count}} missed visits',
  ratingCount_one: 'From {{count}} rating',
  ratingCount_other: 'From {{count}} ratings',
  byEngineer: 'By engineer',
  formerEngineer: 'Former engineer',
  showMore: 'Show more engineers',
  emptyTitle: 'No completed jobs',
  emptyMessage:
    'Figures appear once a job is completed in this period. Try an earlier or a longer one.',
  definitions: {
    title: 'How figures are counted',
    revenue:
      'What was paid for the visits completed in the period, with extra charges, less every refund on them.',
    jobsDone:
      'Completed visits, except missed ones, where there was no access or the customer called it off.',
    onTime:
      'Completed visits that the engineer started by the end of the slot.',
    firstVisit:
      'Jobs resolved with no follow-up visit, out of the jobs done that were not follow-ups.',
    rating:
      'The average of the ratings that customers gave these visits, from 1 to 5.',
  },
  export: {
    title: 'Export',
    download: 'Download CSV',
    jobs: {
      name: 'Jobs',
      description: 'Each completed visit, with its revenue',
    },
    payments: {
      name: 'Payments and refunds',
      description: 'By date, with the method and who took them',
    },
  },
};
