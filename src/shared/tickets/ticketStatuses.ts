import type { TicketStatus } from '@/services/api';

export const UNFINISHED_STATUSES: TicketStatus[] = [
  'open',
  'assigned',
  'on_the_way',
  'in_progress',
];

/** True for the statuses before `resolved`. */
export function isUnfinished(status: TicketStatus): boolean {
  return UNFINISHED_STATUSES.includes(status);
}

/** True for the statuses that accept no further change. */
export function isFinal(status: TicketStatus): boolean {
  return status === 'closed' || status === 'cancelled';
}
