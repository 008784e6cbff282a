import {
  type ConnectionResponse,
  type RouterFailureReason,
  useGetSubscriberConnectionQuery,
} from '@/services/api';
import { hasErrorCode } from '@/services/api/errors';
import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';

import { getFailureReason } from './failureReason';
import { useRouterPolling } from './useRouterPolling';

export type ConnectionState =
  | { status: 'checking' | 'unlinked' | 'deviceOffline' }
  | { status: 'online' | 'offline'; connection: ConnectionResponse; checkedAt?: number }
  | { status: 'unreachable'; reason: RouterFailureReason }
  | { status: 'failed'; error: unknown };

/**
 * Reads the subscriber's PPP session from the router, and polls while the screen is visible.
 * Pass `isLinked: false` for a subscriber known to have no router or username, to skip the request.
 */
export function useConnection(subscriberId: string, { isLinked = true } = {}) {
  const isDeviceOnline = useAppSelector(selectIsOnline);
  const polling = useRouterPolling();
  const skip = !isLinked || !isDeviceOnline;
  const query = useGetSubscriberConnectionQuery({ subscriberId }, { skip, ...polling });

  // An error takes precedence over cached data, which no longer describes the session.
  function getState(): ConnectionState {
    const { error, currentData: connection, fulfilledTimeStamp: checkedAt } = query;
    if (!isLinked || isUnlinkedError(error)) return { status: 'unlinked' };
    if (!isDeviceOnline) return { status: 'deviceOffline' };
    const reason = getFailureReason(error);
    if (reason) return { status: 'unreachable', reason };
    if (error) return { status: 'failed', error };
    if (!connection) return { status: 'checking' };
    return { status: connection.online ? 'online' : 'offline', connection, checkedAt };
  }

  return {
    state: getState(),
    isFetching: query.isFetching,
    refetch: () => (skip ? undefined : query.refetch()),
  };
}

function isUnlinkedError(error: unknown): boolean {
  return hasErrorCode(error, 'router_not_assigned') || hasErrorCode(error, 'ppp_username_missing');
}
