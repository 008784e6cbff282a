import { sessionEnded, userRefreshed } from '@/services/session/sessionSlice';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { buildRecord, toInstant } from '../../../test/attendance/buildAttendance';
import {
  advanceMinutes,
  createPositions,
  getBufferedPings,
  launchRuntime,
  PING_ROUTE,
  startApp,
  submitAttendance,
} from '../../../test/attendance/trackingRuntime';
import { createErrorResponse } from '../../../test/fakeApi';
import { buildUser } from '../../../test/renderApp';
import { waitUntilIdle } from '../../../test/sync/testRuntime';

describe('stops', () => {
  it('at an offline check-out', async () => {
    const { device } = await startApp();
    device.connectivity.setOnline(false);

    await submitAttendance('checkOut');

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at a check-out without a GPS fix', async () => {
    const { device } = await startApp();
    device.connectivity.setOnline(false);
    device.location.setPosition(null);

    await submitAttendance('checkOut');

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at an offline check-out after the clock moved to before the check-in', async () => {
    const { device } = await startApp();
    device.connectivity.setOnline(false);
    jest.setSystemTime(Date.parse(toInstant('07:00')));

    await submitAttendance('checkOut');

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('when the employee is made an administrator', async () => {
    const { device, store } = await startApp();

    store.dispatch(userRefreshed({ ...buildUser('technician'), role: 'admin' }));

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at the automatic check-out, on a background fetch without any position', async () => {
    const { device } = await startApp();
    device.lifecycle.setForeground(false);
    device.connectivity.setOnline(false);
    jest.setSystemTime(Date.parse(toInstant('21:01')));

    await Promise.all([device.lifecycle.triggerBackgroundFetch(), waitUntilIdle()]);

    expect(device.location.getTrackingOptions()).toBeNull();
  });

  it('at sign-out', async () => {
    const { device, store } = await startApp();

    store.dispatch(sessionEnded('signed_out'));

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

    await launchRuntime(device);

    expect(device.location.getTrackingOptions()).toBeNull();
  });
});
