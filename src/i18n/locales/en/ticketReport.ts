export const ticketReport = {
  title: 'Ticket report',
  fileName: 'ticket-report-{{month}}',
  emptyTitle: 'No tickets in this month',
  emptyMessage: 'Nothing was opened or resolved. Choose another month.',
  counts: {
    opened: 'Opened',
    resolved: 'Resolved',
    reopened: 'Reopened',
    unfinished: 'Unfinished',
    maintenance: 'Maintenance',
  },
  medians: {
    arrive: 'Time to arrive',
    resolve: 'Time to resolve',
    explanation: 'Times are medians, counted from the assignment or the appointment.',
  },
  daily: {
    title: 'Day by day',
    showTable: 'See figures',
    chartLabel: 'Bar chart of tickets opened, resolved and reopened on each day of the month',
  },
  byType: 'By type',
  byTechnician: 'By technician',
  unfinishedCount: '{{count}} unfinished now',
  byAge: 'Unfinished by age',
  asOfNow: 'As of now',
  allTypes: 'All types',
  ages: {
    under_1_day: 'Under 1 day',
    from_1_to_3_days: '1 to 3 days',
    from_3_to_7_days: '3 to 7 days',
    over_7_days: 'Over 7 days',
    any: 'Total',
  },
  repeats: {
    title: 'Repeat complaints',
    count: '{{count}} times',
    none: 'Nobody complained twice this month',
    truncated:
      'These are the first {{listedCount}} of {{total}} subscribers. Export the report for the rest.',
  },
  errors: {},
};
