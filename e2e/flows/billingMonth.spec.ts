import { advanceClocks, pickDateOrTime } from '../support/attendance';
import { createDebtor, createSubscribers, generateInvoices, openToday } from '../support/billing';
import { expect, logins, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const DAY_SEC = 24 * 60 * 60;

async function collectCash(phone: Phone, name: RegExp, partialAmount?: string) {
  await phone.tap(name);
  await phone.tap('Record payment');
  if (partialAmount) await phone.fill('Amount', partialAmount);
  await phone.tap('Record payment');
  await phone.getButton('Share receipt').waitFor();
  await phone.tap('Close');
}

async function expectTotals(phone: Phone, totals: { collected: string; cash: string }) {
  await expect(phone.getButton(/^Collected today/)).toContainText(totals.collected);
  await expect(phone.getButton(`${totals.cash} Cash with you`)).toBeVisible();
}

test('every screen agrees after online, offline, refused and reversed payments', async ({
  phone: collector,
  openPhone,
  server,
  adminApi,
}) => {
  await createSubscribers(server, adminApi, ['Siti Rahayu', 'Bambang Wijaya', 'Dian Permata']);
  const invoices = await generateInvoices(adminApi);
  const invoiceId = invoices.find(({ subscriberName }) => subscriberName === 'Bambang Wijaya').id;
  const administrator = await openPhone();
  await administrator.signIn(logins.admin);
  await openToday(collector);

  await collectCash(collector, /Siti Rahayu/);
  const [mistakenPayment] = (await adminApi('GET', '/payments')).items;
  await collector.setOffline(true);
  await collectCash(collector, /Bambang Wijaya/);
  await collectCash(collector, /Dian Permata/, '150000');
  await expectTotals(collector, { collected: 'Rp550.000', cash: 'Rp550.000' });

  await adminApi('POST', '/payments', { invoiceId, amount: 200_000, method: 'transfer' });
  await collector.setOffline(false);
  await collector.expectText('1 payment is waiting for the office to apply it.');
  await expectTotals(collector, { collected: 'Rp550.000', cash: 'Rp550.000' });

  await adminApi('POST', `/payments/${mistakenPayment.id}/reverse`, { reason: 'Wrong house' });
  await expectTotals(collector, { collected: 'Rp350.000', cash: 'Rp350.000' });
  await expect(collector.getButton(/Siti Rahayu.*Rp200\.000/)).toBeVisible();

  await administrator.openFromMore('Unapplied payments');
  await administrator.tap(/Bambang Wijaya/);
  await administrator.tap(/^Next month’s invoice/);
  await administrator.tap('Add');
  await administrator.tap('Apply payment');
  await administrator.expectText('Settled');
  await administrator.tap('Back');
  await administrator.tap('Back');
  await expect(collector.getText(/waiting for the office/)).toHaveCount(0);
  await expectTotals(collector, { collected: 'Rp350.000', cash: 'Rp350.000' });

  await administrator.openFromMore('Cash hand-over');
  await administrator.tap('Receive hand-over from Rina Wulandari');
  await administrator.fill('Counted amount', '300000');
  await administrator.tap('Confirm hand-over');
  await expect(administrator.getButton(/Rina Wulandari.*Rp50\.000/)).toBeVisible();
  await administrator.tap('Back');
  await expectTotals(collector, { collected: 'Rp350.000', cash: 'Rp50.000' });

  await administrator.openTab('Dashboard');
  await administrator.expectText('Rp250.000');
  await administrator.openFromMore('Billing report');
  await administrator.expectText('58% paid · Rp350.000');
  await administrator.expectText('Rp550.000');
  await administrator.tap(/^1–30 days.*Rp250\.000/);
  await expect(administrator.getButton(/Siti Rahayu.*Rp200\.000/)).toBeVisible();
  await expect(administrator.getButton(/Dian Permata.*Rp50\.000/)).toBeVisible();

  await collector.setOffline(true);
  await advanceClocks(server, collector, 20 * DAY_SEC);
  await expectTotals(collector, { collected: 'Rp0', cash: 'Rp50.000' });
  expect(await adminApi('POST', '/invoices/generate', { period: '2027-02' })).toMatchObject({
    createdCount: 2,
    skippedCount: 1,
  });
});

test('a refused office payment counts in the cash of the collector who received it', async ({
  phone,
  adminApi,
}) => {
  const { collector, invoices } = await createDebtor(adminApi);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Invoices');
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Record payment');
  await phone.select('Received by a collector', /Rina Wulandari/);
  await phone.setOffline(true);
  await phone.tap('Record payment');
  await phone.expectText('Provisional receipt');
  await adminApi('POST', `/invoices/${invoices[0].id}/void`, { reason: 'Moved away' });

  await phone.setOffline(false);

  await expect
    .poll(async () => (await adminApi('GET', `/cash-balances/${collector.id}`)).cashBalance)
    .toBe(200_000);
});

test('the receipt of Pay all names the invoice that was refused', async ({ phone, adminApi }) => {
  const { invoices } = await createDebtor(adminApi, ['2026-12', '2027-01']);
  const officePayment = { invoiceId: invoices[1].id, amount: 200_000, method: 'cash' };
  await openToday(phone);
  await phone.page.route(
    '**/payments',
    route => adminApi('POST', '/payments', officePayment).then(() => route.continue()),
    { times: 1 },
  );

  await phone.tap(/Siti Rahayu/);
  await phone.tap('Pay all · Rp400.000');
  await phone.tap('Record payment');

  await phone.expectText(/^Rp200\.000 could not go on its invoice \(December 2026\)/);
  await phone.expectText('2027-01-00001');
  await phone.tap('Close');
  await expectTotals(phone, { collected: 'Rp400.000', cash: 'Rp400.000' });
});

test('an earlier transfer that is queued from the subscriber keeps its date', async ({
  phone,
  adminApi,
}) => {
  await createDebtor(adminApi);
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Record payment');
  await phone.choose('Transfer');
  await pickDateOrTime(phone, 'Transfer date', '2027-01-08');
  await phone.setOffline(true);

  await phone.tap('Record payment');
  await phone.expectText('8 Jan 2027, 12:00');
  await phone.tap('Close');
  await phone.expectText('Rp0');
  await phone.setOffline(false);

  await phone.expectText('Rp200.000 · Paid 8 Jan');
  await phone.expectText('Rp0');
});

test.describe('when it is tomorrow in the company’s time zone', () => {
  test.use({ startTime: '2027-01-12T22:30:00+07:00' });

  test('Today counts the days overdue as the server does', async ({ phone, adminApi }) => {
    await adminApi('PATCH', '/settings', { timeZone: 'Asia/Jayapura' });
    await createDebtor(adminApi);

    await openToday(phone);

    await expect(phone.getButton(/Siti Rahayu.*3 days overdue/)).toBeVisible();
  });
});
