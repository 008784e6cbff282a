import { act, screen } from '@testing-library/react-native';

import type { LocationAccess } from '@/services/device/location';
import { CHECK_OUT_REMINDER_ID } from '@/services/tracking/checkOutReminder';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { buildRecord, buildToday, toInstant } from '../../../../test/attendance/buildAttendance';
import { press, renderApp } from '../../../../test/renderApp';

async function openAttendance(access: Partial<LocationAccess>, { isCheckedIn = false } = {}) {
  const { location } = createFakeDevice();
  location.setAccess(access);
  const record = isCheckedIn ? buildRecord() : null;
  const app = await renderApp({
    role: 'technician',
    device: { location },
    handlers: {
      'GET /attendance/today': buildToday({ serverTime: toInstant('09:00'), record }),
      'POST /attendance/check-in': buildRecord(),
    },
  });
  await press('Attendance', 'tab');
  stopFunctions.push(location.stopTracking);
  return app;
}

const stopFunctions: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(stopFunctions.splice(0).map(stop => stop())));

it.each([
  [{ foreground: 'denied' }, 'Open settings', 'app'],
  [{ isServiceEnabled: false }, 'Switch on', 'location'],
  [{ isPrecise: false }, 'Open settings', 'app'],
] as const)('given %j, offers "%s"', async (access, label, expectedSettings) => {
  const { device } = await openAttendance(access);

  await press(label);

  expect(device.links.openedSettings).toEqual([expectedSettings]);
});

it('warns that tracking needs the open app without the background permission', async () => {
  await openAttendance({ background: 'denied' }, { isCheckedIn: true });

  expect(await screen.findByText(/Tracking runs only while the app is open/)).toBeOnTheScreen();
});

it('says why the location is not shared while checked in', async () => {
  await openAttendance({ isServiceEnabled: false }, { isCheckedIn: true });

  expect(await screen.findByText('Location is switched off')).toBeOnTheScreen();
});

it('queues no check-in without a position', async () => {
  const { device, fakeApi } = await openAttendance({ foreground: 'undetermined' });
  device.location.setPosition(null);

  await press('Check in');

  expect(await screen.findByText(/Your location was not found/)).toBeOnTheScreen();
  expect(fakeApi.listRequests('POST /attendance/check-in')).toEqual([]);
});

it('explains the background permission before asking for it', async () => {
  const { device } = await openAttendance({ background: 'undetermined' });

  await press('Check in');
  await press('Continue');

  expect((await device.location.getAccess()).background).toBe('granted');
});

it("shows today's record when the calendar cannot load", async () => {
  await openAttendance({}, { isCheckedIn: true });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('On time')).toBeOnTheScreen();
});

it('opens when the check-out reminder is pressed on another tab', async () => {
  const { device } = await openAttendance({}, { isCheckedIn: true });
  await press('More', 'tab');

  await act(async () => device.notifications.press(CHECK_OUT_REMINDER_ID));

  expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
});
