import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('routers on a new server', async ({ phone, server }) => {
  const access = await server.call('POST', '/dev/routers', {});
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'routers-list', /\/routers\?/, () =>
    phone.openFromMore('Routers'),
  );
  await capture(phone, 'routers-list-empty');
  await phone.tap('Add');
  await capture(phone, 'routers-form');
  await phone.tap('Save');
  await capture(phone, 'routers-form-invalid');
  await phone.fill('Name', 'Menara Kampung Babakan Sari belakang Masjid Al-Ikhlas RW 012');
  await phone.fill('Host', access.host);
  await phone.fill('Port', String(access.port));
  await phone.fill('API username', access.apiUser);
  await phone.fill('API password', 'incorrect');
  await phone.tap('Test connection');
  await phone.expectText(/Router unreachable/);
  await scrollDown(phone);
  await capture(phone, 'routers-form-test-failed');
  await phone.fill('API password', access.apiPassword);
  await phone.tap('Test connection');
  await phone.expectText('Connection works');
  await scrollDown(phone);
  await capture(phone, 'routers-form-test-passed');
  await phone.tap('Choose Isolation profile');
  await capture(phone, 'routers-form-profiles');
  await phone.choose('isolir');
  await phone.tap('Save');
  await phone.getText('Router saved').waitFor();
  await phone.getText('Router saved').waitFor({ state: 'hidden' });
  await captureLoadingAndError(phone, 'routers-detail', /\/routers\/[^/?]+$/, () =>
    phone.tap(/^Menara.*Online/),
  );
  await capture(phone, 'routers-detail-new');
  await phone.tap('Check against router');
  await capture(phone, 'routers-mismatches-empty');
  await server.call('PUT', `/dev/routers/${access.port}/mode`, { mode: 'down' });
  await phone.tap('Check again');
  await phone.expectText(/Router unreachable/);
  await capture(phone, 'routers-mismatches-unreachable');
  await phone.tap('Back');
  await phone.tap('Edit');
  await phone.tap('Delete router');
  await capture(phone, 'routers-delete');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('monitoring', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Routers');
    await capture(phone, 'routers-list');
    await phone.tap(/^Cibiru tower/);
    await capture(phone, 'routers-detail-offline');
    await phone.tap('Back');
    await phone.tap(/^Griya Asri/);
    await capture(phone, 'routers-detail');
    await phone.page.mouse.move(200, 440);
    await phone.page.mouse.down();
    await phone.expectText(/^11 Jan, \d\d:\d\d · \d+%$/);
    await phone.page.mouse.up();
    await phone.choose('7 days');
    await capture(phone, 'routers-detail-week');
    await scrollDown(phone);
    await capture(phone, 'routers-detail-sections');
    await phone.tap('Edit');
    await capture(phone, 'routers-form-edit');
  });

  test('mismatches', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Routers');
    await phone.tap(/^Cipadung/);
    await phone.tap('Check against router');
    await capture(phone, 'routers-mismatches');
    await phone.tap(/No secret on the router/);
    await capture(phone, 'routers-mismatches-fixes');
    await phone.tap(/^Create PPP secret/);
    await capture(phone, 'routers-secret-form');
    await phone.tap('Close');
    await phone.tap('Import secrets');
    await phone.page.getByRole('checkbox').first().click();
    await capture(phone, 'routers-import');
    await phone.tap('Import 1 secret');
    await capture(phone, 'routers-import-sheet');
    await phone.page.route(/mismatches/, () => {});
    await phone.confirm('Close');
    await capture(phone, 'routers-import-reloading');
  });

  test('a corrected mismatch', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Routers');
    await phone.tap(/^Cipadung/);
    await phone.tap('Check against router');
    await phone.tap(/Active here, blocked on the router/);
    await phone.tap(/^Unblock on the router/);
    await capture(phone, 'routers-mismatches-unblock');
    await phone.page.route(/\/mismatches/, () => {});
    await phone.confirm('Unblock');
    await phone.expectText('Comparing with the router…');
    await capture(phone, 'routers-mismatches-comparing', { isLoading: true });
  });
});

test('outages', async ({ phone, server, adminApi }) => {
  const access = await server.call('POST', '/dev/routers', {});
  await adminApi('POST', '/routers', { ...access, name: 'Cibiru tower' });
  for (const hour of [10, 11, 12, 13, 14]) {
    for (const [minute, mode] of [
      [10, 'down'],
      [11, 'down'],
      [10 + hour, 'ok'],
    ]) {
      await server.setTime(`2027-01-12T${hour}:${minute}:00+07:00`);
      await server.call('PUT', `/dev/routers/${access.port}/mode`, { mode });
      await server.call('POST', '/dev/jobs');
    }
  }
  await phone.signIn(logins.admin);
  await phone.openFromMore('Routers');
  await phone.tap(/^Cibiru tower/);
  await phone.tap('See all');
  await capture(phone, 'routers-outages');
});

test('connection card', async ({ phone, server, adminApi }) => {
  const access = await server.call('POST', '/dev/routers', { secrets: [{ name: 'siti.rahayu' }] });
  const router = { ...access, name: 'Sukamaju core', isolationProfile: 'isolir' };
  const { id: routerId } = await adminApi('POST', '/routers', router);
  const plan = { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 };
  const { id: planId } = await adminApi('POST', '/plans', plan);
  for (const [name, pppUsername] of [
    ['Siti Rahayu', 'siti.rahayu'],
    ['Dian Permata', 'dian.permata'],
  ]) {
    await adminApi('POST', '/subscribers', { name, planId, routerId, pppUsername });
  }
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap(/Dian Permata/);
  await phone.getButton('Create PPP secret').waitFor();
  await capture(phone, 'routers-connection-no-secret');
  await phone.tap('Back');
  await phone.tap(/Siti Rahayu/);
  await phone.expectText('Online');
  await capture(phone, 'routers-connection-online');
  await phone.tap('Change profile');
  await capture(phone, 'routers-profile-form');
  await phone.tap('Close');
  await phone.tap('Isolate');
  await capture(phone, 'routers-connection-isolate');
  await phone.tap('Isolate');
  await phone.expectText('20M after the restore');
  await capture(phone, 'routers-connection-isolated');
  await server.call('PUT', `/dev/routers/${access.port}/mode`, { mode: 'down' });
  await phone.tap('Restore');
  await phone.tap('Restore');
  await phone.expectText(/^Router unreachable\./);
  await capture(phone, 'routers-connection-restore-failed');
  await phone.tap('Cancel');
  await capture(phone, 'routers-connection-unreachable');
  await phone.setOffline(true);
  await capture(phone, 'routers-connection-device-offline');
});
