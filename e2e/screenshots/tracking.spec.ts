import { createTechnician, LONG_STAFF_NAME, OFFICE_POSITION } from '../support/attendance';
import { capture, captureLoadingAndError } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('the staff map on a new server', async ({ adminApi, server, phone }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'tracking-map', /\/staff-locations/, () =>
    phone.openTab('Staff map'),
  );
  await capture(phone, 'tracking-map-empty');
  await createTechnician(adminApi, { displayName: LONG_STAFF_NAME });
  const technicianApi = await server.signIn(logins.technician);
  await technicianApi('POST', '/attendance/check-in', OFFICE_POSITION);
  await phone.choose('Live 0');
  await capture(phone, 'tracking-list-no-result');
  await phone.tap('Show everyone');
  await phone.tap(/Raden Mas/);
  await capture(phone, 'tracking-no-position');
  await captureLoadingAndError(phone, 'tracking-trail', /\/history/, () => phone.tap('Trail'));
  await capture(phone, 'tracking-trail-empty');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('the staff map', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openTab('Staff map');
    await capture(phone, 'tracking-map');
    await phone.setOffline(true);
    await capture(phone, 'tracking-map-offline');
    await phone.setOffline(false);
    await phone.tap(/: Live, /);
    await capture(phone, 'tracking-map-cluster');
    await phone.tap('Close');
    await phone.tap(/^Agus Pratama:/);
    await capture(phone, 'tracking-map-card');
    await phone.tap('Trail');
    await capture(phone, 'tracking-trail');
    await phone.tap('Back');
    await phone.tap('Show as a list');
    await capture(phone, 'tracking-list');
    await phone.tap(/Agus Pratama/);
    await capture(phone, 'tracking-person');
  });

  test('the staff map without a map key', async ({ phone }) => {
    await phone.page.evaluate(() => void (window.fakeDevice.MapView = null));
    await phone.signIn(logins.admin);
    await phone.openTab('Staff map');
    await capture(phone, 'tracking-list-no-map');
    await phone.tap(/Agus Pratama/);
    await phone.tap('Trail');
    await capture(phone, 'tracking-trail-no-map');
  });
});
