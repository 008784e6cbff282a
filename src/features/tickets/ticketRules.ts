import moment from 'moment';

import type {
  TicketAssignee,
  TicketPriority,
  TicketStatus,
  TicketSummary,
  TicketType,
} from '@/services/api';

export const TICKET_TYPES: TicketType[] = ['complaint', 'installation', 'maintenance'];
export const TICKET_PRIORITIES: TicketPriority[] = ['low', 'normal', 'high'];
export const MAX_PHOTO_COUNT = 5;
export const MIN_RESOLUTION_NOTE_LENGTH = 10;

/** The statuses that an assignee moves a ticket through, in order. */
export const WORK_STEPS = ['assigned', 'on_the_way', 'in_progress', 'resolved'] as const;

/** The status that the assignee may set next, if any. */
export function getNextStatus(status: TicketStatus): TicketStatus | undefined {
  const index = WORK_STEPS.findIndex(step => step === status);
  return index === -1 ? undefined : WORK_STEPS[index + 1];
}

export function isStarted(status: TicketStatus): boolean {
  return status === 'on_the_way' || status === 'in_progress';
}

export function isUnseen(ticket: TicketSummary): boolean {
  return ticket.status === 'assigned' && ticket.seenAt === null;
}

function compareUpdateTimes(first: TicketSummary, second: TicketSummary): number {
  return Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
}

/** False once the ticket has changed after the appointment's time, as by a hand-back. */
function isAwaitingAppointment({ scheduledAt, updatedAt }: TicketSummary): boolean {
  return scheduledAt !== null && Date.parse(scheduledAt) > Date.parse(updatedAt);
}

function compareUrgency(first: TicketSummary, second: TicketSummary): number {
  const priorityDifference =
    TICKET_PRIORITIES.indexOf(second.priority) - TICKET_PRIORITIES.indexOf(first.priority);
  return (
    priorityDifference ||
    Number(isAwaitingAppointment(second)) - Number(isAwaitingAppointment(first)) ||
    compareUpdateTimes(first, second)
  );
}

/**
 * Returns the started ticket that changed last. Without one, returns the assigned ticket of the
 * highest priority: an appointment first, then the one that has waited longest. It ignores
 * appointments over an hour after `now`.
 */
export function findCurrentJob<Ticket extends TicketSummary>(
  tickets: Ticket[],
  now: number,
): Ticket | undefined {
  const startedTickets = tickets.filter(ticket => isStarted(ticket.status));
  if (startedTickets.length > 0) return startedTickets.sort(compareUpdateTimes).at(-1);

  const latestDueTime = moment(now).add(1, 'hour');
  return tickets
    .filter(ticket => ticket.status === 'assigned')
    .filter(ticket => !ticket.scheduledAt || latestDueTime.isSameOrAfter(ticket.scheduledAt))
    .sort(compareUrgency)[0];
}

/** Orders technicians: those checked in first, then the nearest, then the least busy. */
export function compareAvailability(first: TicketAssignee, second: TicketAssignee): number {
  const getDistance = ({ distanceM }: TicketAssignee) => distanceM ?? Number.MAX_SAFE_INTEGER;
  return (
    Number(second.checkedIn) - Number(first.checkedIn) ||
    getDistance(first) - getDistance(second) ||
    first.unfinishedTicketCount - second.unfinishedTicketCount
  );
}

/** The half-open bounds of `period` (`YYYY-MM`) in the phone's time zone. */
export function getMonthBounds(period: string): { startAt: string; endAt: string } {
  const start = moment(period, 'YYYY-MM');
  return { startAt: start.toISOString(), endAt: start.clone().add(1, 'month').toISOString() };
}
