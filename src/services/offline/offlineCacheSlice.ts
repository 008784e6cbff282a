import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '@/services/session/sessionSlice';
import { queueStored } from '@/services/sync/queueSlice';
import type { AppliedAction, Queue } from '@/services/sync/types';

import { getSource, SOURCE_NAMES, type SourceName } from './sources';

export interface Snapshot {
  userId: string;
  /** The server's response, with every action delivered since then applied. */
  data: unknown;
  fetchedAt: number;
  /** The last delivery that `data` includes. Null if it was fetched while the queue was unreadable. */
  deliveryCount: number | null;
  /** Actions that the server's response may or may not have included. They are never applied. */
  inDoubtActionIds: string[];
}

export type OfflineCacheState = Partial<Record<SourceName, Snapshot>>;

export function applyActions(
  name: SourceName,
  snapshot: Snapshot,
  actions: AppliedAction[],
): unknown {
  const source = getSource(name);
  return actions
    .filter(
      ({ id, userId }) => userId === snapshot.userId && !snapshot.inDoubtActionIds.includes(id),
    )
    .reduce((data, action) => source.applyAction?.(data, action) ?? data, snapshot.data);
}

/** Also runs on launch, for deliveries that were stored in the queue but not yet in the cache. */
function applyDeliveries(cache: OfflineCacheState, queue: Queue): OfflineCacheState {
  let nextCache = cache;
  for (const name of SOURCE_NAMES) {
    const snapshot = cache[name];
    if (!snapshot || snapshot.deliveryCount === queue.deliveryCount) continue;
    const includedCount = snapshot.deliveryCount ?? queue.deliveryCount;
    const newDeliveries = queue.actions
      .filter(action => action.status === 'delivered')
      .filter(action => action.deliveryNumber > includedCount);
    const data = applyActions(name, snapshot, newDeliveries);
    nextCache = { ...nextCache, [name]: { ...snapshot, data, deliveryCount: queue.deliveryCount } };
  }
  return nextCache;
}

const initialState: OfflineCacheState = {};

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    snapshotFetched(state, action: PayloadAction<{ name: SourceName; snapshot: Snapshot }>) {
      state[action.payload.name] = action.payload.snapshot;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(queueStored, (state, action) => applyDeliveries(original(state), action.payload))
      .addMatcher(isAnyOf(sessionStarted, sessionEnded), () => ({})),
});

export const { snapshotFetched } = offlineCacheSlice.actions;
