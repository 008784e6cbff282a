import { api } from '@/services/api';
import { sendAuthorizedRequest } from '@/services/api/authorizedRequest';
import { createTransportError, isApiError } from '@/services/api/errors';
import { selectUserId } from '@/services/session/sessionSlice';
import type { AppThunk, RootState, StoreApi } from '@/services/store/types';
import { getActionDefinition } from '@/services/sync/actions';
import { selectDeliveryCount, selectOwnActions } from '@/services/sync/selectors';
import type { QueuedAction } from '@/services/sync/types';

import { type Snapshot, snapshotFetched } from './offlineCacheSlice';
import type { GetResource } from './sourceDefinition';
import { getSource, SOURCE_NAMES, type SourceName } from './sources';

export function selectSnapshot(state: RootState, name: SourceName): Snapshot | undefined {
  const snapshot = state.offlineCache[name];
  return snapshot?.userId === selectUserId(state) ? snapshot : undefined;
}

export function listSourceNames(state: RootState): SourceName[] {
  const { user } = state.session;
  return user ? SOURCE_NAMES.filter(name => getSource(name).roles.includes(user.role)) : [];
}

function selectRelatedActions(state: RootState, name: SourceName): QueuedAction[] {
  const { tags } = getSource(name);
  return selectOwnActions(state).filter(action =>
    getActionDefinition(action.kind).tags.some(tag => tags.includes(tag)),
  );
}

function createGetResource(store: StoreApi): GetResource {
  return async <Response>(url: string, params?: Record<string, unknown>) => {
    const result = await sendAuthorizedRequest(store, { url, params });
    if (result.error) throw result.error;
    if (!result.data) throw createTransportError('invalid_response');
    return result.data as Response;
  };
}

/**
 * A response may or may not include an action that was delivered during the request, or that is
 * pending with a lost response. It then does not replace a snapshot, which is exact. The replay
 * invalidates the source when the action is settled.
 */
async function fetchSnapshot(store: StoreApi, name: SourceName): Promise<void> {
  const initialState = store.getState();
  const data = await getSource(name).fetch(createGetResource(store));

  const state = store.getState();
  const userId = selectUserId(state);
  if (!userId || state.session.signInCount !== initialState.session.signInCount) return;
  const ambiguousActions = selectRelatedActions(state, name).filter(action =>
    action.status === 'delivered'
      ? action.deliveryNumber > selectDeliveryCount(initialState)
      : action.isInDoubt,
  );
  const isExact = ambiguousActions.every(action => action.status === 'rejected');
  if (!isExact && selectSnapshot(state, name)) return;

  const snapshot = {
    userId,
    data,
    fetchedAt: Date.now(),
    deliveryCount: state.queue.stored?.deliveryCount ?? null,
    inDoubtActionIds: ambiguousActions.map(action => action.id),
  };
  store.dispatch(snapshotFetched({ name, snapshot }));
}

export const offlineCacheApi = api.injectEndpoints({
  endpoints: build => ({
    /** Holds a source's request state and tags. Its data is in `offlineCache`. */
    refreshOfflineSource: build.query<null, SourceName>({
      async queryFn(name, store) {
        try {
          await fetchSnapshot(store as StoreApi, name);
          return { data: null };
        } catch (error) {
          if (isApiError(error)) return { error };
          throw error;
        }
      },
      providesTags: (_result, _error, name) => getSource(name).tags,
    }),
  }),
});

/** Refreshes the user's sources, or those older than `maxAgeSec`. Joins any running request. */
export function refreshOfflineCache(maxAgeSec?: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { initiate } = offlineCacheApi.endpoints.refreshOfflineSource;
    await Promise.all(
      listSourceNames(getState()).map(name =>
        dispatch(initiate(name, { subscribe: false, forceRefetch: maxAgeSec ?? true })),
      ),
    );
  };
}
