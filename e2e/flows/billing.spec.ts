import { createDebtor, getOpenedUrls, openToday } from '../support/billing';
import { expect, logins, test } from '../support/fixtures';

test('acceptance check 9: partial then full payment', async ({ phone, adminApi }) => {
  await createDebtor(adminApi);
  await phone.signIn(logins.collector);
  await phone.openTab('Invoices');
  await phone.expectAccessible();
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Record payment');

  await phone.fill('Amount', '250000');
  await phone.tap('Record payment');
  await phone.expectText('Enter no more than Rp200.000');
  await phone.expectAccessible();
  expect((await adminApi('GET', '/payments')).items).toEqual([]);
  expect((await adminApi('GET', '/unapplied-payments')).items).toEqual([]);

  await phone.fill('Amount', '150000');
  await phone.tap('Record payment');
  await phone.expectText('2027-01-00001');
  await phone.tap('Close');
  await phone.expectText('Partial');
  await phone.expectAccessible();

  await phone.tap('Record payment');
  await expect(phone.getInput('Amount')).toHaveValue('50.000');
  await phone.tap('Record payment');
  await phone.expectText('Paid in full');
  await phone.expectText('2027-01-00002');
  await phone.expectAccessible();
  expect((await adminApi('GET', '/invoices')).items).toMatchObject([{ status: 'paid' }]);
});

test('the administrator reverses a payment, then voids its invoice', async ({
  phone,
  adminApi,
}) => {
  const { invoices } = await createDebtor(adminApi);
  await adminApi('POST', '/payments', {
    invoiceId: invoices[0].id,
    amount: 50_000,
    method: 'cash',
  });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Invoices');
  await phone.tap(/Siti Rahayu/);

  await phone.tap(/2027-01-00001/);
  await phone.tap('More actions');
  await phone.tap('Reverse payment');
  await phone.fill('Reason', 'Wrong subscriber');
  await phone.tap('Reverse');
  await phone.expectText(/^Reversed by .*Wrong subscriber/);
  await phone.tap('Close');
  await phone.expectText('Unpaid');
  await phone.tap('More actions');
  await phone.tap('Void invoice');
  await phone.fill('Reason', 'Moved away');
  await phone.tap('Void invoice');

  await phone.expectText(/^Voided by .*Moved away/);
});

test('selected invoices move to another collector', async ({ phone, adminApi }) => {
  await createDebtor(adminApi, ['2026-12', '2027-01']);
  await adminApi('POST', '/users', { username: 'budi', displayName: 'Budi', role: 'collector' });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Invoices');

  await phone.tap('More actions');
  await phone.tap('Select invoices to reassign');
  await phone.page.getByRole('checkbox', { name: /December 2026/ }).click();
  await phone.tap('Assign collector');
  await phone.tap(/^Budi/);

  await expect(phone.getButton(/December 2026 · Budi/)).toBeVisible();
  await expect(phone.getButton(/January 2027 · Rina Wulandari/)).toBeVisible();
});

test('a selected invoice gives its subscriber the collector too', async ({ phone, adminApi }) => {
  const { collector, subscriber } = await createDebtor(adminApi, ['2027-01'], {
    collectorId: null,
  });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Invoices');
  await phone.tap('More actions');
  await phone.tap('Select invoices to reassign');
  await phone.page.getByRole('checkbox', { name: /January 2027/ }).click();

  await phone.tap('Assign collector');
  await phone.confirm(/^Rina/);

  await phone.expectText(/1 subscriber now has a collector/);
  expect((await adminApi('GET', `/subscribers/${subscriber.id}`)).collectorId).toBe(collector.id);
});

test('Remind next opens one WhatsApp message for a household', async ({ phone, adminApi }) => {
  await createDebtor(adminApi, ['2026-12', '2027-01']);
  await adminApi('PATCH', '/settings', { bankDetails: 'BCA 1234567890' });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Invoices');

  await phone.tap('Remind next');
  await phone.expectText('WhatsApp message');
  await phone.tap('Remind next');

  await phone.expectText('Nobody left to remind');
  expect(await getOpenedUrls(phone)).toEqual([
    expect.stringMatching(/wa\.me\/6281234567890.*Rp400\.000.*BCA 1234567890/s),
  ]);
  await expect
    .poll(async () => (await adminApi('GET', '/invoices?reminded=true')).items)
    .toHaveLength(2);
});

test('an overdue subscriber is isolated, pays and is restored', async ({
  phone,
  adminApi,
  server,
}) => {
  const access = await server.call('POST', '/dev/routers', { secrets: [{ name: 'siti' }] });
  const router = await adminApi('POST', '/routers', { name: 'Core', ...access });
  const getSecret = () => server.call('GET', `/dev/routers/${access.port}/secrets/siti`);
  await createDebtor(adminApi, ['2027-01'], { routerId: router.id, pppUsername: 'siti' });
  await adminApi('PATCH', '/settings', { automaticIsolationEnabled: true });
  await server.setTime('2027-01-20T10:00:00+07:00');
  await phone.page.clock.setSystemTime(server.getTime());
  expect(await adminApi('POST', '/isolation-runs', {})).toMatchObject({ isolatedCount: 1 });
  expect(await getSecret()).toMatchObject({ disabled: true, sessions: [] });
  await openToday(phone);

  await phone.tap(/Siti Rahayu.*Isolated.*10 days overdue/);
  await phone.tap('Record payment');
  await phone.tap('Record payment');

  await phone.expectText('The connection has been restored. Billing resumes with this month.');
  expect(await getSecret()).toMatchObject({ disabled: false });
  expect((await adminApi('GET', '/subscribers')).items).toMatchObject([{ status: 'active' }]);
});
