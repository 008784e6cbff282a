import { i18n } from '@/i18n';
import type { TrackingOptions } from '@/services/device/location';
import type { DeviceServices } from '@/services/device/types';
import type { AppStore } from '@/services/store/createAppStore';
import { flushPersistedState } from '@/services/store/persistence';
import { reportFailure } from '@/services/store/reportFailure';
import type { RootState } from '@/services/store/types';
import { watchState } from '@/services/store/watchState';

import { getOpenAttendance } from './attendanceState';
import { watchCheckOutReminder } from './checkOutReminder';
import { refreshLocationAccess } from './locationAccess';
import { createPingUploader, selectCanUploadPings } from './pingUploader';
import { createPositionHandler } from './positionHandler';
import { trackingStartSettled, trackingStopped } from './trackingSlice';

/** How often an open app checks for the automatic check-out, and retries what failed. */
const MAINTENANCE_INTERVAL_MS = 60_000;

/** Null if tracking must not run. */
function getTrackingOptions(state: RootState): TrackingOptions | null {
  const { user } = state.session;
  const { access } = state.tracking;
  if (!user || access?.foreground !== 'granted' || !getOpenAttendance(state)) return null;
  return {
    intervalSec: user.gpsIntervalSec,
    mode: access.background === 'granted' ? 'background' : 'foreground',
    notification: {
      title: i18n.t('tracking.service.title'),
      body: i18n.t('tracking.service.body'),
    },
  };
}

/**
 * Returns a function that starts, restarts or stops the location updates to match the state. Its
 * first call always acts, because the system keeps the background task across launches.
 */
function createLocationUpdater(store: AppStore, device: DeviceServices) {
  let appliedKey: string | undefined;

  async function applyOptions(options: TrackingOptions | null): Promise<void> {
    if (!options) {
      store.dispatch(trackingStopped());
      return device.location.stopTracking().catch(reportFailure(device));
    }
    try {
      await device.location.startTracking(options);
      store.dispatch(trackingStartSettled({ hasFailed: false }));
    } catch (error) {
      reportFailure(device)(error);
      store.dispatch(trackingStartSettled({ hasFailed: true }));
    }
  }

  return async function updateLocationService({ shouldRetry = false } = {}): Promise<void> {
    const state = store.getState();
    const options = getTrackingOptions(state);
    const key = JSON.stringify(options && [options, state.tracking.access]);
    if (key === appliedKey && !(shouldRetry && state.tracking.hasStartFailed)) return;
    appliedKey = key;
    await applyOptions(options);
  };
}

function selectIsFieldStaffActive({ session: { user }, deviceStatus }: RootState): boolean {
  return deviceStatus.isForeground && user !== null && user.role !== 'admin';
}

/** Runs once per runtime, after the persisted state has loaded. Returns a function that stops it. */
export function startTracking(store: AppStore, device: DeviceServices): () => void {
  const uploadPings = createPingUploader(store);
  const handlePositions = createPositionHandler(store, uploadPings);
  const updateLocationService = createLocationUpdater(store, device);

  async function runMaintenance(): Promise<void> {
    await Promise.all([updateLocationService({ shouldRetry: true }), uploadPings()]);
    await store.dispatch(flushPersistedState());
  }

  const stopFunctions = [
    store.subscribe(() => void updateLocationService()),
    // Timers do not run in the background, so each position also checks the automatic check-out.
    device.location.onPositions(async positions => {
      await handlePositions(positions);
      await updateLocationService();
    }),
    device.lifecycle.onBackgroundFetch(runMaintenance),
    watchState(store, selectIsFieldStaffActive, isActive => {
      if (!isActive) return;
      void store.dispatch(refreshLocationAccess());
      const timer = setInterval(() => void runMaintenance(), MAINTENANCE_INTERVAL_MS);
      return () => clearInterval(timer);
    }),
    watchState(
      store,
      state => state.deviceStatus.isOnline && selectCanUploadPings(state),
      canUpload => {
        if (canUpload) void uploadPings();
      },
    ),
    watchCheckOutReminder(store, device),
  ];
  void updateLocationService();
  return () => stopFunctions.forEach(stop => stop());
}
