import { createDebtor, openToday } from '../support/billing';
import { capture, captureLoadingAndError } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('a refused offline payment', async ({ phone, adminApi }) => {
  const name = 'Yayasan Pendidikan Islam Nurul Hidayah Cibiru Wetan Bandung';
  const { invoices } = await createDebtor(adminApi, ['2027-01'], { name });
  await captureLoadingAndError(phone, 'collection-today', /collection\/accounts/, () =>
    phone.signIn(logins.collector),
  );
  await phone.tap(/^Collected today/);
  await capture(phone, 'collection-receipts-empty');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap(/Yayasan/);
  await phone.tap('Record payment');
  await phone.fill('Amount', '250000');
  await phone.choose('Transfer');
  await phone.tap('Record payment');
  await capture(phone, 'collection-payment-invalid');
  await phone.fill('Amount', '150000');
  await phone.tap('Take photo');
  await phone.getButton('Remove photo').waitFor();
  await capture(phone, 'collection-payment-transfer');
  await phone.tap('Record payment');
  await phone.expectText('Provisional receipt');
  await capture(phone, 'collection-receipt-provisional');
  await phone.tap('Close');
  await capture(phone, 'collection-today-offline');
  await phone.openTab('Invoices');
  await phone.tap(/Yayasan/);
  await capture(phone, 'collection-invoice-offline');
  await phone.tap(/^Provisional receipt/);
  await adminApi('POST', '/payments', {
    invoiceId: invoices[0].id,
    amount: 200_000,
    method: 'cash',
  });
  await phone.setOffline(false);
  await phone.expectText('With the office');
  await capture(phone, 'collection-receipt-unapplied');
  await phone.tap('Close');
  await phone.tap('Back');
  await capture(phone, 'collection-invoices-settled');
  await phone.openTab('Today');
  await capture(phone, 'collection-today-empty');
});

test('a payment that is being sent', async ({ phone, adminApi }) => {
  await createDebtor(adminApi);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Invoices');
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Record payment');
  await phone.getInput('Amount').waitFor();
  // The handler never resolves the route, so the request stays pending.
  await phone.page.route(/\/payments$/, () => {});
  await phone.tap('Record payment');
  await capture(phone, 'collection-payment-submitting', { isLoading: true });
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('a round', async ({ phone }) => {
    await phone.page.evaluate(() =>
      window.fakeDevice.location.setAccess({ foreground: 'granted', background: 'granted' }),
    );
    await openToday(phone);
    await capture(phone, 'collection-today');
    await phone.tap('Nearest first');
    await phone.tap(/\d invoices/);
    await capture(phone, 'collection-account');
    await phone.tap(/^Pay all/);
    await capture(phone, 'collection-payment-all');
    await phone.tap('Pay ahead');
    await capture(phone, 'collection-pay-ahead');
    await phone.tap('Cancel');
    await phone.tap('Record payment');
    await phone.expectText('Payment received');
    await capture(phone, 'collection-receipt-several');
    await phone.tap('Share receipt');
    await capture(phone, 'collection-receipt-share');
    await phone.tap('Share as text');
    await phone.tap('Close');
    await phone.tap(/days? overdue/);
    await phone.tap('No payment');
    await phone.choose('Promised to pay');
    await capture(phone, 'collection-visit');
    await phone.tap('Save');
    await phone.tap(/^Collected today/);
    await capture(phone, 'collection-receipts');
    await phone.tap(/Cash ·/);
    await capture(phone, 'collection-receipt');
    await phone.tap('Close');
    await phone.tap('Back');
    await phone.openTab('Invoices');
    await capture(phone, 'collection-invoices');
    await phone.choose('Partial');
    await phone.tap(/Partial/);
    await capture(phone, 'collection-invoice');
  });
});
