import {
  createDebtor,
  createSubscribers,
  generateInvoices,
  OVERDUE_TIME,
} from '../support/billing';
import { expect, logins, test } from '../support/fixtures';

const NAMES = ['Siti Rahayu', 'Bambang Wijaya'];

test('generating a month twice bills only the subscriber who was added since', async ({
  phone,
  server,
  adminApi,
}) => {
  const { subscribers } = await createSubscribers(server, adminApi, NAMES);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Billing report');
  await phone.tap('Generate invoices');
  await phone.expectText('Rp400.000');
  await phone.expectAccessible();
  await phone.tap('Generate 2 invoices');
  await phone.tap('Generate');
  await phone.expectText('2 invoices created');

  await adminApi('POST', '/subscribers', { name: 'Dian Permata', planId: subscribers[0].planId });
  await phone.tap('Next month');
  await phone.expectText('Rp600.000');
  await phone.tap('Previous month');
  await phone.tap('Generate 1 invoice');
  await phone.tap('Generate');

  await phone.expectText(/2 subscribers already had their invoice/);
  expect((await adminApi('GET', '/invoices')).items).toHaveLength(3);
  await phone.tap('View invoices');
  await expect(phone.getButton(/Dian Permata/)).toBeVisible();
});

test('a shortfall carries forward, and the collector sees it', async ({
  phone,
  openPhone,
  server,
  adminApi,
}) => {
  await createSubscribers(server, adminApi, NAMES);
  const [invoice] = await generateInvoices(adminApi);
  const collectorApi = await server.signIn(logins.collector);
  await collectorApi('POST', '/payments', {
    invoiceId: invoice.id,
    amount: 200_000,
    method: 'cash',
  });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Cash hand-over');

  await phone.tap('Receive hand-over from Rina Wulandari');
  await phone.fill('Counted amount', '180000');
  await phone.expectText(/Rp20\.000 short/);
  await phone.expectAccessible();
  await phone.tap('Confirm hand-over');

  await expect(phone.getButton(/Rina Wulandari.*Rp20\.000/)).toBeVisible();
  const collectorPhone = await openPhone();
  await collectorPhone.signIn(logins.collector);
  await collectorPhone.openFromMore('Cash hand-over');
  await collectorPhone.expectText('Rp20.000 carried forward');
  await expect(collectorPhone.getButton(/Receive hand-over|Reverse/)).toHaveCount(0);
});

test('an unapplied payment is applied to an invoice, and its rest refunded', async ({
  phone,
  server,
  adminApi,
}) => {
  const { collector } = await createSubscribers(server, adminApi, ['Siti Rahayu']);
  const [invoice] = await generateInvoices(adminApi);
  const collectorApi = await server.signIn(logins.collector);
  await collectorApi('POST', '/unapplied-payments', {
    invoiceId: invoice.id,
    amount: 250_000,
    method: 'cash',
  });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Unapplied payments');
  await phone.tap(/Siti Rahayu/);

  await phone.tap(/^January 2027/);
  await phone.tap('Apply payment');
  await phone.expectText('Rp50.000 to settle');
  await phone.expectAccessible();
  await phone.tap('Record a refund');
  await phone.choose('Collector');
  await phone.fill('Reason', 'Paid too much');
  await phone.tap('Record refund');

  await phone.expectText('Settled');
  expect((await adminApi('GET', `/invoices/${invoice.id}`)).status).toBe('paid');
  expect((await adminApi('GET', `/cash-balances/${collector.id}`)).cashBalance).toBe(200_000);
});

test('a ticked transfer is no longer left to check', async ({ phone, server, adminApi }) => {
  await createSubscribers(server, adminApi, NAMES);
  const collectorApi = await server.signIn(logins.collector);
  for (const { id } of await generateInvoices(adminApi)) {
    await collectorApi('POST', '/payments', { invoiceId: id, amount: 200_000, method: 'transfer' });
  }
  await phone.signIn(logins.admin);
  await phone.openFromMore('Transfers');

  await phone.page.getByRole('checkbox', { name: /Siti Rahayu/ }).click();

  await phone.expectText('Rp200.000 checked');
  await phone.expectAccessible();
  await phone.choose('To check (1)');
  await expect(phone.page.getByRole('checkbox')).toHaveAccessibleName(/Bambang Wijaya/);
});

test('a transfer for two invoices is one row, which one tap checks', async ({
  phone,
  adminApi,
}) => {
  const { invoices } = await createDebtor(adminApi, ['2026-12', '2027-01']);
  for (const { id } of invoices) {
    await adminApi('POST', '/payments', { invoiceId: id, amount: 200_000, method: 'transfer' });
  }
  await phone.signIn(logins.admin);
  await phone.openFromMore('Transfers');

  await phone.expectText('To check (1)');
  await phone.page.getByRole('checkbox', { name: /Rp400\.000 from Siti Rahayu/ }).click();

  await phone.expectText('Rp400.000 checked');
  await expect(phone.page.getByRole('checkbox')).toBeChecked();
});

test('automatic isolation is turned on after the review, and spares an exempt subscriber', async ({
  openPhone,
  server,
  adminApi,
}) => {
  const { subscribers } = await createSubscribers(server, adminApi, NAMES);
  await generateInvoices(adminApi);
  const policyPath = `/subscribers/${subscribers[1].id}/isolation-policy`;
  await adminApi('PATCH', policyPath, { isolationExempt: true });
  await server.setTime(OVERDUE_TIME);
  const phone = await openPhone();
  await phone.signIn(logins.admin);
  await phone.openFromMore('Automatic isolation');

  await phone.page.getByRole('switch').click();
  await expect(phone.getButton(/Siti Rahayu.*Rp200\.000/)).toBeVisible();
  expect((await adminApi('GET', '/settings')).automaticIsolationEnabled).toBe(false);
  await phone.tap('Turn on automatic isolation');
  await phone.tap('Turn on');
  await phone.tap('Run now');
  await phone.tap('Isolate');

  await phone.expectText('1 of 1 isolated');
  await phone.expectAccessible();
  const { items } = await adminApi('GET', '/subscribers?status=isolated');
  expect(items).toMatchObject([{ name: 'Siti Rahayu' }]);
});

test('a held run isolates once it is confirmed', async ({ openPhone, server, adminApi }) => {
  const names = Array.from({ length: 21 }, (_, index) => `Subscriber ${index}`);
  await createSubscribers(server, adminApi, names);
  await generateInvoices(adminApi);
  await server.setTime(OVERDUE_TIME);
  await adminApi('PATCH', '/settings', { automaticIsolationEnabled: true });
  await adminApi('POST', '/isolation-runs');
  const phone = await openPhone();
  await phone.signIn(logins.admin);
  await phone.openFromMore('Automatic isolation');
  await phone.expectText('On hold, 21 due');

  await phone.tap('Review and confirm');
  await phone.tap('Isolate 21 subscribers');
  await phone.tap('Isolate');

  await phone.expectText('21 subscribers were isolated.');
});

test('the report’s unpaid total opens its invoices', async ({ phone, server, adminApi }) => {
  await createSubscribers(server, adminApi, NAMES);
  const [paidInvoice, unpaidInvoice] = await generateInvoices(adminApi);
  const payment = { invoiceId: paidInvoice.id, amount: 200_000, method: 'cash' };
  await adminApi('POST', '/payments', payment);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Billing report');
  await phone.expectText('50% paid · Rp200.000');
  await phone.expectAccessible();

  await phone.tap(/^Still unpaid/);

  await phone.expectText(unpaidInvoice.subscriberName);
  await expect(phone.getText(paidInvoice.subscriberName)).toHaveCount(0);
});
