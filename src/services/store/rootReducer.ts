import { combineReducers } from '@reduxjs/toolkit';
import { type PersistedState, persistReducer } from 'redux-persist';

import { api } from '@/services/api';
import type { KeyValueStorage } from '@/services/device/types';
import { notificationSlice } from '@/services/notifications/notificationSlice';
import { offlineCacheSlice } from '@/services/offline/offlineCacheSlice';
import { OFFLINE_CACHE_VERSION } from '@/services/offline/sources';
import { sessionSlice } from '@/services/session/sessionSlice';
import { queueSlice } from '@/services/sync/queueSlice';
import { trackingSlice } from '@/services/tracking/trackingSlice';

import { deviceStatusSlice } from './deviceStatusSlice';
import { preferencesSlice } from './preferencesSlice';
import { uploadProgressSlice } from './uploadProgressSlice';

async function discardOtherVersions(state: PersistedState, version: number) {
  return state?._persist.version === version ? state : undefined;
}

export function createRootReducer(
  storage: KeyValueStorage,
  writeFailHandler: (error: Error) => void,
) {
  // After a rehydration timeout, redux-persist would overwrite the stored state.
  const config = { storage, version: 1, timeout: 0, writeFailHandler };
  return combineReducers({
    [api.reducerPath]: api.reducer,
    deviceStatus: deviceStatusSlice.reducer,
    notifications: persistReducer({ ...config, key: 'notifications' }, notificationSlice.reducer),
    offlineCache: persistReducer(
      {
        ...config,
        key: 'offlineCache',
        version: OFFLINE_CACHE_VERSION,
        migrate: discardOtherVersions,
      },
      offlineCacheSlice.reducer,
    ),
    preferences: persistReducer({ ...config, key: 'preferences' }, preferencesSlice.reducer),
    // Written ahead of each change by `commitQueue`.
    queue: queueSlice.reducer,
    session: persistReducer({ ...config, key: 'session' }, sessionSlice.reducer),
    tracking: persistReducer({ ...config, key: 'tracking' }, trackingSlice.reducer),
    uploadProgress: uploadProgressSlice.reducer,
  });
}
