import type { TicketSummary } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import type { SummaryProps } from '@/shared/ui/ListRow';

import { TICKET_TYPE_ICONS } from './ticketAppearance';

export function formatTicketNumber(ticketNumber: number): string {
  return `#${ticketNumber}`;
}

/** The name of the subscriber or router that the ticket is about. */
export function getTicketSubjectName(ticket: TicketSummary): string {
  return ticket.subscriberName ?? ticket.routerName ?? '';
}

/** The props of a `Summary` or `ListRow`. `details` follow the number in the subtitle. */
export function describeTicket(
  ticket: Pick<TicketSummary, 'number' | 'title' | 'type'>,
  ...details: Parameters<typeof joinDetails>
): SummaryProps {
  return {
    ...TICKET_TYPE_ICONS[ticket.type],
    title: ticket.title,
    subtitle: joinDetails(formatTicketNumber(ticket.number), ...details),
  };
}
