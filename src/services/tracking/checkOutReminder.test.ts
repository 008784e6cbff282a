import { toInstant } from '../../../test/attendance/buildAttendance';
import { startApp, submitAttendance } from '../../../test/attendance/trackingRuntime';

describe('the check-out reminder', () => {
  it('is scheduled for the end of the shift', async () => {
    const { device } = await startApp();

    expect(device.notifications.getScheduled()).toMatchObject([
      { at: new Date(toInstant('17:00')) },
    ]);
  });

  it('is cancelled by a check-out', async () => {
    const { device } = await startApp();

    await submitAttendance('checkOut');

    expect(device.notifications.getScheduled()).toEqual([]);
  });
});
