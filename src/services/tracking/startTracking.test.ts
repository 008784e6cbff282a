import {
  advanceMinutes,
  getBufferedPings,
  launchRuntime,
  startApp,
  stopRuntime,
  submitAttendance,
} from '../../../test/attendance/trackingRuntime';
import { waitUntilIdle } from '../../../test/sync/testRuntime';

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
  await waitUntilIdle();

  expect(device.location.getTrackingOptions()?.mode).toBe('foreground');
});

it('resumes after an offline relaunch, with its buffer', async () => {
  const { device } = await startApp();
  device.connectivity.setOnline(false);
  await advanceMinutes(1);
  stopRuntime();
  await device.location.stopTracking();

  await launchRuntime(device);
  await advanceMinutes(1);

  expect(getBufferedPings()).toHaveLength(2);
});

it('keeps tracking after a start in the background', async () => {
  const { device } = await startApp();
  device.lifecycle.setForeground(false);
  await waitUntilIdle();
  stopRuntime();
  const stopTracking = jest.spyOn(device.location, 'stopTracking');

  await launchRuntime(device);
  await waitUntilIdle();

  expect(stopTracking).not.toHaveBeenCalled();
});

it('retries a failed start', async () => {
  const { device } = await startApp({ isCheckedIn: false });
  jest.spyOn(device.location, 'startTracking').mockRejectedValueOnce(new Error('Not allowed'));
  await submitAttendance('checkIn');

  await advanceMinutes(1);

  expect(device.location.getTrackingOptions()).not.toBeNull();
});
