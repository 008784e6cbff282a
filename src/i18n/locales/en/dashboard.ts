export const dashboard = {
  unpaid: 'Unpaid · {{count}} invoices',
  unpaid_one: 'Unpaid · {{count}} invoice',
  collected: '{{percent}}% of {{month}} collected',
  staffCheckedIn: 'Staff checked in',
  routersOnline: 'Routers online',
  routersOnline_one: 'Router online',
  routersOffline: 'Routers offline',
  routersOffline_one: 'Router offline',
  activeTickets: '{{count}} active tickets',
  activeTickets_one: '{{count}} active ticket',
  activeTicketsTitle: 'Active tickets',
  needsAttention: 'Needs attention',
  noAlertsTitle: 'Nothing needs you now',
  noAlertsMessage: 'Routers, tickets and cash are in order',
  alerts: {
    router_offline: {
      title: '{{name}} is offline',
      detail: '{{duration}} · {{count}} subscribers',
      detail_one: '{{duration}} · {{count}} subscriber',
    },
    pending_restores: {
      title: '{{count}} restores are pending',
      title_one: '{{count}} restore is pending',
      detail: 'Paid, but the router has not confirmed',
    },
    isolation_run_held: {
      title: 'An isolation run needs your approval',
      detail: 'It would isolate {{count}} subscribers',
    },
    unassigned_tickets: {
      title: '{{count}} tickets have no technician',
      title_one: '{{count}} ticket has no technician',
      detail: 'Oldest has waited {{duration}}',
      detail_one: 'It has waited {{duration}}',
    },
    handed_back_tickets: {
      title: '{{count}} tickets were handed back',
      title_one: '{{count}} ticket was handed back',
      detail: 'Reassign, or set a new appointment',
    },
    period_not_billed: {
      title: '{{month}} is not billed yet',
      detail: '{{count}} active subscribers',
      detail_one: '{{count}} active subscriber',
    },
    unassigned_invoices: {
      title: '{{count}} invoices have no collector',
      title_one: '{{count}} invoice has no collector',
      detail: 'They are on nobody’s round',
      detail_one: 'It is on nobody’s round',
    },
    unapplied_payments: {
      title: '{{amount}} is unapplied',
      detail: '{{count}} payments to apply or refund',
      detail_one: '{{count}} payment to apply or refund',
    },
    resolved_tickets: {
      title: '{{count}} resolved tickets to close',
      title_one: '{{count}} resolved ticket to close',
      detail: 'Oldest has waited {{duration}}',
      detail_one: 'It has waited {{duration}}',
    },
    cash_to_remit: {
      title: '{{amount}} to hand over',
      detail: '{{count}} collectors',
      detail_one: '{{count}} collector',
    },
    attendance_to_review: {
      title: '{{count}} attendance records to review',
      title_one: '{{count}} attendance record to review',
      detail: 'The time or position looks unusual',
    },
  },
  setup: {
    title: 'Set up Sambung',
    message: 'A few steps, and your team can start work.',
    progress: '{{doneCount}} of {{stepCount}}',
    company: {
      title: 'Name your company',
      detail: 'For receipts and reminders',
    },
    plan: {
      title: 'Add a plan',
      detail: 'A speed and a monthly price',
    },
    router: {
      title: 'Connect a router',
      detail: 'Optional: live status and isolation',
    },
    subscribers: {
      title: 'Add your subscribers',
      detail: 'One by one, or from a spreadsheet',
    },
    staff: {
      title: 'Give your staff accounts',
      detail: 'Technicians and collectors',
    },
  },
  errors: {},
};
