import type { AppStore } from '@/services/store/createAppStore';
import type { RootState } from '@/services/store/types';
import { watchState } from '@/services/store/watchState';

import { listSourceNames, offlineCacheApi } from './offlineCacheApi';

function selectSubscriptionKey({ session: { user } }: RootState): string | null {
  return user && `${user.id}:${user.role}`;
}

/** Subscribes to the user's sources, so that they refresh even when no screen shows them. */
export function startOfflineCache(store: AppStore): () => void {
  return watchState(store, selectSubscriptionKey, () => {
    const subscriptions = listSourceNames(store.getState()).map(name =>
      store.dispatch(offlineCacheApi.endpoints.refreshOfflineSource.initiate(name)),
    );
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  });
}
