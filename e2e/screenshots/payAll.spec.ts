import { capture } from '../support/capture';
import { logins, test } from '../support/fixtures';
import { openPayAllForm, submitPartlyRefusedPayAll } from '../support/payAll';

test('Pay all by transfer', async ({ phone, openPhone, adminApi }) => {
  await openPayAllForm(phone, adminApi);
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
  await submitPartlyRefusedPayAll(phone, adminApi);
  await phone.expectText('2027-01-00001');
  await phone.expectText(/Keep it with your cash/);
  await capture(phone, 'collection-receipt-partly-refused');
});
