import type { UserDetail } from '@/services/api';

import { describeReleasedWork } from './assignedWork';

it.each([
  [0, 0, 0, ''],
  [1, 0, 0, 'This unassigns 1 unfinished ticket.'],
  [0, 3, 2, 'This unassigns 3 subscribers and 2 unpaid invoices.'],
  [1, 3, 2, 'This unassigns 1 unfinished ticket, 3 subscribers and 2 unpaid invoices.'],
])(
  'describes %d tickets, %d subscribers and %d invoices',
  (unfinishedTicketCount, assignedSubscriberCount, outstandingInvoiceCount, expected) => {
    const user = { unfinishedTicketCount, assignedSubscriberCount, outstandingInvoiceCount };

    expect(describeReleasedWork(user as UserDetail)).toBe(expected);
  },
);
