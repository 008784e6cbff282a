import { useEffect, useState } from 'react';

import { type TicketDetail, useGetTicketQuery, useMarkTicketSeenMutation } from '@/services/api';
import { hasErrorCode } from '@/services/api/errors';
import { applyTicketAction } from '@/services/offline/sources/ticketSources';
import { useOfflineData } from '@/services/offline/useOfflineData';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';
import { useActionsSince } from '@/services/sync';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';
import { type DataQuery, getQueryData } from '@/shared/ui/QueryContent';

import { isUnseen } from '../ticketRules';

/** Reads the offline cache if it has the ticket, else the server. Queued actions are applied. */
function useTicketQuery(ticketId: string): DataQuery<TicketDetail> {
  const { role } = useCurrentUser();
  const cache = useOfflineData('activeTickets', { skip: role !== 'technician' });
  const cachedTicket = cache.data?.items.find(ticket => ticket.id === ticketId);
  const query = useGetTicketQuery({ ticketId }, { skip: cachedTicket !== undefined });
  const actions = useActionsSince(query.fulfilledTimeStamp);
  const [lastCachedTicket, setLastCachedTicket] = useState(cachedTicket);
  if (cachedTicket) {
    if (cachedTicket.updatedAt !== lastCachedTicket?.updatedAt) setLastCachedTicket(cachedTicket);
    return { ...cache, data: cachedTicket };
  }

  // A cancelled ticket leaves the cache. It stays on screen until it is fetched, so that an open
  // sheet keeps its typed text.
  const isStillVisible =
    lastCachedTicket?.id === ticketId && !hasErrorCode(query.error, 'not_found');
  const fetchedTicket = getQueryData(query);
  if (!fetchedTicket && isStillVisible)
    return { ...query, currentData: lastCachedTicket, data: lastCachedTicket };
  return {
    data: fetchedTicket && actions.reduce(applyTicketAction, fetchedTicket),
    error: query.error,
    fulfilledTimeStamp: query.fulfilledTimeStamp,
    refetch: query.refetch,
  };
}

/** Also tells the server when the assignee has the ticket on screen for the first time. */
export function useTicketDetail(ticketId: string): DataQuery<TicketDetail> {
  const user = useCurrentUser();
  const query = useTicketQuery(ticketId);
  const isOnline = useAppSelector(selectIsOnline);
  const isScreenActive = useIsScreenActive();
  const [markTicketSeen] = useMarkTicketSeenMutation();

  const isNewToUser = query.data?.assigneeId === user.id && isUnseen(query.data);
  useEffect(() => {
    if (isNewToUser && isOnline && isScreenActive) void markTicketSeen({ ticketId });
  }, [isNewToUser, isOnline, isScreenActive, markTicketSeen, ticketId]);

  return query;
}
