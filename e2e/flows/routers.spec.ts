import { expect, logins, test as base } from '../support/fixtures';
import type { Phone } from '../support/phone';
import type { ApiCall, Server } from '../support/server';

interface Network {
  routerId: string;
  planId: string;
  subscriberId: string;
  readSecret: (name: string) => Promise<{ profile: string; disabled: boolean; sessions: [] }>;
  setMode: (mode: 'ok' | 'down') => Promise<void>;
  readStatus: () => Promise<string>;
}

const test = base.extend<{ network: Network }>({
  /** A fake router with three secrets, of which `siti` belongs to the subscriber Siti Rahayu. */
  network: async ({ server, adminApi }, provide) => {
    const access = await server.call('POST', '/dev/routers', {
      secrets: [
        { name: 'siti' },
        { name: 'budi', comment: 'Budi Santoso' },
        { name: 'wati', comment: 'Wati Lestari', disabled: true },
      ],
    });
    const { id: routerId } = await adminApi('POST', '/routers', { ...access, name: 'Core' });
    const plan = { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 };
    const { id: planId } = await adminApi('POST', '/plans', plan);
    const subscriber = { name: 'Siti Rahayu', planId, routerId, pppUsername: 'siti' };
    const { id: subscriberId } = await adminApi('POST', '/subscribers', subscriber);
    const fakePath = `/dev/routers/${access.port}`;
    await provide({
      routerId,
      planId,
      subscriberId,
      readSecret: name => server.call('GET', `${fakePath}/secrets/${name}`),
      setMode: mode => server.call('PUT', `${fakePath}/mode`, { mode }),
      readStatus: async () => (await adminApi('GET', `/subscribers/${subscriberId}`)).status,
    });
  },
});

async function openSubscriber(phone: Phone) {
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap(/Siti Rahayu/);
}

async function openMismatches(phone: Phone) {
  await phone.signIn(logins.admin);
  await phone.openFromMore('Routers');
  await phone.tap(/^Core/);
  await phone.tap('Check against router');
}

async function confirm(phone: Phone, name: string) {
  await phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('a router is tested, added, shown online and deleted', async ({ phone, server }) => {
  const access = await server.call('POST', '/dev/routers', { secrets: [{ name: 'siti' }] });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Routers');
  await phone.expectText('No routers yet');

  await phone.tap('Add');
  await phone.fill('Name', 'Core');
  await phone.fill('Host', access.host);
  await phone.fill('Port', String(access.port));
  await phone.fill('API username', access.apiUser);
  await phone.fill('API password', 'incorrect');
  await phone.tap('Test connection');
  await phone.expectText(/Router unreachable\. It rejected the API username or password/);
  await phone.fill('API password', access.apiPassword);
  await phone.tap('Test connection');
  await phone.expectText('Connection works');
  await phone.expectAccessible();
  await phone.tap('Save');

  await phone.tap(/^Core.*Online.*Sessions\s*1$/);
  await phone.expectText('No outages recorded');
  await phone.expectAccessible();
  await phone.tap('Edit');
  await phone.tap('Delete router');
  await confirm(phone, 'Delete');
  await phone.expectText('No routers yet');
});

test('acceptance check 11: isolation with the router down', async ({ phone, network }) => {
  await network.setMode('down');
  await openSubscriber(phone);
  await phone.expectText('Router unreachable');

  await phone.tap('Isolate');
  await confirm(phone, 'Isolate');

  await expect(phone.page.getByRole('dialog').getByRole('alert')).toContainText(
    'Router unreachable. The server could not connect to it.',
  );
  await phone.tap('Cancel');
  await phone.expectText('Active');
  expect(await network.readStatus()).toBe('active');
});

test('isolating a subscriber who owes nothing starts with another reason', async ({
  phone,
  network,
}) => {
  await network.setMode('ok');
  await openSubscriber(phone);

  await phone.tap('Isolate');

  await expect(phone.page.getByRole('radio', { name: 'Other reason' })).toBeChecked();
});

test('isolate disconnects one subscriber, and restore enables them', async ({ phone, network }) => {
  await openSubscriber(phone);
  await phone.expectText('Online');

  await phone.tap('Isolate');
  await confirm(phone, 'Isolate');

  await phone.expectText('Offline');
  expect(await network.readStatus()).toBe('isolated');
  expect(await network.readSecret('siti')).toMatchObject({ disabled: true, sessions: [] });
  expect((await network.readSecret('budi')).sessions).toHaveLength(1);

  await phone.tap('Restore');
  await phone.tap(/^Promise to pay:/);
  await phone.fill('Picker date', '2027-01-20');
  await phone.tap('OK');
  await confirm(phone, 'Restore');

  await expect(phone.getButton('Isolate')).toBeVisible();
  await phone.expectText(/20 Jan/);
  expect(await network.readStatus()).toBe('active');
  expect(await network.readSecret('siti')).toMatchObject({ disabled: false, profile: '20M' });
});

test('a plan change offers a profile change', async ({ phone, network, adminApi }) => {
  await adminApi('POST', '/plans', { name: 'Home 50', speedMbps: 50, monthlyPrice: 350_000 });
  await openSubscriber(phone);

  await phone.tap(/^Edit/);
  await phone.select('Plan', /Home 50/);
  await phone.tap('Save');
  await confirm(phone, 'Change profile');
  await phone.choose('50M');
  await phone.tap('Save');

  await phone.expectText('Profile changed');
  expect((await network.readSecret('siti')).profile).toBe('50M');
});

test('each mismatch is fixed from its row', async ({ phone, network, adminApi }) => {
  const { routerId, planId } = network;
  await adminApi('POST', '/subscribers', { name: 'Wati', planId, routerId, pppUsername: 'wati' });
  await adminApi('POST', '/subscribers', { name: 'Dian', planId, routerId, pppUsername: 'dian' });
  await adminApi('POST', '/subscribers', { name: 'Budi Santoso', planId });
  await openMismatches(phone);
  await phone.expectAccessible();

  await phone.tap(/^Wati.*Active here, blocked on the router/);
  await phone.tap(/^Unblock on the router/);
  await confirm(phone, 'Unblock');
  await phone.tap(/^budi.*Secret without a subscriber/);
  await phone.tap(/^Link to a subscriber/);
  await phone.tap(/^Budi Santoso/);
  await confirm(phone, 'Link');
  await phone.tap(/^Dian.*No secret on the router/);
  await phone.tap(/^Create PPP secret/);
  await phone.fill('PPP password', 'modem-password');
  await phone.choose('10M');
  await phone.tap('Create secret');

  await phone.expectText('Everything matches');
  expect((await network.readSecret('wati')).disabled).toBe(false);
  expect(await network.readSecret('dian')).toMatchObject({ disabled: false, profile: '10M' });
});

test('a corrected mismatch cannot be pressed while the new comparison runs', async ({
  phone,
  network,
  adminApi,
}) => {
  const { routerId, planId } = network;
  await adminApi('POST', '/subscribers', { name: 'Wati', planId, routerId, pppUsername: 'wati' });
  await openMismatches(phone);
  await phone.tap(/^Wati.*Active here, blocked on the router/);
  await phone.tap(/^Unblock on the router/);
  await phone.page.route(/\/mismatches/, () => {});

  await confirm(phone, 'Unblock');

  await phone.expectText('Comparing with the router…');
  await expect(phone.getButton(/^Wati/)).toHaveCount(0);
});

test('the check reads the router again when it is reopened', async ({ phone, network }) => {
  await openMismatches(phone);
  await phone.expectText(/Compared with 3 PPP secrets on the router at \d\d:\d\d\./);
  await phone.tap('Back');
  await network.setMode('down');

  await phone.tap('Check against router');
  await phone.expectText(/Router unreachable/);
});

test('the check reads the router again when it is refreshed', async ({ phone, network }) => {
  await openMismatches(phone);
  await phone.expectText(/Compared with 3 PPP secrets/);
  await network.setMode('down');

  await phone.tap('Check again');

  await phone.expectText(/Router unreachable/);
  await expect(phone.getButton(/^budi/)).toHaveCount(0);
});

async function openImportOf205Secrets(phone: Phone, server: Server, adminApi: ApiCall) {
  const secrets = Array.from({ length: 205 }, (_, index) => ({
    name: `user${index}`,
    disabled: index < 3,
  }));
  const access = await server.call('POST', '/dev/routers', { secrets });
  const { id } = await adminApi('POST', '/routers', { ...access, name: 'Core' });
  await adminApi('POST', '/plans', { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 });
  await openMismatches(phone);

  await phone.tap('Import secrets');
  await phone.tap('Select all');
  await phone.tap('Import 205 secrets');
  await phone.select('Plan', /Home 20/);
  return id;
}

test('205 secrets are imported as subscribers', async ({ phone, server, adminApi }) => {
  const id = await openImportOf205Secrets(phone, server, adminApi);

  await phone.tap('Import');

  await phone.expectText('205 subscribers imported · 3 isolated');
  await phone.expectText('Everything matches');
  expect((await adminApi('GET', `/routers/${id}`)).subscriberCount).toBe(205);
});

test('secrets cannot be selected while their list reloads', async ({ phone, server, adminApi }) => {
  await openImportOf205Secrets(phone, server, adminApi);
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await phone.page.route(/mismatches/, route => release.then(() => route.continue()));
  const secretCheckbox = phone.page.getByRole('checkbox', { name: /^user0/ });

  await phone.confirm('Close');
  await phone.confirm('Discard');

  await expect(phone.getButton('Import 205 secrets')).toBeDisabled();
  await expect(secretCheckbox).toHaveCount(0);
  releaseRequests();
  await expect(secretCheckbox).toBeChecked();
});

test('an interrupted import is finished with other options', async ({
  phone,
  server,
  adminApi,
}) => {
  const id = await openImportOf205Secrets(phone, server, adminApi);
  await phone.page.route(/import/, route =>
    route.request().postDataJSON()?.pppUsernames.length === 5 ? route.abort() : route.continue(),
  );
  await phone.tap('Import');
  await phone.expectText(/^Cannot reach the server/);
  await phone.page.unrouteAll();

  await phone.choose('Username');
  await phone.tap('Import');

  await phone.expectText('Every secret has a subscriber');
  expect((await adminApi('GET', `/routers/${id}`)).subscriberCount).toBe(205);
});
