import {
  advanceClocks,
  changeLocationAccess,
  pickDateOrTime,
  createTechnician,
  LONG_STAFF_NAME,
  OFFICE_POSITION,
} from '../support/attendance';
import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('an employee’s day', async ({ adminApi, server, phone }) => {
  await createTechnician(adminApi);
  await changeLocationAccess(phone, { foreground: 'undetermined', background: 'undetermined' });
  await phone.signIn(logins.technician);
  await phone.expectText('Start your working day');
  await capture(phone, 'attendance-today-prompt');
  await phone.openTab('Attendance');
  await capture(phone, 'attendance-first-use');
  await changeLocationAccess(phone, { foreground: 'denied' });
  await capture(phone, 'attendance-denied');
  await changeLocationAccess(phone, { foreground: 'granted', isServiceEnabled: false });
  await capture(phone, 'attendance-location-off');
  await phone.page.evaluate(() => window.fakeDevice.location.setPosition({ accuracyM: 2000 }));
  await changeLocationAccess(phone, { isServiceEnabled: true, isPrecise: false });
  await capture(phone, 'attendance-approximate');
  await changeLocationAccess(phone, { isPrecise: true });
  await phone.page.evaluate(() => window.fakeDevice.location.setPosition({}));
  await advanceClocks(server, phone, 30);
  await phone.setOffline(true);
  await phone.tap('Check in');
  await phone.expectText('Keep sharing from your pocket');
  await capture(phone, 'attendance-background-request');
  await phone.tap('Not now');
  await capture(phone, 'attendance-pending-background-denied');
  await phone.setOffline(false);
  await phone.tap('Allow');
  await phone.expectText('Sharing your location');
  await advanceClocks(server, phone, 60);
  await advanceClocks(server, phone, 40 * 60);
  await capture(phone, 'attendance-gap');
  await phone.tap('Got it');
  await phone.tap('Check out');
  await capture(phone, 'attendance-early-check-out');
  await phone.tap('Cancel');
  await advanceClocks(server, phone, 7 * 3600);
  await phone.tap('Got it');
  await phone.openTab('Today');
  await capture(phone, 'attendance-today-shift-ended');
  await phone.openTab('Attendance');
  await changeLocationAccess(phone, { isServiceEnabled: false });
  await phone.tap('Check out');
  await capture(phone, 'attendance-check-out-without-location');
  await phone.tap('Cancel');
  await advanceClocks(server, phone, 4 * 3600);
  await capture(phone, 'attendance-closed-automatically');
  await phone.setOffline(true);
  await phone.launch();
  await phone.openTab('Attendance');
  await scrollDown(phone);
  await capture(phone, 'attendance-offline-calendar');
});

test('attendance on a new server', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'attendance-board', /\/attendance\/board/, () =>
    phone.openFromMore('Attendance'),
  );
  await capture(phone, 'attendance-board-empty');
  await phone.choose('Review');
  await capture(phone, 'attendance-review-empty');
  await captureLoadingAndError(phone, 'attendance-schedules', /\/schedules$/, () =>
    phone.tap('Schedules'),
  );
  await phone.choose('Leave');
  await capture(phone, 'attendance-leave-empty');
  await phone.choose('Holidays');
  await capture(phone, 'attendance-holidays-empty');
  await phone.tap('Add');
  await phone.tap('Save');
  await capture(phone, 'attendance-holiday-form');
});

test('finding a position', async ({ adminApi, phone }) => {
  await createTechnician(adminApi);
  await phone.page.evaluate(() => window.fakeDevice.location.setPosition(null));
  await phone.signIn(logins.technician);
  await phone.openTab('Attendance');
  await phone.tap('Check in');
  await phone.expectText(/^Your location was not found/);
  await capture(phone, 'attendance-no-position');
});

test('an employee with a long name', async ({ adminApi, server, phone }) => {
  await createTechnician(adminApi, { displayName: LONG_STAFF_NAME });
  const technicianApi = await server.signIn(logins.technician);
  await technicianApi('POST', '/attendance/check-in', OFFICE_POSITION);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Attendance');
  await phone.expectText(LONG_STAFF_NAME);
  await phone.setOffline(true);
  await capture(phone, 'attendance-board-offline-long-name');
  await phone.setOffline(false);
  await phone.choose('Absent 0');
  await capture(phone, 'attendance-board-no-result');
  await phone.tap('Show everyone');
  await captureLoadingAndError(phone, 'attendance-day', /\/attendance\/day/, () =>
    phone.tap(/Raden Mas/),
  );
  await capture(phone, 'attendance-day-long-name');
  await captureLoadingAndError(phone, 'attendance-person', /\/attendance\/month/, () =>
    phone.tap('See the whole month'),
  );
  await phone.tap('Add leave');
  await phone.tap(/^Person:/);
  await capture(phone, 'attendance-leave-person-picker');
  await phone.confirm(/Raden Mas/);
  await pickDateOrTime(phone, 'Last day.*', '2027-01-13');
  await pickDateOrTime(phone, 'First day', '2027-01-14');
  await phone.tap('Save');
  await capture(phone, 'attendance-leave-form-invalid');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('an employee’s month', async ({ phone }) => {
    await phone.signIn(logins.technician);
    await phone.openTab('Attendance');
    await capture(phone, 'attendance-checked-in');
    await scrollDown(phone);
    await capture(phone, 'attendance-calendar');
  });

  test('the administrator’s screens', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Attendance');
    await capture(phone, 'attendance-board');
    await phone.choose('Month');
    await capture(phone, 'attendance-board-month');
    await phone.tap(/Agus Pratama/);
    await capture(phone, 'attendance-person');
    await scrollDown(phone);
    await capture(phone, 'attendance-person-records');
    await phone.tap('Back');
    await phone.choose(/^Review/);
    await capture(phone, 'attendance-board-review');
    await phone.tap(/Doubtful time/);
    await capture(phone, 'attendance-day');
    await phone.tap('Correct this day');
    await pickDateOrTime(phone, 'Check-in', '08:40');
    await phone.fill('Reason', 'Datang pukul 08:40, sesuai CCTV kantor.');
    await capture(phone, 'attendance-correction-form');
    await phone.tap('Save');
    await phone.expectText('Corrections');
    await scrollDown(phone);
    await capture(phone, 'attendance-day-corrected');
    await phone.tap('Back');
    await phone.tap('Schedules');
    await capture(phone, 'attendance-schedules');
    await phone.tap(/^Technician/);
    await capture(phone, 'attendance-schedule-form');
    await phone.tap('Close');
    await phone.choose('Holidays');
    await capture(phone, 'attendance-holidays');
    await phone.choose('Leave');
    await capture(phone, 'attendance-leave');
    await phone.tap(/^Delete Budi/);
    await capture(phone, 'attendance-leave-delete');
    await phone.tap('Cancel');
    await phone.tap('Add');
    await capture(phone, 'attendance-leave-form');
  });
});
