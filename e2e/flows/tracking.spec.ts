import {
  advanceClocks,
  checkIn,
  checkOutEarly,
  createTechnician,
  OFFICE_POSITION,
} from '../support/attendance';
import { expect, logins, test } from '../support/fixtures';
import type { ApiCall } from '../support/server';

async function countPings(adminApi: ApiCall, userId: string) {
  return (await adminApi('GET', `/staff-locations/${userId}/history`)).points.length;
}

test('acceptance check 8: three minutes give three pings and a live marker, until check-out', async ({
  adminApi,
  server,
  phone,
  openPhone,
}) => {
  const technician = await createTechnician(adminApi, { gpsIntervalSec: 60 });
  const adminPhone = await openPhone();
  await adminPhone.signIn(logins.admin);
  await adminPhone.openTab('Staff map');
  await adminPhone.expectText('Nobody is checked in');
  await phone.signIn(logins.technician);
  await checkIn(phone);
  await adminPhone.expectText('No position');

  for (const expectedCount of [1, 2, 3]) {
    await advanceClocks(server, phone, 60);
    await expect
      .poll(() => countPings(adminApi, technician.id))
      .toBeGreaterThanOrEqual(expectedCount);
  }
  await adminPhone.tap('Agus Pratama: Live');
  await adminPhone.expectText(/^Technician · 09:4\d, just now$/);
  await adminPhone.expectAccessible();

  await checkOutEarly(phone);
  await adminPhone.expectText('Nobody is checked in');
  const pingCount = await countPings(adminApi, technician.id);
  await advanceClocks(server, phone, 180);

  // On a slow machine, a real minute may pass as well.
  expect([3, 4]).toContain(pingCount);
  expect(
    await phone.page.evaluate(() => window.fakeDevice.location.getTrackingOptions()),
  ).toBeNull();
  expect(await countPings(adminApi, technician.id)).toBe(pingCount);
});

test('pings recorded offline arrive after their check-in', async ({ adminApi, server, phone }) => {
  const technician = await createTechnician(adminApi);
  await phone.signIn(logins.technician);
  await phone.openTab('Attendance');
  await phone.expectText('Not yet');
  await phone.setOffline(true);
  await checkIn(phone);
  await advanceClocks(server, phone, 60);
  await advanceClocks(server, phone, 60);

  await phone.setOffline(false);

  await expect.poll(() => countPings(adminApi, technician.id)).toBeGreaterThanOrEqual(2);
  await phone.tap(/^Sharing your location/);
  await phone.expectText('First position');
});

test('a marker turns stale without a new response', async ({ adminApi, server, phone }) => {
  await createTechnician(adminApi);
  const technicianApi = await server.signIn(logins.technician);
  await technicianApi('POST', '/attendance/check-in', OFFICE_POSITION);
  await technicianApi('POST', '/location-pings', {
    pings: [{ ...OFFICE_POSITION, at: new Date(server.getTime()).toISOString() }],
  });
  await phone.signIn(logins.admin);
  await phone.openTab('Staff map');
  await expect(phone.getButton('Agus Pratama: Live')).toBeVisible();
  await phone.setOffline(true);

  await phone.page.clock.fastForward('05:00');

  await expect(phone.getButton('Agus Pratama: Stale')).toBeVisible();
});

test.describe('on a phone two hours ahead of the company', () => {
  test.use({ timezoneId: 'Asia/Jayapura', startTime: '2027-01-31T22:30:00+07:00' });

  test('a forgotten check-out ends the tracking after midnight', async ({
    adminApi,
    server,
    phone,
  }) => {
    await createTechnician(adminApi);
    await phone.signIn(logins.technician);
    await checkIn(phone);
    await phone.expectText('January 2027');
    await advanceClocks(server, phone, 2 * 3600);
    await phone.expectText('February 2027');
    await phone.expectText('Sharing your location');

    await phone.page.evaluate(() => window.fakeDevice.lifecycle.setForeground(false));
    await advanceClocks(server, phone, 2 * 3600 + 60);

    await expect
      .poll(() => phone.page.evaluate(() => window.fakeDevice.location.getTrackingOptions()))
      .toBeNull();
  });
});

test('one tap on Today checks in and starts the tracking', async ({ adminApi, phone }) => {
  await createTechnician(adminApi);
  await phone.signIn(logins.technician);
  await phone.openTab('Today');

  await phone.tap('Check in');

  await phone.expectText(/^Checked in 09:4\d · sharing location$/);
});
