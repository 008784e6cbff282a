export const tickets = {
  title: 'Tickets',
  statuses: {
    open: 'Open',
    assigned: 'Assigned',
    on_the_way: 'On the way',
    in_progress: 'In progress',
    resolved: 'Resolved',
    closed: 'Closed',
    cancelled: 'Cancelled',
  },
  types: { complaint: 'Complaint', installation: 'Installation', maintenance: 'Maintenance' },
  priorities: { low: 'Low', normal: 'Normal', high: 'High' },
  list: { emptyTitle: 'No tickets yet' },
  errors: {},
};
