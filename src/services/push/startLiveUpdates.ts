import { api } from '@/services/api';
import { isTag, TAGS } from '@/services/api/tags';
import type { PushMessage } from '@/services/device/push';
import type { DeviceServices } from '@/services/device/types';
import {
  fetchMissedNotifications,
  showNotifications,
} from '@/services/notifications/notificationThunks';
import type { AppStore } from '@/services/store/createAppStore';
import { selectServerUrl } from '@/services/store/preferencesSlice';
import { readToken } from '@/services/store/readToken';
import type { RootState } from '@/services/store/types';
import { watchState } from '@/services/store/watchState';

import { createTagInvalidator } from './tagInvalidator';

/** Whatever causes a registration also refetches every query, so a prompt `ready` need not. */
const PROMPT_CONNECTION_MS = 3_000;

function selectSessionKey(state: RootState): number | null {
  return state.session.user && state.deviceStatus.isOnline ? state.session.signInCount : null;
}

function connect(store: AppStore, { push, lifecycle }: DeviceServices): () => void {
  const invalidator = createTagInvalidator(store.dispatch);
  let isStopped = false;
  let registeredAt = 0;

  async function register(): Promise<void> {
    const token = await store.dispatch(readToken());
    if (isStopped || !token) return;
    registeredAt = Date.now();
    push.register(token, selectServerUrl(store.getState()));
  }

  function handleMessage(message: PushMessage): void {
    switch (message.type) {
      case 'ready':
        if (Date.now() - registeredAt > PROMPT_CONNECTION_MS) invalidator.invalidateTags(TAGS);
        void store.dispatch(fetchMissedNotifications());
        break;
      case 'notification':
        invalidator.invalidateTags(['notifications']);
        void store.dispatch(showNotifications([message.notification]));
        break;
      case 'invalidation':
        invalidator.invalidateTags(message.tags.filter(isTag));
        break;
      case 'sessionEnded':
        // The server's answer ends the session, with the reason that the sign-in screen shows.
        void store.dispatch(
          api.endpoints.getSession.initiate(undefined, { subscribe: false, forceRefetch: true }),
        );
    }
  }

  const stopFunctions = [
    invalidator.stop,
    push.onMessage(handleMessage),
    // The system may have cut the connection of a suspended app without closing it.
    lifecycle.onForegroundChange(isForeground => {
      if (isForeground) void register();
    }),
  ];
  void register();
  return () => {
    isStopped = true;
    stopFunctions.forEach(stop => stop());
    push.unregister();
  };
}

/** Keeps the push gateway registered while a user is signed in and the phone is online. */
export function startLiveUpdates(store: AppStore, device: DeviceServices): () => void {
  return watchState(store, selectSessionKey, sessionKey =>
    sessionKey === null ? undefined : connect(store, device),
  );
}
