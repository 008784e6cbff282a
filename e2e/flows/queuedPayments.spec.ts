import { pickDateOrTime } from '../support/attendance';
import { createDebtor, expectTotals, openToday } from '../support/billing';
import { expect, logins, test } from '../support/fixtures';
import { openPayAllForm, submitPartlyRefusedPayAll } from '../support/payAll';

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

test('an offline payment that was also made at the office can pay next month', async ({
  phone: collector,
  openPhone,
  adminApi,
}) => {
  const { invoices } = await createDebtor(adminApi);
  await openToday(collector);
  await collector.tap(/Siti Rahayu/);
  await collector.setOffline(true);
  await collector.tap('Record payment');
  await collector.tap('Record payment');
  await collector.expectText('Provisional receipt');
  await collector.tap('Close');
  await adminApi('POST', '/payments', {
    invoiceId: invoices[0].id,
    amount: 200_000,
    method: 'cash',
  });
  await collector.setOffline(false);
  await collector.expectText('1 payment is waiting for the office to apply it.');

  const administrator = await openPhone();
  await administrator.signIn(logins.admin);
  await administrator.openFromMore('Unapplied payments');
  await administrator.tap(/Siti Rahayu/);
  await administrator.tap(/^Next month’s invoice/);
  await administrator.tap('Add');
  await administrator.tap('Apply payment');

  await administrator.expectText('Settled');
  await expect(collector.getText(/waiting for the office/)).toHaveCount(0);
  await expectTotals(collector, { collected: 'Rp200.000', cash: 'Rp200.000' });
});

test('the receipt of Pay all says what to do with a refused part', async ({ phone, adminApi }) => {
  await submitPartlyRefusedPayAll(phone, adminApi);

  await phone.expectText(/^Rp200\.000 could not go on its invoice \(December 2026\)/);
  await phone.expectText(/Keep it with your cash, and do not enter it again/);
  await phone.expectText('2027-01-00001');
  await phone.tap('Close');
  await expectTotals(phone, { collected: 'Rp400.000', cash: 'Rp400.000' });
  await expect(phone.getText('1 change was not sent.')).toHaveCount(0);
});

test('the receipt of Pay all reopens as a whole on another phone', async ({
  phone,
  openPhone,
  adminApi,
}) => {
  await openPayAllForm(phone, adminApi);
  await phone.tap('Record payment');
  await phone.expectText('Payment received');
  const otherPhone = await openPhone();
  await openToday(otherPhone);

  await otherPhone.tap(/Receipts/);
  await otherPhone.tap(/Siti Rahayu.*Rp400\.000.*2 invoices/);

  await otherPhone.expectText('2026-12-00001');
  await otherPhone.expectText('2027-01-00001');
});

test('an open receipt of Pay all leaves out a part that is reversed', async ({
  phone,
  adminApi,
}) => {
  await openPayAllForm(phone, adminApi);
  await phone.tap('Record payment');
  await phone.expectText('Payment received');
  const [payment] = (await adminApi('GET', '/payments')).items;

  await adminApi('POST', `/payments/${payment.id}/reverse`, { reason: 'Wrong month' });

  await expect(phone.getText(payment.receiptNo)).toHaveCount(0);
  await phone.expectText('Payment received');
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
