import type { ListTicketsApiArg } from '@/services/api';
import type { Selection } from '@/shared/form/rules';

export type TicketRoutes = {
  TicketList: { title: string; filters: ListTicketsApiArg };
  TicketDetail: { ticketId: string };
  TicketForm: { subscriber?: Selection; router?: Selection } | undefined;
  TicketEdit: { ticketId: string };
  TicketReport: undefined;
};
