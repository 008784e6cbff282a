import type { ActiveTicketsResponse, TicketDetail } from '@/services/api';
import type { AppliedAction } from '@/services/sync/types';

import type { OfflineSource } from '../sourceDefinition';

/** A pending note or photo changes nothing here: a screen lists those from the queue. */
export function applyTicketAction(ticket: TicketDetail, action: AppliedAction): TicketDetail {
  switch (action.kind) {
    case 'subscriberPin': {
      const { subscriberId, lat, lng } = action.payload;
      if (ticket.subscriber?.id !== subscriberId) return ticket;
      return { ...ticket, subscriber: { ...ticket.subscriber, lat, lng } };
    }
    case 'ticketStatus':
    case 'ticketNote':
    case 'ticketPhoto': {
      if (action.payload.ticketId !== ticket.id) return ticket;
      if (action.status === 'delivered') return action.response;
      if (action.kind !== 'ticketStatus') return ticket;
      const { status, resolutionNote } = action.payload;
      const resolution =
        status === 'resolved'
          ? { resolvedAt: action.createdAt, resolutionNote: resolutionNote ?? '' }
          : {};
      return { ...ticket, ...resolution, status, updatedAt: action.createdAt };
    }
    default:
      return ticket;
  }
}

/** Includes a ticket that a delivery's response shows as closed since. */
function countResolvedTickets(tickets: TicketDetail[]): number {
  return tickets.filter(ticket => ticket.resolvedAt).length;
}

const activeTickets: OfflineSource<ActiveTicketsResponse> = {
  roles: ['technician'],
  tags: ['tickets', 'subscribers'],
  fetch: get => get('/tickets/active'),
  applyAction(data, action) {
    const items = data.items.map(ticket => applyTicketAction(ticket, action));
    if (items.every((ticket, index) => ticket === data.items[index])) return data;
    const resolvedCount = countResolvedTickets(items) - countResolvedTickets(data.items);
    return {
      items,
      toDoCount: items.filter(ticket => !ticket.resolvedAt && ticket.status !== 'cancelled').length,
      resolvedTodayCount: data.resolvedTodayCount + resolvedCount,
      resolvedThisMonthCount: data.resolvedThisMonthCount + resolvedCount,
    };
  },
};

export const ticketSources = { activeTickets };
