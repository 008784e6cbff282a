export const sync = {
  actions: {
    ticket: '#{{number}} {{title}}',
    ticketStatus: {
      open: 'Marked as open',
      assigned: 'Handed back',
      on_the_way: 'Marked as on the way',
      in_progress: 'Marked as in progress',
      resolved: 'Marked as resolved',
      closed: 'Marked as closed',
      cancelled: 'Marked as cancelled',
    },
    ticketNote: 'Note',
    ticketPhoto: 'Photo',
    subscriberPin: 'Location corrected',
    checkIn: 'Check-in',
    checkOut: 'Check-out',
    payment: 'Payment',
    unappliedPayment: 'Money received, for the office to apply',
    amount: { cash: '{{amount}} in cash', transfer: '{{amount}} by transfer' },
    visit: { not_home: 'Visit: not home', promised: 'Visit: promised to pay' },
    reminder: 'Reminder sent',
  },
  errors: {
    earlier_action_not_sent: 'An earlier change was not sent, and this one depends on it.',
    photo_missing: 'The photo is no longer on this phone.',
    queue_full: 'Too many changes are waiting. Connect to the internet to send them first.',
    queue_unreadable:
      'Not saved: the changes waiting on this phone cannot be read. Open Sync under More.',
    queue_write_failed: 'Not saved. Free up some space on this phone and try again.',
    stopped_by_user: 'You stopped this from being sent.',
  },
};
