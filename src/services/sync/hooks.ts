import { useMemo } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import { useAppSelector } from '@/services/store/hooks';

import { selectActionById, selectDeliveredActions, selectPendingActions } from './selectors';
import type { AppliedAction, PendingAction, QueuedAction } from './types';

/** The signed-in user's pending actions, in replay order. */
export function usePendingActions(): PendingAction[] {
  return useAppSelector(selectPendingActions);
}

/** Follows one action. Undefined once it is dismissed, or 50 later actions were delivered. */
export function useQueuedAction(actionId: string | undefined): QueuedAction | undefined {
  return useAppSelector(state => selectActionById(state, actionId));
}

/**
 * Returns the actions to apply, in order, to a query result of time `fulfilledTimeStamp`: those
 * delivered since then, and the pending ones. `useOfflineData` has applied them already.
 */
export function useActionsSince(fulfilledTimeStamp: number | undefined): AppliedAction[] {
  const deliveredActions = useAppSelector(selectDeliveredActions);
  const pendingActions = usePendingActions();
  return useMemo(() => {
    const since = fulfilledTimeStamp ?? Infinity;
    const newerActions = deliveredActions.filter(action => Date.parse(action.deliveredAt) > since);
    return [...newerActions, ...pendingActions];
  }, [deliveredActions, pendingActions, fulfilledTimeStamp]);
}

/** Returns a function that gives the `uri` of an action's photo for `Photo`, or null. */
export function useActionPhotoUri(): (action: QueuedAction) => string | null {
  const { files } = useDevice();
  return ({ photoFileName, photoUrl }) =>
    photoFileName ? files.getDurableUri(photoFileName) : photoUrl;
}
