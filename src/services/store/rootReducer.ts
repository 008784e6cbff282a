import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '@/services/api';
import type { KeyValueStorage } from '@/services/device/types';
import { sessionSlice } from '@/services/session/sessionSlice';

import { deviceStatusSlice } from './deviceStatusSlice';
import { preferencesSlice } from './preferencesSlice';

export function createRootReducer(storage: KeyValueStorage) {
  // After a rehydration timeout, redux-persist would overwrite the stored state.
  const config = { storage, version: 1, timeout: 0 };
  return combineReducers({
    [api.reducerPath]: api.reducer,
    deviceStatus: deviceStatusSlice.reducer,
    preferences: persistReducer({ ...config, key: 'preferences' }, preferencesSlice.reducer),
    session: persistReducer({ ...config, key: 'session' }, sessionSlice.reducer),
  });
}
