import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createEmitter } from '@/services/device/createEmitter';
import type {
  LocationAccess,
  LocationService,
  Position,
  TrackingOptions,
} from '@/services/device/location';
import type { AppLifecycle, CrashReporter } from '@/services/device/types';

export interface NativeLocationService extends LocationService {
  registerBackgroundTask(ready: Promise<unknown>): void;
}

export const LOCATION_TASK_NAME = 'location-tracking';
export const POSITION_TIMEOUT_MS = 20_000;
const UNKNOWN_ACCURACY_M = 1000;

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // The app explains a disabled location service itself.
  mayShowUserSettingsDialog: false,
};

function buildWatchOptions({ intervalSec }: TrackingOptions): Location.LocationOptions {
  // Any other `distanceInterval` stops the updates of someone who stands still.
  return { ...FIX_OPTIONS, timeInterval: intervalSec * 1000, distanceInterval: 0 };
}

function buildTaskOptions(options: TrackingOptions): Location.LocationTaskOptions {
  return {
    ...buildWatchOptions(options),
    // iOS ignores `timeInterval`, and would otherwise run the task every second.
    deferredUpdatesInterval: (options.intervalSec * 1000) / 2,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: options.notification.title,
      notificationBody: options.notification.body,
      killServiceOnDestroy: false,
    },
  };
}

function convertLocation({ coords, timestamp, mocked }: Location.LocationObject): Position {
  const { latitude, longitude, accuracy } = coords;
  return {
    lat: latitude,
    lng: longitude,
    // Android reports an unknown accuracy as zero, and iOS as a negative number.
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_M,
    at: new Date(timestamp).toISOString(),
    isMocked: mocked ?? false,
  };
}

async function getAccess(): Promise<LocationAccess> {
  const [isServiceEnabled, foreground, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  return {
    isServiceEnabled,
    foreground: foreground.status,
    background: background.status,
    isPrecise: foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
  };
}

function getCurrentPosition(): Promise<Position | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(convertLocation, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

async function stopBackgroundUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

export function createLocationService(
  lifecycle: AppLifecycle,
  crashReporter: CrashReporter,
): NativeLocationService {
  const positions = createEmitter<Position[]>();
  let trackingOptions: TrackingOptions | null = null;
  let foregroundWatch: Location.LocationSubscription | undefined;
  let lastUpdate: Promise<void> = Promise.resolve();

  function emitForegroundLocation(location: Location.LocationObject): void {
    if (trackingOptions === null || !lifecycle.isForeground()) return;
    positions.emit([convertLocation(location)]).catch(crashReporter.reportError);
  }

  async function applyTrackingOptions(): Promise<void> {
    const options = trackingOptions;
    foregroundWatch?.remove();
    foregroundWatch = undefined;
    if (options?.mode !== 'background') await stopBackgroundUpdates();
    // Android starts a foreground service only from an open app. A registered task keeps running.
    if (options === null || !lifecycle.isForeground()) return;
    if (options.mode === 'background') {
      await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, buildTaskOptions(options));
    } else {
      foregroundWatch = await Location.watchPositionAsync(
        buildWatchOptions(options),
        emitForegroundLocation,
      );
    }
  }

  /** Serializes the native calls, so that a slow start cannot complete after a later stop. */
  function updateTracking(options: TrackingOptions | null): Promise<void> {
    trackingOptions = options;
    lastUpdate = lastUpdate.then(applyTrackingOptions, applyTrackingOptions);
    return lastUpdate;
  }

  lifecycle.onForegroundChange(() => {
    if (trackingOptions) updateTracking(trackingOptions).catch(crashReporter.reportError);
  });

  return {
    getAccess,
    requestForegroundPermission: () => Location.requestForegroundPermissionsAsync().then(getAccess),
    requestBackgroundPermission: () => Location.requestBackgroundPermissionsAsync().then(getAccess),
    getCurrentPosition,
    startTracking: updateTracking,
    stopTracking: () => updateTracking(null),
    onPositions: positions.subscribe,
    registerBackgroundTask(ready) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        LOCATION_TASK_NAME,
        async ({ data, error }) => {
          // iOS reports a temporary loss of the GPS fix as a task error.
          if (error) return;
          await ready
            .then(() => positions.emit(data.locations.map(convertLocation)))
            .catch(crashReporter.reportError);
        },
      );
    },
  };
}
