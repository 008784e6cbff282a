import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocationService, LOCATION_TASK_NAME, POSITION_TIMEOUT_MS } from './location';
import { createFakeCrashReporter, createFakeLifecycle } from '../../../dev/fakes/system';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const BACKGROUND_OPTIONS = {
  intervalSec: 60,
  mode: 'background',
  notification: { title: 'On duty', body: 'Sharing your position' },
};
const FOREGROUND_OPTIONS = { ...BACKGROUND_OPTIONS, mode: 'foreground' };
const NATIVE_LOCATION = {
  coords: { latitude: -6.9, longitude: 107.7, accuracy: 12 },
  timestamp: Date.parse('2026-03-02T01:00:00Z'),
};
const POSITION = {
  lat: -6.9,
  lng: 107.7,
  accuracyM: 12,
  at: '2026-03-02T01:00:00.000Z',
  isMocked: false,
};

let isTaskRegistered, watchCallbacks, lifecycle, crashReporter, service, listener;

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  isTaskRegistered = false;
  watchCallbacks = new Set();
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isTaskRegistered);
  Location.startLocationUpdatesAsync.mockImplementation(async () => (isTaskRegistered = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => (isTaskRegistered = false));
  Location.watchPositionAsync.mockImplementation(async (_options, callback) => {
    watchCallbacks.add(callback);
    return { remove: () => watchCallbacks.delete(callback) };
  });
  lifecycle = createFakeLifecycle();
  crashReporter = createFakeCrashReporter();
  service = createLocationService(lifecycle, crashReporter);
  listener = jest.fn();
  service.onPositions(listener);
});

async function setForeground(isForeground) {
  lifecycle.setForeground(isForeground);
  await jest.runAllTimersAsync();
}

function runTask(body = { data: { locations: [NATIVE_LOCATION] } }, ready = Promise.resolve()) {
  service.registerBackgroundTask(ready);
  const [, executeTask] = TaskManager.defineTask.mock.calls.find(
    ([taskName]) => taskName === LOCATION_TASK_NAME,
  );
  return executeTask(body);
}

describe('background mode', () => {
  it('requests updates at the interval for someone who stands still', async () => {
    await service.startTracking(BACKGROUND_OPTIONS);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      LOCATION_TASK_NAME,
      expect.objectContaining({
        timeInterval: 60_000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
      }),
    );
  });

  it('starts a foreground service that outlives the screen', async () => {
    await service.startTracking(BACKGROUND_OPTIONS);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toEqual({
      notificationTitle: 'On duty',
      notificationBody: 'Sharing your position',
      killServiceOnDestroy: false,
    });
  });

  it('keeps the task of an earlier launch when started in the background', async () => {
    isTaskRegistered = true;
    await setForeground(false);

    await service.startTracking(BACKGROUND_OPTIONS);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(isTaskRegistered).toBe(true);
  });

  it('applies options from the background when the app opens', async () => {
    await setForeground(false);
    await service.startTracking({ ...BACKGROUND_OPTIONS, intervalSec: 30 });

    await setForeground(true);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].timeInterval).toBe(30_000);
  });

  it('stops the task of an earlier launch from the background', async () => {
    isTaskRegistered = true;
    await setForeground(false);

    await service.stopTracking();

    expect(isTaskRegistered).toBe(false);
  });

  it('ends stopped when a stop overtakes a slow start', async () => {
    Location.startLocationUpdatesAsync.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      isTaskRegistered = true;
    });
    void service.startTracking(BACKGROUND_OPTIONS);
    await jest.advanceTimersByTimeAsync(500);

    void service.stopTracking();
    await jest.runAllTimersAsync();

    expect(isTaskRegistered).toBe(false);
  });

  it('starts after an earlier start has failed', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('unauthorized'));
    await expect(service.startTracking(BACKGROUND_OPTIONS)).rejects.toThrow('unauthorized');

    await service.startTracking(BACKGROUND_OPTIONS);

    expect(isTaskRegistered).toBe(true);
  });
});

describe('foreground mode', () => {
  it('replaces a running background task', async () => {
    await service.startTracking(BACKGROUND_OPTIONS);

    await service.startTracking(FOREGROUND_OPTIONS);

    expect(isTaskRegistered).toBe(false);
  });

  it('removes the watch in the background', async () => {
    await service.startTracking(FOREGROUND_OPTIONS);

    await setForeground(false);

    expect(watchCallbacks.size).toBe(0);
  });

  it('drops a position that arrives before the watch has been removed', async () => {
    await service.startTracking(FOREGROUND_OPTIONS);

    lifecycle.setForeground(false);
    watchCallbacks.forEach(callback => callback(NATIVE_LOCATION));

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers positions again when the app opens', async () => {
    await service.startTracking(FOREGROUND_OPTIONS);
    await setForeground(false);
    await setForeground(true);

    watchCallbacks.forEach(callback => callback(NATIVE_LOCATION));

    expect(listener.mock.calls).toEqual([[[POSITION]]]);
  });
});

describe('background task', () => {
  it('delivers positions only after the runtime is ready', async () => {
    const task = runTask(undefined, new Promise(resolve => setTimeout(resolve, 1000)));
    await jest.advanceTimersByTimeAsync(999);
    expect(listener).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    await task;

    expect(listener).toHaveBeenCalledWith([POSITION]);
  });

  it('does not finish before its listener', async () => {
    listener.mockReturnValue(new Promise(() => {}));
    const onFinish = jest.fn();

    void runTask().then(onFinish);
    await jest.runAllTimersAsync();

    expect(onFinish).not.toHaveBeenCalled();
  });

  it('reports a failed listener', async () => {
    const error = new Error('storage is full');
    listener.mockRejectedValue(error);

    await runTask();

    expect(crashReporter.reportedErrors).toEqual([error]);
  });

  it('delivers nothing for a task error', async () => {
    await runTask({ data: null, error: { code: 0, message: 'location unknown' } });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('getCurrentPosition', () => {
  it('marks a mocked position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ ...NATIVE_LOCATION, mocked: true });

    expect(await service.getCurrentPosition()).toEqual({ ...POSITION, isMocked: true });
  });

  it.each([null, 0, -1])('treats accuracy %p as imprecise', async accuracy => {
    const coords = { ...NATIVE_LOCATION.coords, accuracy };
    Location.getCurrentPositionAsync.mockResolvedValue({ ...NATIVE_LOCATION, coords });

    expect((await service.getCurrentPosition()).accuracyM).toBeGreaterThan(100);
  });

  it('resolves to null after the timeout', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = service.getCurrentPosition();
    jest.advanceTimersByTime(POSITION_TIMEOUT_MS);

    expect(await position).toBeNull();
  });

  it('resolves to null when the phone has no fix', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('unavailable'));

    expect(await service.getCurrentPosition()).toBeNull();
  });
});

it.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('maps the permission details %j to isPrecise %p', async (details, isPrecise) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await service.getAccess()).toEqual({
    isServiceEnabled: true,
    foreground: 'granted',
    background: 'denied',
    isPrecise,
  });
});
