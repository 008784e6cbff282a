import { createDebtor, getOpenedUrls, openToday } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { openPayAllForm } from '../support/payAll';
import type { Phone } from '../support/phone';

async function payInFull(phone: Phone) {
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Record payment');
  await phone.tap('Record payment');
}

async function expectCashBalance(phone: Phone, amount: string) {
  await expect(phone.getButton(`${amount} Cash with you`)).toBeVisible();
}

test('an offline payment whose response is lost counts once', async ({ phone, adminApi }) => {
  await createDebtor(adminApi);
  await openToday(phone);
  await phone.expectAccessible();
  await phone.setOffline(true);
  await payInFull(phone);
  await phone.expectText('Provisional receipt');
  await phone.launch();
  await expectCashBalance(phone, 'Rp200.000');

  await phone.page.route('**/payments', async route => {
    await route.fetch();
    await route.abort();
  });
  await phone.setOffline(false);
  await expect.poll(async () => (await adminApi('GET', '/payments')).items).toHaveLength(1);
  await expectCashBalance(phone, 'Rp200.000');
  const listResponse = phone.page.waitForResponse(/\/payments\?/);
  await phone.tap(/^Collected today/);
  await listResponse;
  await expect(phone.getButton(/Siti Rahayu/)).toHaveCount(1);
  await phone.tap(/Siti Rahayu.*Pending/);
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.page.clock.fastForward('01:00');

  await phone.expectText('2027-01-00001');
  await phone.tap('Close');
  await phone.tap('Back');
  await expectCashBalance(phone, 'Rp200.000');
  expect((await adminApi('GET', '/payments')).items).toHaveLength(1);
});

test('a refused offline payment becomes an unapplied payment', async ({ phone, adminApi }) => {
  const { invoices } = await createDebtor(adminApi);
  await openToday(phone);
  await phone.setOffline(true);
  await payInFull(phone);
  await phone.expectText('Provisional receipt');
  await adminApi('POST', '/payments', {
    invoiceId: invoices[0].id,
    amount: 200_000,
    method: 'cash',
  });

  await phone.setOffline(false);

  await phone.expectText(/^Rp200\.000 could not go on its invoice/);
  await expect
    .poll(async () => (await adminApi('GET', '/unapplied-payments')).items)
    .toMatchObject([{ amount: 200_000, collectedByName: 'Rina Wulandari' }]);
  await phone.tap('Close');
  await phone.expectText('1 payment is waiting for the office to apply it.');
  await expectCashBalance(phone, 'Rp200.000');
});

test('an invoice that was paid offline opens offline after a restart', async ({
  phone,
  adminApi,
}) => {
  await createDebtor(adminApi);
  await openToday(phone);
  await phone.setOffline(true);
  await payInFull(phone);
  await phone.expectText('Provisional receipt');

  await phone.launch();
  await phone.openTab('Invoices');
  await phone.choose('Paid');
  await phone.tap(/Siti Rahayu.*Paid.*Pending/);

  await expect(phone.getButton(/^Provisional receipt.*Rp200\.000/)).toBeVisible();
  await expect(phone.getButton('Record payment')).toHaveCount(0);
});

test('Pay all with a month ahead records each invoice and shares one receipt', async ({
  phone,
  adminApi,
}) => {
  await openPayAllForm(phone, adminApi);
  await phone.tap('Pay ahead');
  await phone.tap('Add invoice');
  await expect(phone.getInput('Amount')).toHaveValue('600.000');
  await phone.tap('Record payment');
  await phone.expectText('Payment received');
  await phone.tap('WhatsApp');

  await expect
    .poll(() => getOpenedUrls(phone))
    .toEqual([expect.stringMatching(/Rp600\.000.*2026-12-00001.*2027-01-00001.*2027-02-00001/s)]);
  expect((await adminApi('GET', '/invoices?status=paid')).items).toHaveLength(3);
});

test('an offline transfer is sent with its proof', async ({ phone, adminApi }) => {
  await createDebtor(adminApi);
  await openToday(phone);
  await phone.setOffline(true);
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Record payment');
  await phone.choose('Transfer');
  await phone.tap('Take photo');
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.tap('Record payment');
  await phone.expectText('Provisional receipt');

  await phone.setOffline(false);

  await phone.expectText('2027-01-00001');
  expect((await adminApi('GET', '/payments')).items).toMatchObject([
    { method: 'transfer', proofUrl: expect.stringContaining('/uploads/') },
  ]);
  await phone.tap('Close');
  await expectCashBalance(phone, 'Rp0');
});

test('a promise made offline removes the visit, and reaches the server', async ({
  phone,
  adminApi,
}) => {
  const { subscriber } = await createDebtor(adminApi);
  await openToday(phone);
  await phone.setOffline(true);

  await phone.tap(/Siti Rahayu/);
  await phone.tap('No payment');
  await phone.choose('Promised to pay');
  await phone.choose('In 3 days');
  await phone.tap('Save');
  await phone.expectText('Nobody left to visit');
  await phone.setOffline(false);

  await expect
    .poll(async () => (await adminApi('GET', `/visits?subscriberId=${subscriber.id}`)).items)
    .toMatchObject([{ promisedDate: '2027-01-15' }]);
});
