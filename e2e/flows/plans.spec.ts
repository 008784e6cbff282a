import { expect, logins, test } from '../support/fixtures';

const HOME_20 = { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 };

test('an added plan appears in the list', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openFromMore('Plans');

  await phone.tap('Add');
  await phone.fill('Name', 'Home 20');
  await phone.fill('Speed (Mbps)', '20');
  await phone.fill('Monthly price', '200000');
  await phone.expectAccessible();
  await phone.tap('Save');

  await expect(phone.getButton(/Home 20.*Rp200\.000/)).toBeVisible();
});

test('a retired plan is marked in the list', async ({ phone, adminApi }) => {
  await adminApi('POST', '/plans', HOME_20);
  await phone.signIn(logins.admin);
  await phone.openFromMore('Plans');

  await phone.tap(/Home 20/);
  await phone.page.getByRole('switch').click();
  await phone.tap('Save');

  await expect(phone.getButton(/Home 20.*Retired/)).toBeVisible();
});
