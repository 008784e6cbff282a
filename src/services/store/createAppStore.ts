import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@/services/api';
import type { DeviceServices } from '@/services/device/types';
import { addSessionListeners } from '@/services/session/sessionListeners';
import { sessionStarted } from '@/services/session/sessionSlice';
import { createTokenStore } from '@/services/session/tokenStore';
import { loadQueue } from '@/services/sync/commit';
import { createQueueControl } from '@/services/sync/queueControl';

import { createGuardedStorage, guardSecureStore } from './persistence';
import { reportFailure } from './reportFailure';
import { createRootReducer } from './rootReducer';
import type { ThunkExtra } from './thunkExtra';
import type { AppDispatch, RootState } from './types';

/** Resolves when the persisted state has loaded. Actions dispatched earlier would be discarded. */
export async function createAppStore(device: DeviceServices) {
  const isSignedIn = (): boolean => store.getState().session.user !== null;
  const extra: ThunkExtra = {
    device,
    tokens: createTokenStore(guardSecureStore(device.secureStore, device.storage, isSignedIn)),
    queueControl: createQueueControl(),
  };
  const storage = createGuardedStorage(device.storage);
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  addSessionListeners(listeners.startListening);
  // A sign-in supersedes whatever was stored for an earlier session.
  listeners.startListening({ actionCreator: sessionStarted, effect: storage.unblockWrites });

  const store = configureStore({
    reducer: createRootReducer(storage, reportFailure(device)),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These checks walk the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  await store.dispatch(loadQueue());
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
