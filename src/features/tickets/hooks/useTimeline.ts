import type { TicketDetail } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useActionPhotoUri, usePendingActions } from '@/services/sync';

import { createPendingEntry, isActionOnTicket, type TimelineEntry } from '../timeline';

/** The ticket's events followed by the user's pending changes to it, oldest first. */
export function useTimeline(ticket: TicketDetail): TimelineEntry[] {
  const { displayName: actorName } = useCurrentUser();
  const getPhotoUri = useActionPhotoUri();
  const pendingEntries = usePendingActions()
    .filter(action => isActionOnTicket(action, ticket.id))
    .map(action => createPendingEntry(action, { actorName, photoUri: getPhotoUri(action) }));
  return [...ticket.timeline, ...pendingEntries];
}
