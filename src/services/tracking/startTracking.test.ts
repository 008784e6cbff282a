import { type Runtime, startRuntime } from '@/app/runtime';
import { api, type AttendanceRecordResponse } from '@/services/api';
import { sessionEnded, sessionStarted, userRefreshed } from '@/services/session/sessionSlice';
import { flushPersistedState } from '@/services/store/persistence';

import { captureAttendance } from './captureAttendance';
import { refreshLocationAccess, resolveAccessProblem } from './locationAccess';
import { PING_BATCH_SIZE } from './pingUploader';
import { MAX_BUFFERED_PING_COUNT, selectBufferedPings } from './trackingSlice';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { DEFAULT_FIX } from '../../../dev/fakes/location';
import { buildRecord, buildToday, toInstant } from '../../../test/attendance/buildAttendance';
import { createErrorResponse, createFakeApi, createPage } from '../../../test/fakeApi';
import { buildUser } from '../../../test/renderApp';
import { settle } from '../../../test/sync/testRuntime';

const MINUTE_MS = 60_000;
const PING_ROUTE = 'POST /location-pings';

let runtime: Runtime;

function stopRuntime() {
  runtime.stop();
  runtime.store.dispatch(api.util.resetApiState());
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(toInstant('09:00')) }));
afterEach(() => {
  stopRuntime();
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function startApp({ isCheckedIn = true } = {}) {
  const server = {
    record: (isCheckedIn ? buildRecord() : null) as AttendanceRecordResponse | null,
    gpsIntervalSec: 60,
  };
  const fakeApi = createFakeApi({
    'GET /attendance/today': () => buildToday({ record: server.record }),
    'GET /notifications': createPage([]),
    'POST /attendance/check-in': () => (server.record = buildRecord()),
    [PING_ROUTE]: ({ body }) => ({
      acceptedCount: body.pings.length,
      isCheckedIn: server.record?.checkOutAt === null,
      gpsIntervalSec: server.gpsIntervalSec,
    }),
  });
  const device = createFakeDevice({ fetch: fakeApi.fetch });
  await device.secureStore.setToken('token');
  runtime = await startRuntime(device);
  runtime.store.dispatch(sessionStarted(buildUser('technician')));
  await settle();
  const listBatches = () => fakeApi.listRequests(PING_ROUTE).map(({ body }) => body.pings);
  return { server, fakeApi, device, listBatches };
}

async function advanceMinutes(minuteCount: number) {
  await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
  await settle();
}

async function capture(kind: 'checkIn' | 'checkOut') {
  await Promise.all([runtime.store.dispatch(captureAttendance(kind)), settle()]);
}

function getBufferedPings() {
  return selectBufferedPings(runtime.store.getState());
}

function createPositions(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...DEFAULT_FIX,
    at: new Date(Date.now() + index * MINUTE_MS).toISOString(),
  }));
}

it('sends one ping per interval', async () => {
  const { listBatches } = await startApp();

  await advanceMinutes(3);

  expect(listBatches().flat()).toHaveLength(3);
});

it('stores the last contact and the mock flag with a check-in', async () => {
  const { device, fakeApi } = await startApp({ isCheckedIn: false });
  device.location.setPosition({ isMocked: true });

  await capture('checkIn');

  expect(fakeApi.listRequests('POST /attendance/check-in')[0]?.body).toMatchObject({
    mocked: true,
    lastContactAt: expect.stringMatching(/^2027-01-12T09:00:00/),
  });
});

it('drops a position from before the check-in', async () => {
  const { device, listBatches } = await startApp();
  const cachedPosition = { ...DEFAULT_FIX, at: toInstant('07:51') };

  await Promise.all([device.location.emitPositions([cachedPosition]), settle()]);

  expect(listBatches()).toEqual([]);
});

it('holds pings until their check-in is acknowledged', async () => {
  const { fakeApi, listBatches } = await startApp({ isCheckedIn: false });
  fakeApi.handlers['POST /attendance/check-in'] = () => createErrorResponse(503, 'server_busy');
  await capture('checkIn');

  await advanceMinutes(2);

  expect(listBatches()).toEqual([]);
  expect(getBufferedPings()).toHaveLength(2);
});

it('sends an offline backlog in batches', async () => {
  const { device, listBatches } = await startApp();
  device.connectivity.setOnline(false);
  await Promise.all([
    device.location.emitPositions(createPositions(PING_BATCH_SIZE + 5)),
    settle(),
  ]);

  device.connectivity.setOnline(true);
  await settle();

  expect(listBatches().map(pings => pings.length)).toEqual([PING_BATCH_SIZE, 5]);
});

it('drops the oldest pings when the buffer is full', async () => {
  const { device } = await startApp();
  const positions = createPositions(MAX_BUFFERED_PING_COUNT + 1);
  device.connectivity.setOnline(false);

  await Promise.all([device.location.emitPositions(positions), settle()]);

  expect(getBufferedPings().map(ping => ping.at)).toEqual(positions.slice(1).map(({ at }) => at));
});

it.each([
  [503, 1],
  [422, 0],
])('after status %d, keeps %d pings', async (status, expectedCount) => {
  const { fakeApi } = await startApp();
  fakeApi.handlers[PING_ROUTE] = () => createErrorResponse(status, 'unknown');

  await advanceMinutes(1);

  expect(getBufferedPings()).toHaveLength(expectedCount);
});

it('sends a queued action while a batch of pings hangs', async () => {
  const { fakeApi } = await startApp();
  fakeApi.handlers[PING_ROUTE] = () => new Promise(() => {});
  await advanceMinutes(1);

  await capture('checkOut');

  expect(fakeApi.listRequests('POST /attendance/check-out')).not.toEqual([]);
});

it('follows the interval of a receipt', async () => {
  const { server, device } = await startApp();
  server.gpsIntervalSec = 120;

  await advanceMinutes(1);

  expect(device.location.getTrackingOptions()?.intervalSec).toBe(120);
});

it('tracks only in the foreground without the background permission', async () => {
  const { device } = await startApp();

  device.lifecycle.setForeground(false);
  device.location.setAccess({ background: 'denied' });
  device.lifecycle.setForeground(true);
  await settle();

  expect(device.location.getTrackingOptions()?.mode).toBe('foreground');
});

it('fetches notifications with each position in the background', async () => {
  const { device, fakeApi } = await startApp();
  device.lifecycle.setForeground(false);
  const initialCount = fakeApi.listRequests('GET /notifications').length;

  await advanceMinutes(2);

  expect(fakeApi.listRequests('GET /notifications')).toHaveLength(initialCount + 2);
});

it('resumes after an offline relaunch, with its buffer', async () => {
  const { device } = await startApp();
  device.connectivity.setOnline(false);
  await advanceMinutes(1);
  stopRuntime();
  await device.location.stopTracking();

  runtime = await startRuntime(device);
  await advanceMinutes(1);

  expect(getBufferedPings()).toHaveLength(2);
});

it('keeps tracking after a start in the background', async () => {
  const { device } = await startApp();
  device.lifecycle.setForeground(false);
  await settle();
  stopRuntime();
  const stopTracking = jest.spyOn(device.location, 'stopTracking');

  runtime = await startRuntime(device);
  await settle();

  expect(stopTracking).not.toHaveBeenCalled();
});

it('opens the settings for a refused background permission that iOS reports as undetermined', async () => {
  const { device } = await startApp();
  device.location.setAccess({ background: 'denied' });
  await runtime.store.dispatch(refreshLocationAccess());
  await runtime.store.dispatch(flushPersistedState());
  stopRuntime();
  device.location.setAccess({ background: 'undetermined' });
  runtime = await startRuntime(device);
  await settle();

  await runtime.store.dispatch(resolveAccessProblem('backgroundDenied'));

  expect(device.links.openedSettings).toEqual(['app']);
});

it('retries a failed start', async () => {
  const { device } = await startApp({ isCheckedIn: false });
  jest.spyOn(device.location, 'startTracking').mockRejectedValueOnce(new Error('Not allowed'));
  await capture('checkIn');

  await advanceMinutes(1);

  expect(device.location.getTrackingOptions()).not.toBeNull();
});

it("never sends one user's pings as another's", async () => {
  const { device, listBatches } = await startApp();
  device.connectivity.setOnline(false);
  await advanceMinutes(1);

  runtime.store.dispatch(sessionEnded('signed_out'));
  runtime.store.dispatch(sessionStarted(buildUser('collector')));
  device.connectivity.setOnline(true);
  await settle();

  expect(listBatches()).toEqual([]);
});

describe('stops', () => {
  it('at an offline check-out', async () => {
    const { device } = await startApp();
    device.connectivity.setOnline(false);

    await capture('checkOut');

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at a check-out without a GPS fix', async () => {
    const { device } = await startApp();
    device.connectivity.setOnline(false);
    device.location.setPosition(null);

    await capture('checkOut');

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at an offline check-out after the clock moved to before the check-in', async () => {
    const { device } = await startApp();
    device.connectivity.setOnline(false);
    jest.setSystemTime(Date.parse(toInstant('07:00')));

    await capture('checkOut');

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('when the employee is made an administrator', async () => {
    const { device } = await startApp();

    runtime.store.dispatch(userRefreshed({ ...buildUser('technician'), role: 'admin' }));

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at the automatic check-out, on a background fetch without any position', async () => {
    const { device } = await startApp();
    device.lifecycle.setForeground(false);
    device.connectivity.setOnline(false);
    jest.setSystemTime(Date.parse(toInstant('21:01')));

    await Promise.all([device.lifecycle.triggerBackgroundFetch(), settle()]);

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at sign-out', async () => {
    const { device } = await startApp();

    runtime.store.dispatch(sessionEnded('signed_out'));

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('when a ping finds the account deactivated', async () => {
    const { device, fakeApi } = await startApp();
    fakeApi.handlers[PING_ROUTE] = () => createErrorResponse(403, 'account_disabled');

    await advanceMinutes(1);

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('when a receipt says that the day is closed', async () => {
    const { server, device } = await startApp();
    server.record = buildRecord({ checkOutAt: toInstant('09:00') });

    await advanceMinutes(1);

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at the automatic check-out, offline and without a timer', async () => {
    const { device } = await startApp();
    device.connectivity.setOnline(false);
    jest.setSystemTime(Date.parse(toInstant('21:01')));

    await device.location.emitPositions(createPositions(1));

    expect(device.location.getTrackingOptions()).toBeNull();
    expect(getBufferedPings()).toEqual([]);
  });

  it('a task that the system kept from an earlier launch', async () => {
    const device = createFakeDevice();
    const notification = { title: '', body: '' };
    await device.location.startTracking({ intervalSec: 60, mode: 'background', notification });

    runtime = await startRuntime(device);

    expect(device.location.getTrackingOptions()).toBeNull();
  });
});

describe('the check-out reminder', () => {
  it('is scheduled for the end of the shift', async () => {
    const { device } = await startApp();

    expect(device.notifications.getScheduled()).toMatchObject([
      { at: new Date(toInstant('17:00')) },
    ]);
  });

  it('is cancelled by a check-out', async () => {
    const { device } = await startApp();

    await capture('checkOut');

    expect(device.notifications.getScheduled()).toEqual([]);
  });
});
