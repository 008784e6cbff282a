import { expect, logins, test } from '../support/fixtures';

test.beforeEach(async ({ phone, adminApi }) => {
  const plan = { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 };
  const { id: planId } = await adminApi('POST', '/plans', plan);
  const { id: subscriberId } = await adminApi('POST', '/subscribers', { name: 'Siti', planId });
  for (const [type, description] of [
    ['complaint', 'No internet'],
    ['complaint', 'Slow at night'],
    ['maintenance', 'Replace the cable'],
  ]) {
    await adminApi('POST', '/tickets', { subscriberId, type, description, priority: 'normal' });
  }
  await phone.signIn(logins.admin);
  await phone.openFromMore('Ticket report');
});

test('a figure opens exactly the tickets that it counts', async ({ phone }) => {
  await expect(phone.getButton(/^Siti.*2 times/)).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Under 1 day, Maintenance: 1');

  await phone.expectText('Replace the cable');
  await expect(phone.getText('No internet')).toHaveCount(0);
});

test('the chosen month is shown and exported', async ({ phone }) => {
  await phone.tap('Previous month');
  await phone.expectText('No tickets in this month');

  const download = phone.page.waitForEvent('download');
  await phone.tap('Export to Excel');

  expect((await download).suggestedFilename()).toBe('ticket-report-2026-12.xlsx');
});
