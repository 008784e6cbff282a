import { setLanguage } from '@/i18n';
import { api } from '@/services/api';
import { watchCompanyDate } from '@/services/calendar/watchCompanyDate';
import type { DeviceServices } from '@/services/device/types';
import { startNotifications } from '@/services/notifications/startNotifications';
import { startOfflineCache } from '@/services/offline/startOfflineCache';
import { startLiveUpdates } from '@/services/push/startLiveUpdates';
import { type AppStore, createAppStore } from '@/services/store/createAppStore';
import { connectivityChanged, foregroundChanged } from '@/services/store/deviceStatusSlice';
import { flushPersistedState } from '@/services/store/persistence';
import {
  languageChanged,
  selectLanguage,
  selectServerUrl,
  serverUrlChanged,
} from '@/services/store/preferencesSlice';
import { watchState } from '@/services/store/watchState';
import { startQueue } from '@/services/sync/startQueue';
import { synchronize } from '@/services/sync/synchronize';
import { startTracking } from '@/services/tracking/startTracking';

/** The part of the app that runs without a screen, also in a background task. */
export interface Runtime {
  store: AppStore;
  stop: () => void;
}

function applyDeviceDefaults(store: AppStore, device: DeviceServices): void {
  if (selectServerUrl(store.getState())) return;
  store.dispatch(serverUrlChanged(device.defaultServerUrl));
  store.dispatch(languageChanged(device.languageCode === 'id' ? 'id' : 'en'));
}

function watchConnectivity(store: AppStore, device: DeviceServices): () => void {
  const { onOnline, onOffline } = api.internalActions;
  return watchState(store, selectServerUrl, serverUrl =>
    device.connectivity.subscribe(`${serverUrl}/health`, isOnline => {
      if (isOnline === store.getState().deviceStatus.isOnline) return;
      store.dispatch(connectivityChanged(isOnline));
      store.dispatch(isOnline ? onOnline() : onOffline());
    }),
  );
}

function watchForeground(store: AppStore, device: DeviceServices): () => void {
  const { onFocus, onFocusLost } = api.internalActions;
  store.dispatch(foregroundChanged(device.lifecycle.isForeground()));
  return device.lifecycle.onForegroundChange(isForeground => {
    store.dispatch(foregroundChanged(isForeground));
    store.dispatch(isForeground ? onFocus() : onFocusLost());
    void store.dispatch(isForeground ? synchronize() : flushPersistedState());
  });
}

export async function startRuntime(device: DeviceServices): Promise<Runtime> {
  const store = await createAppStore(device);
  applyDeviceDefaults(store, device);
  const stopFunctions = [
    watchState(store, selectLanguage, setLanguage),
    watchConnectivity(store, device),
    watchForeground(store, device),
    watchCompanyDate(store),
    device.lifecycle.onBackgroundFetch(() => store.dispatch(synchronize())),
    startQueue(store),
    startOfflineCache(store),
    startNotifications(store, device),
    startLiveUpdates(store, device),
    startTracking(store, device),
  ];
  return { store, stop: () => stopFunctions.forEach(stop => stop()) };
}
