import { createDebtor, openToday } from '../support/billing';
import { capture } from '../support/capture';
import { logins, test } from '../support/fixtures';

const PERIODS = ['2026-12', '2027-01'];

test('Pay all by transfer', async ({ phone, openPhone, adminApi }) => {
  await createDebtor(adminApi, PERIODS);
  await openToday(phone);
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Pay all · Rp400.000');
  await phone.choose('Transfer');
  await phone.tap('Record payment');
  await phone.expectText('Payment received');
  await phone.tap('Close');
  await phone.tap(/Receipts/);
  await capture(phone, 'collection-receipts-pay-all');
  await phone.tap(/Siti Rahayu.*2 invoices/);
  await capture(phone, 'collection-receipt-pay-all');

  const administrator = await openPhone();
  await administrator.signIn(logins.admin);
  await administrator.openFromMore('Transfers');
  await capture(administrator, 'billingAdmin-transfers-pay-all');
  await administrator.tap(/^Rp400\.000/);
  await capture(administrator, 'billingAdmin-transfers-pay-all-proof');
});

test('Pay all refused in part', async ({ phone, adminApi }) => {
  const { invoices } = await createDebtor(adminApi, PERIODS);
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
  await phone.expectText('2027-01-00001');
  await phone.expectText(/Keep it with your cash/);
  await capture(phone, 'collection-receipt-partly-refused');
});
