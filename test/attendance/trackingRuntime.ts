/** Runs a technician's app without a screen, on fake timers that start at 09:00 in each test. */
import { type Runtime, startRuntime } from '@/app/runtime';
import { api, type AttendanceRecordResponse } from '@/services/api';
import { sessionStarted } from '@/services/session/sessionSlice';
import { captureAttendance } from '@/services/tracking/captureAttendance';
import { selectBufferedPings } from '@/services/tracking/trackingSlice';

import { buildRecord, buildToday, toInstant } from './buildAttendance';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import { DEFAULT_FIX } from '../../dev/fakes/location';
import { createFakeApi, createPage } from '../fakeApi';
import { buildUser } from '../renderApp';
import { waitUntilIdle } from '../sync/testRuntime';

const MINUTE_MS = 60_000;
export const PING_ROUTE = 'POST /location-pings';

let runtime: Runtime;

export function stopRuntime() {
  runtime.stop();
  runtime.store.dispatch(api.util.resetApiState());
}

/** Starts the runtime that the other helpers use, and returns its store. */
export async function launchRuntime(device: FakeDevice) {
  runtime = await startRuntime(device);
  return runtime.store;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(toInstant('09:00')) }));
afterEach(() => {
  stopRuntime();
  jest.clearAllTimers();
  jest.useRealTimers();
});

export async function startApp({ isCheckedIn = true } = {}) {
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
  const store = await launchRuntime(device);
  store.dispatch(sessionStarted(buildUser('technician')));
  await waitUntilIdle();
  const listBatches = () => fakeApi.listRequests(PING_ROUTE).map(({ body }) => body.pings);
  return { server, fakeApi, device, store, listBatches };
}

export async function advanceMinutes(minuteCount: number) {
  await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);
  await waitUntilIdle();
}

export async function submitAttendance(kind: 'checkIn' | 'checkOut') {
  await Promise.all([runtime.store.dispatch(captureAttendance(kind)), waitUntilIdle()]);
}

export function getBufferedPings() {
  return selectBufferedPings(runtime.store.getState());
}

export function createPositions(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    ...DEFAULT_FIX,
    at: new Date(Date.now() + index * MINUTE_MS).toISOString(),
  }));
}
