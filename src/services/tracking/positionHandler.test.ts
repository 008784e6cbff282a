import { MAX_BUFFERED_PING_COUNT } from './trackingSlice';
import { DEFAULT_FIX } from '../../../dev/fakes/location';
import { toInstant } from '../../../test/attendance/buildAttendance';
import {
  advanceMinutes,
  createPositions,
  getBufferedPings,
  startApp,
} from '../../../test/attendance/trackingRuntime';
import { waitUntilIdle } from '../../../test/sync/testRuntime';

it('drops a position from before the check-in', async () => {
  const { device, listBatches } = await startApp();
  const cachedPosition = { ...DEFAULT_FIX, at: toInstant('07:51') };

  await Promise.all([device.location.emitPositions([cachedPosition]), waitUntilIdle()]);

  expect(listBatches()).toEqual([]);
});

it('drops the oldest pings when the buffer is full', async () => {
  const { device } = await startApp();
  const positions = createPositions(MAX_BUFFERED_PING_COUNT + 1);
  device.connectivity.setOnline(false);

  await Promise.all([device.location.emitPositions(positions), waitUntilIdle()]);

  expect(getBufferedPings().map(ping => ping.at)).toEqual(positions.slice(1).map(({ at }) => at));
});

it('fetches notifications with each position in the background', async () => {
  const { device, fakeApi } = await startApp();
  device.lifecycle.setForeground(false);
  const initialCount = fakeApi.listRequests('GET /notifications').length;

  await advanceMinutes(2);

  expect(fakeApi.listRequests('GET /notifications')).toHaveLength(initialCount + 2);
});
