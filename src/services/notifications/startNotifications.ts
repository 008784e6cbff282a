import type { DeviceServices } from '@/services/device/types';
import { selectUserId } from '@/services/session/sessionSlice';
import type { AppStore } from '@/services/store/createAppStore';
import { reportFailure } from '@/services/store/reportFailure';
import { watchState } from '@/services/store/watchState';

import { fetchMissedNotifications, requestNotificationPermission } from './notificationThunks';

/** Fetches missed notifications, asks for the permission once, and clears the tray on sign-out. */
export function startNotifications(store: AppStore, device: DeviceServices): () => void {
  let requestedUserId: string | undefined;
  const stopFunctions = [
    watchState(
      store,
      state => state.deviceStatus.isOnline && selectUserId(state),
      userId => {
        if (userId) void store.dispatch(fetchMissedNotifications());
      },
    ),
    watchState(
      store,
      state => state.deviceStatus.isForeground && selectUserId(state),
      userId => {
        // The prompt itself takes the app out of the foreground, which must not repeat it.
        if (!userId || userId === requestedUserId) return;
        requestedUserId = userId;
        void store.dispatch(requestNotificationPermission());
      },
    ),
    watchState(store, selectUserId, userId => {
      if (!userId) device.notifications.cancelAll().catch(reportFailure(device));
    }),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
