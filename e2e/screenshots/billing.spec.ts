import { createDebtor } from '../support/billing';
import { capture, captureLoadingAndError } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('invoices on a new server', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'billing-list', /\/invoices\?.*outstanding/, () =>
    phone.openFromMore('Invoices'),
  );
  await capture(phone, 'billing-list-empty');
});

test('a single invoice', async ({ phone, adminApi }) => {
  await createDebtor(adminApi);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Invoices');
  await captureLoadingAndError(phone, 'billing-invoice', /\/invoices\/(?!summary)[^/?]+$/, () =>
    phone.tap(/Siti Rahayu/),
  );
  await phone.tap('Back');
  await phone.tap('Remind next');
  await phone.tap('Skip');
  await capture(phone, 'billing-reminders-done');
  await phone.tap('Done');
  await phone.search('Zulkifli');
  await phone.expectText('Nothing found');
  await capture(phone, 'billing-list-no-results');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('invoices', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Invoices');
    await capture(phone, 'billing-list');
    await phone.tap('Filters');
    await capture(phone, 'billing-filters');
    await phone.tap('Done');
    await phone.tap('More actions');
    await phone.tap('Reassign many at once');
    await phone.tap('Reassign');
    await capture(phone, 'billing-reassign');
    await phone.tap('Close');
    await phone.tap('More actions');
    await phone.tap('Select invoices to reassign');
    await phone.page.getByRole('checkbox').first().click();
    await capture(phone, 'billing-selection');
    await phone.tap('Cancel');
    await phone.tap('Remind next');
    await capture(phone, 'billing-reminders');
    await phone.tap('Back');

    await phone.choose('Partial');
    await phone.tap(/Partial/);
    await phone.tap('Record payment');
    await phone.choose('Transfer');
    await capture(phone, 'billing-payment');
    await phone.tap('Record payment');
    await phone.expectText('Payment received');
    await phone.tap('More actions');
    await phone.tap('Reverse payment');
    await phone.fill('Reason', 'Salah pilih pelanggan');
    await capture(phone, 'billing-reverse');
    await phone.tap('Reverse');
    await phone.expectText(/^Reversed by/);
    await capture(phone, 'billing-receipt-reversed');
    await phone.tap('Close');
    await capture(phone, 'billing-invoice');
    await phone.tap('More actions');
    await capture(phone, 'billing-invoice-menu');
    await phone.tap('Close');
    await phone.tap('Back');

    await phone.choose('Unpaid');
    await phone.tap(/Unpaid/);
    await phone.tap('More actions');
    await phone.tap('Void invoice');
    await phone.fill('Reason', 'Sudah pindah rumah');
    await capture(phone, 'billing-void');
    await phone.tap('Void invoice');
    await phone.expectText(/^Voided by/);
    await capture(phone, 'billing-invoice-void');
  });
});
