import { act, screen } from '@testing-library/react-native';

import { CHECK_OUT_REMINDER_ID } from '@/services/tracking/checkOutReminder';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { buildRecord, buildToday, toInstant } from '../../../test/attendance/buildAttendance';
import { press, renderApp } from '../../../test/renderApp';

const REMINDER_DATA = { reminderId: CHECK_OUT_REMINDER_ID };

let device: ReturnType<typeof createFakeDevice>;

beforeEach(() => {
  device = createFakeDevice();
});
afterEach(() => device.location.stopTracking());

function renderAfterShift() {
  const { location, notifications } = device;
  const today = buildToday({ serverTime: toInstant('17:05'), record: buildRecord() });
  return renderApp({
    role: 'technician',
    device: { location, notifications },
    handlers: { 'GET /attendance/today': today },
  });
}

describe('the check-out reminder', () => {
  it('offers Check out when it launches the app', async () => {
    device.notifications.emitPress(REMINDER_DATA);

    await renderAfterShift();

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  });

  it('offers Check out when another tab is open', async () => {
    await renderAfterShift();
    await press('More', 'tab');

    await act(async () => device.notifications.emitPress(REMINDER_DATA));

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  });
});
