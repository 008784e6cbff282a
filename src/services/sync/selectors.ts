import { createSelector } from '@reduxjs/toolkit';

import { selectUserId } from '@/services/session/sessionSlice';
import type { RootState } from '@/services/store/types';

import type { QueuedAction } from './types';

const NO_ACTIONS: QueuedAction[] = [];

const selectAllActions = (state: RootState) => state.queue.stored?.actions ?? NO_ACTIONS;

export const selectIsQueueUnreadable = (state: RootState) => state.queue.stored === null;
export const selectIsReplaying = (state: RootState) => state.queue.isReplaying;
export const selectDeliveryCount = (state: RootState) => state.queue.stored?.deliveryCount ?? 0;

/** The signed-in user's actions, of every status. */
export const selectOwnActions = createSelector(
  [selectAllActions, selectUserId],
  (actions, userId) => actions.filter(action => action.userId === userId),
);

export const selectPendingActions = createSelector([selectOwnActions], actions =>
  actions.filter(action => action.status === 'pending'),
);

export const selectRejectedActions = createSelector([selectOwnActions], actions =>
  actions.filter(action => action.status === 'rejected'),
);

export const selectDeliveredActions = createSelector([selectOwnActions], actions =>
  actions.filter(action => action.status === 'delivered'),
);

export const selectPendingCount = (state: RootState) => selectPendingActions(state).length;
export const selectRejectedCount = (state: RootState) => selectRejectedActions(state).length;

/** The pending actions of every user of this phone, for the sign-in screen. */
export const selectDevicePendingCount = (state: RootState) =>
  selectAllActions(state).filter(action => action.status === 'pending').length;

export const selectActionById = (state: RootState, actionId: string | undefined) =>
  selectOwnActions(state).find(action => action.id === actionId);
