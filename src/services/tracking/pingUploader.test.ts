import { sessionEnded, sessionStarted } from '@/services/session/sessionSlice';

import { PING_BATCH_SIZE } from './pingUploader';
import {
  advanceMinutes,
  createPositions,
  getBufferedPings,
  PING_ROUTE,
  startApp,
  submitAttendance,
} from '../../../test/attendance/trackingRuntime';
import { createErrorResponse } from '../../../test/fakeApi';
import { buildUser } from '../../../test/renderApp';
import { waitUntilIdle } from '../../../test/sync/testRuntime';

it('sends one ping per interval', async () => {
  const { listBatches } = await startApp();

  await advanceMinutes(3);

  expect(listBatches().flat()).toHaveLength(3);
});

it('holds pings until their check-in is acknowledged', async () => {
  const { fakeApi, listBatches } = await startApp({ isCheckedIn: false });
  fakeApi.handlers['POST /attendance/check-in'] = () => createErrorResponse(503, 'server_busy');
  await submitAttendance('checkIn');

  await advanceMinutes(2);

  expect(listBatches()).toEqual([]);
  expect(getBufferedPings()).toHaveLength(2);
});

it('sends an offline backlog in batches', async () => {
  const { device, listBatches } = await startApp();
  device.connectivity.setOnline(false);
  await Promise.all([
    device.location.emitPositions(createPositions(PING_BATCH_SIZE + 5)),
    waitUntilIdle(),
  ]);

  device.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(listBatches().map(pings => pings.length)).toEqual([PING_BATCH_SIZE, 5]);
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

  await submitAttendance('checkOut');

  expect(fakeApi.listRequests('POST /attendance/check-out')).not.toEqual([]);
});

it("never sends one user's pings as another's", async () => {
  const { device, listBatches, store } = await startApp();
  device.connectivity.setOnline(false);
  await advanceMinutes(1);

  store.dispatch(sessionEnded('signed_out'));
  store.dispatch(sessionStarted(buildUser('collector')));
  device.connectivity.setOnline(true);
  await waitUntilIdle();

  expect(listBatches()).toEqual([]);
});
