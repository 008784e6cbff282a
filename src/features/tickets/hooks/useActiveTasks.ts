import { useOfflineData } from '@/services/offline/useOfflineData';
import { useNow } from '@/shared/hooks/useNow';
import { useCurrentPosition } from '@/shared/location/useCurrentPosition';
import { isUnfinished } from '@/shared/tickets/ticketStatuses';

const CLOCK_INTERVAL_MS = 60_000;

/** The technician's tickets from the offline cache, newest first, with pending actions applied. */
export function useActiveTasks() {
  const query = useOfflineData('activeTickets');
  const tickets = query.data?.items ?? [];
  return {
    query,
    unfinishedTickets: tickets.filter(ticket => isUnfinished(ticket.status)),
    resolvedTickets: tickets.filter(ticket => ticket.status === 'resolved'),
    position: useCurrentPosition(),
    now: useNow(CLOCK_INTERVAL_MS),
  };
}
