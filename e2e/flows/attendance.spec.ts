import {
  advanceClocks,
  changeLocationAccess,
  checkIn,
  createTechnician,
  OFFICE_POSITION,
  pickDateOrTime,
} from '../support/attendance';
import { expect, logins, test } from '../support/fixtures';

test.use({ startTime: '2027-01-12T07:30:00+07:00' });

test('acceptance check 6: a check-in at 08:20 is 5 minutes late', async ({
  adminApi,
  server,
  openPhone,
}) => {
  await createTechnician(adminApi);
  await adminApi('PUT', '/schedules/technician', {
    startTime: '08:00',
    endTime: '17:00',
    graceMinutes: 15,
  });
  const phone = await openPhone();
  await phone.signIn(logins.technician);
  await phone.openTab('Attendance');
  await phone.expectText('Location found, within 8 m');
  await phone.expectAccessible();

  await server.setTime('2027-01-12T08:20:00+07:00');
  await phone.page.clock.setSystemTime(server.getTime());
  await checkIn(phone);

  await phone.expectText('5 min late');
  await expect(phone.getButton('Tuesday, 12 January: Late')).toBeVisible();
  const { items } = await adminApi('GET', '/attendance');
  expect(items).toMatchObject([{ status: 'late', lateMinutes: 5, checkInSource: 'online' }]);
});

test('acceptance check 7: a second check-in is refused', async ({ adminApi, server, phone }) => {
  await createTechnician(adminApi);
  const technicianApi = await server.signIn(logins.technician);
  await phone.signIn(logins.technician);
  await phone.openTab('Attendance');
  await phone.expectText('Not yet');
  // Offline, this phone does not learn of the first check-in, and still offers one.
  await phone.setOffline(true);
  const firstRecord = await technicianApi('POST', '/attendance/check-in', OFFICE_POSITION);

  await checkIn(phone);
  await phone.setOffline(false);

  await phone.expectText('1 change was not sent.');
  await expect(phone.getButton('Check in')).toHaveCount(0);
  await phone.tap('View');
  await phone.expectText(/You have already checked in today/);
  expect((await adminApi('GET', '/attendance')).items).toMatchObject([firstRecord]);
});

test('an offline check-in counts at its capture time, and the administrator sees both times', async ({
  adminApi,
  server,
  phone,
  openPhone,
}) => {
  await createTechnician(adminApi);
  await phone.signIn(logins.technician);
  await phone.openTab('Attendance');
  await phone.expectText('Not yet');
  await phone.setOffline(true);
  await checkIn(phone);
  await phone.launch();
  await phone.openTab('Attendance');
  await phone.expectText('Pending');

  await advanceClocks(server, phone, 2 * 3600);
  await phone.setOffline(false);
  await expect(phone.getText('Pending')).toHaveCount(0);

  const adminPhone = await openPhone();
  await adminPhone.signIn(logins.admin);
  await adminPhone.openFromMore('Attendance');
  await adminPhone.expectText('Recorded offline');
  await adminPhone.expectAccessible();
  await adminPhone.tap(/Agus Pratama/);
  await adminPhone.expectText('On time');
  await adminPhone.expectText(/^12 Jan, 07:3\d$/);
  await adminPhone.expectText(/^12 Jan, 09:3\d$/);
  await adminPhone.expectAccessible();
});

test('a check-out with location switched off counts, and is listed for review', async ({
  adminApi,
  server,
  phone,
  openPhone,
}) => {
  await createTechnician(adminApi);
  await phone.signIn(logins.technician);
  await checkIn(phone);
  await changeLocationAccess(phone, { isServiceEnabled: false });
  await advanceClocks(server, phone, 10 * 3600);
  await phone.expectText(/your day closes by itself/);

  await phone.tap('Check out');
  await phone.expectText('Check out without a location?');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Check out' }).click();

  await phone.expectText('Your working day is complete');
  const adminPhone = await openPhone();
  await adminPhone.signIn(logins.admin);
  await adminPhone.openFromMore('Attendance');
  await adminPhone.choose('Review 1');
  await adminPhone.tap(/No check-out location/);
  await adminPhone.expectText('Checked out without a location');
});

test('the administrator corrects a day with a reason, and exports the month', async ({
  adminApi,
  server,
  openPhone,
}) => {
  await createTechnician(adminApi);
  await server.setTime('2027-01-12T18:00:00+07:00');
  const phone = await openPhone();
  await phone.signIn(logins.admin);
  await phone.openFromMore('Attendance');
  await phone.tap(/Agus Pratama/);

  await phone.tap('Correct this day');
  await pickDateOrTime(phone, 'Check-in', '08:45');
  await phone.fill('Reason', 'Phone was broken');
  await phone.tap('Save');

  await phone.expectText('30 min late');
  await phone.expectText('08:45–17:00');
  await phone.expectText('Phone was broken');
  await phone.tap('See the whole month');
  await phone.expectText('1 late');
  await phone.expectAccessible();
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export to Excel');
  expect((await download).suggestedFilename()).toBe('attendance-agus-pratama-2027-01.xlsx');
});

test('the administrator sets a shift, a holiday and leave', async ({ adminApi, phone }) => {
  const technician = await createTechnician(adminApi);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Schedules');
  await phone.expectAccessible();

  await phone.tap(/^Technician/);
  await pickDateOrTime(phone, 'Starts', '07:00');
  await phone.page.getByRole('checkbox', { name: 'Sat' }).click();
  await phone.tap('Save');
  await phone.expectText('5 days a week');

  await phone.choose('Holidays');
  await phone.tap('Add');
  await pickDateOrTime(phone, 'Date', '2027-01-13');
  await phone.fill('Name', 'Company day');
  await phone.tap('Save');
  await phone.expectText('Wednesday, 13 January 2027');

  await phone.choose('Leave');
  await phone.tap('Add');
  await phone.select('Person', /Agus Pratama/);
  await phone.choose('Sick');
  await phone.tap('Save');
  await phone.expectText('Sick leave · 1 day');

  const { days } = await adminApi('GET', `/attendance/month?month=2027-01&userId=${technician.id}`);
  const reasons = days.slice(11, 16).map((day: any) => day.dayOff?.reason);
  expect(reasons).toEqual(['leave', 'holiday', undefined, undefined, 'rest_day']);
});

test('the board counts all staff, and loads them as it is scrolled', async ({
  adminApi,
  phone,
}) => {
  for (let index = 10; index < 45; index += 1) {
    const user = { username: `staff${index}`, displayName: `Staff ${index}`, role: 'technician' };
    await adminApi('POST', '/users', user);
  }
  const { counts } = await adminApi('GET', '/attendance/board');
  await phone.signIn(logins.admin);
  await phone.openFromMore('Attendance');
  await phone.expectText(`Not yet ${counts.notYet}`);

  await phone.page.mouse.move(180, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 600);
    await expect(phone.getButton(/^Staff 44/)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test.describe('with demo data', () => {
  test.use({ demo: true, startTime: '2027-01-12T09:41:00+07:00' });

  test("the dashboard's count opens the people who checked in", async ({ adminApi, phone }) => {
    const { staffCheckedInCount } = await adminApi('GET', '/dashboard');
    await phone.signIn(logins.admin);

    await phone.tap(/Staff checked in/);

    await expect(phone.getButton(/(Collector|Technician) · /)).toHaveCount(staffCheckedInCount);
  });
});
