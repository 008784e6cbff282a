import { startApp, submitAttendance } from '../../../test/attendance/trackingRuntime';

it('stores the last contact and the mock flag with a check-in', async () => {
  const { device, fakeApi } = await startApp({ isCheckedIn: false });
  device.location.setPosition({ isMocked: true });

  await submitAttendance('checkIn');

  expect(fakeApi.listRequests('POST /attendance/check-in')[0]?.body).toMatchObject({
    mocked: true,
    lastContactAt: expect.stringMatching(/^2027-01-12T09:00:00/),
  });
});
