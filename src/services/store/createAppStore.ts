import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@/services/api';
import type { DeviceServices } from '@/services/device/types';
import { addSessionListeners } from '@/services/session/sessionListeners';
import { createTokenStore } from '@/services/session/tokenStore';

import { createRootReducer } from './rootReducer';
import type { ThunkExtra } from './thunkExtra';
import type { AppDispatch, RootState } from './types';

/** Resolves when the persisted state has loaded. Actions dispatched earlier would be discarded. */
export async function createAppStore(device: DeviceServices) {
  const extra: ThunkExtra = { device, tokens: createTokenStore(device.secureStore) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  addSessionListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(device.storage),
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
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
