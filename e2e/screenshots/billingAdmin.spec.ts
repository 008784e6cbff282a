import { createSubscribers, generateInvoices, OVERDUE_TIME } from '../support/billing';
import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

const LONG_NAME = 'Yayasan Pendidikan Islam Nurul Hidayah Sukamaju Cabang Timur';

test('billing administration on a new server', async ({ phone }) => {
  await phone.signIn(logins.admin);
  for (const [title, name, urlPattern] of [
    ['Cash hand-over', 'cash', /\/cash-balances/],
    ['Transfers', 'transfers', /\/payments\?/],
    ['Unapplied payments', 'unapplied', /\/unapplied-payments/],
  ] as const) {
    await captureLoadingAndError(phone, `billingAdmin-${name}`, urlPattern, () =>
      phone.openFromMore(title),
    );
    await capture(phone, `billingAdmin-${name}-empty`);
    await phone.tap('Back');
  }
  await captureLoadingAndError(phone, 'billingAdmin-report', /\/reports\/billing/, () =>
    phone.openFromMore('Billing report'),
  );
  await capture(phone, 'billingAdmin-report-empty');
  await phone.tap('Generate invoices');
  await capture(phone, 'billingAdmin-generate-empty');
});

test('a collector without cash, and nobody to isolate', async ({ phone, server, adminApi }) => {
  await createSubscribers(server, adminApi, ['Siti Rahayu']);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Cash hand-over');
  await phone.tap(/Rina Wulandari.*Rp/);
  await capture(phone, 'billingAdmin-cash-history-empty');
  await phone.tap('Cash payments');
  await capture(phone, 'billingAdmin-cash-payments-empty');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Back');
  await captureLoadingAndError(phone, 'billingAdmin-isolation', /\/isolation\/summary/, () =>
    phone.openFromMore('Automatic isolation'),
  );
  await phone.tap(/^Due for isolation/);
  await capture(phone, 'billingAdmin-isolation-review-empty');
  await phone.tap('Back');
  await phone.tap(/^Waiting to be restored/);
  await capture(phone, 'billingAdmin-isolation-restores-empty');
});

test('generating invoices', async ({ phone, server, adminApi }) => {
  await createSubscribers(server, adminApi, ['Siti Rahayu', 'Bambang Wijaya', 'Dian Permata']);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Billing report');
  await phone.tap('Generate invoices');
  await capture(phone, 'billingAdmin-generate-preview');
  await phone.setOffline(true);
  await capture(phone, 'billingAdmin-generate-offline');
  await phone.setOffline(false);
  await phone.tap('Generate 3 invoices');
  await capture(phone, 'billingAdmin-generate-confirm');
  await phone.tap('Generate');
  await phone.expectText('3 invoices created');
  await capture(phone, 'billingAdmin-generate-result');
  await phone.tap('Next month');
  await phone.tap('Previous month');
  await capture(phone, 'billingAdmin-generate-billed');
});

test('a subscriber’s isolation policy and one-off invoice', async ({ phone, server, adminApi }) => {
  await createSubscribers(server, adminApi, [LONG_NAME]);
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap(/Yayasan/);
  await phone.tap(/^Automatic isolation/);
  await phone.page.getByRole('switch').click();
  await capture(phone, 'billingAdmin-policy-sheet');
  await phone.tap('Save');
  await phone.expectText(/^Exempt/);
  await capture(phone, 'billingAdmin-policy-card');
  await phone.tap('Add invoice');
  await phone.tap('Create invoice');
  await capture(phone, 'billingAdmin-invoice-form-invalid');
  await phone.fill('Amount', '350000');
  await capture(phone, 'billingAdmin-invoice-form');
  await phone.tap('Create invoice');
  await phone.getButton('Record payment').waitFor();
  await capture(phone, 'billingAdmin-invoice-created');
});

test('a held run and a router that is down', async ({ openPhone, server, adminApi }) => {
  const names = [LONG_NAME, ...Array.from({ length: 21 }, (_, index) => `Warung ${index + 1}`)];
  const { subscribers, routerPort } = await createSubscribers(server, adminApi, names);
  const invoices = await generateInvoices(adminApi);
  await server.setTime(OVERDUE_TIME);
  await adminApi('POST', `/subscribers/${subscribers[0].id}/isolate`, { reason: 'unpaid' });
  await server.call('PUT', `/dev/routers/${routerPort}/mode`, { mode: 'down' });
  const invoice = invoices.find((item: any) => item.subscriberName === LONG_NAME);
  await adminApi('POST', '/payments', { invoiceId: invoice.id, amount: 200_000, method: 'cash' });
  await adminApi('PATCH', '/settings', { automaticIsolationEnabled: true });
  for (let index = 0; index < 3; index++) {
    await adminApi('POST', '/isolation-runs', { confirmedCount: 21 });
  }
  await adminApi('POST', '/isolation-runs');
  const phone = await openPhone();
  await phone.signIn(logins.admin);
  await phone.openFromMore('Automatic isolation');
  await capture(phone, 'billingAdmin-isolation-held');
  await phone.tap(/^Waiting to be restored/);
  await capture(phone, 'billingAdmin-isolation-restores');
  await phone.tap('Back');
  await phone.tap('See all');
  await capture(phone, 'billingAdmin-isolation-runs');
  await phone.tap('Back');
  await phone.tap('Review and confirm');
  await phone.tap('Isolate 21 subscribers');
  await capture(phone, 'billingAdmin-isolation-run-confirm');
  await phone.tap('Isolate');
  await phone.expectText(/^Nobody was isolated/);
  await capture(phone, 'billingAdmin-isolation-run-failed');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('cash', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Cash hand-over');
    await capture(phone, 'billingAdmin-cash-balances');
    await phone.tap(/Rina Wulandari.*Rp/);
    await capture(phone, 'billingAdmin-cash-history');
    await phone.tap('Receive hand-over');
    await capture(phone, 'billingAdmin-cash-remittance');
    await phone.fill('Counted amount', '50000');
    await capture(phone, 'billingAdmin-cash-shortfall');
    await phone.fill('Counted amount', '25000000');
    await phone.tap('Confirm hand-over');
    await phone.expectText(/more than the recorded balance/);
    await capture(phone, 'billingAdmin-cash-surplus');
    await phone.page.getByRole('switch').click();
    await phone.tap('Confirm hand-over');
    await phone.tap('Pay back the extra');
    await capture(phone, 'billingAdmin-cash-reimbursement');
    await phone.tap('Close');
    await phone.tap('Reverse Rp25.000.000');
    await phone.fill('Reason', 'Salah ketik jumlah');
    await capture(phone, 'billingAdmin-cash-reverse');
    await phone.confirm('Yes, reverse');
    await phone.expectText(/· Salah ketik jumlah/);
    await capture(phone, 'billingAdmin-cash-reversed');
  });

  test('a collector’s cash', async ({ phone }) => {
    await phone.signIn(logins.collector);
    await phone.openFromMore('Cash hand-over');
    await capture(phone, 'billingAdmin-cash-own');
    await phone.tap('Cash payments');
    await capture(phone, 'billingAdmin-cash-payments');
  });

  test('unapplied payments and transfers', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Transfers');
    await capture(phone, 'billingAdmin-transfers-day');
    await phone.choose(/^To check/);
    await capture(phone, 'billingAdmin-transfers-unverified');
    await phone.tap(/^Rp/);
    await capture(phone, 'billingAdmin-transfers-proof');
    await phone.tap('Close');
    await phone.tap('Back');

    await phone.openFromMore('Unapplied payments');
    await capture(phone, 'billingAdmin-unapplied-list');
    await phone.tap(/to settle/);
    await capture(phone, 'billingAdmin-unapplied-detail');
    await phone.tap('Find another invoice');
    await capture(phone, 'billingAdmin-unapplied-picker');
    await phone.page.getByRole('dialog').getByRole('button', { name: /Rp/ }).first().click();
    await phone.fill('Amount', '50000');
    await capture(phone, 'billingAdmin-unapplied-apply');
    await phone.tap('Apply payment');
    await phone.expectText('Where it went');
    await phone.tap('Record a refund');
    await phone.choose('Collector');
    await phone.fill('Reason', 'Bayar dua kali');
    await capture(phone, 'billingAdmin-unapplied-refund');
    await phone.tap('Record refund');
    await phone.expectText('Settled');
    await capture(phone, 'billingAdmin-unapplied-settled');
  });

  test('report and reminder', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Billing report');
    for (const number of [1, 2, 3, 4]) {
      await capture(phone, `billingAdmin-report-${number}`);
      await scrollDown(phone);
    }
    await phone.tap('Back');
    await phone.openFromMore('Reminder message');
    await capture(phone, 'billingAdmin-reminder');
    await phone.fill('Message', 'Halo {nama}, tagihan Anda ');
    await phone.tap('Amount owed');
    await phone.tap('Save');
    await scrollDown(phone);
    await capture(phone, 'billingAdmin-reminder-invalid');
  });

  test('turning automatic isolation on', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Automatic isolation');
    await capture(phone, 'billingAdmin-isolation-off');
    await phone.tap(/^Skipped/);
    await capture(phone, 'billingAdmin-isolation-skipped');
    await phone.tap('Back');
    await phone.tap('Review and turn on');
    await capture(phone, 'billingAdmin-isolation-review');
    await phone.tap('Turn on automatic isolation');
    await capture(phone, 'billingAdmin-isolation-enable');
  });
});
