import type { TicketStatusRequest, TicketSummary } from '@/services/api';
import { useAppDispatch } from '@/services/store/hooks';
import { enqueueAction } from '@/services/sync';

/** The changes to `ticket` that work offline. Each resolves once it is stored on the phone. */
export function useTicketQueue(ticket: TicketSummary) {
  const dispatch = useAppDispatch();
  const reference = { ticketId: ticket.id, ticketNumber: ticket.number, ticketTitle: ticket.title };
  return {
    changeStatus: (request: Omit<TicketStatusRequest, 'capturedAt'>) =>
      dispatch(enqueueAction({ kind: 'ticketStatus', payload: { ...reference, ...request } })),
    addNote: (text: string) =>
      dispatch(enqueueAction({ kind: 'ticketNote', payload: { ...reference, text } })),
    addPhoto: (photoUri: string) =>
      dispatch(enqueueAction({ kind: 'ticketPhoto', payload: reference, photoUri })),
  };
}
