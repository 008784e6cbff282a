import { expect, logins, test } from '../support/fixtures';

const DISABLED_MESSAGE = 'Account disabled, contact your administrator';
const TECHNICIAN = {
  username: 'agus',
  displayName: 'Agus Pratama',
  role: 'technician',
  password: logins.password,
};

test('acceptance check 1: a deactivated account cannot sign in', async ({ phone, adminApi }) => {
  const { id } = await adminApi('POST', '/users', TECHNICIAN);
  await adminApi('PATCH', `/users/${id}`, { active: false });

  await phone.submitSignIn(TECHNICIAN.username);

  await phone.expectText(DISABLED_MESSAGE);
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.expectAccessible();
});

test('deactivating an account signs its phone out', async ({ openPhone, adminApi }) => {
  await adminApi('POST', '/users', TECHNICIAN);
  const technician = await openPhone();
  await technician.signIn(TECHNICIAN.username);
  const admin = await openPhone();
  await admin.signIn(logins.admin);

  await admin.openFromMore('Staff');
  await admin.expectAccessible();
  await admin.tap(/Agus Pratama/);
  await admin.tap(/^Deactivate/);
  await admin.tap('Deactivate');

  await technician.expectText(DISABLED_MESSAGE);
});

test('a launch without a connection stays signed in', async ({ phone }) => {
  await phone.signIn(logins.admin);

  await phone.setOffline(true);
  await phone.launch();

  await phone.openTab('More');
  await phone.expectText('Dewi Lestari');
  await phone.expectAccessible();
});

test('a changed password signs in after a sign-out', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openFromMore('Change password');
  await phone.fill('Current password', logins.password);
  await phone.fill('New password', 'another-password');
  await phone.fill('Repeat new password', 'another-password');
  await phone.tap('Save');
  await phone.tap('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await phone.submitSignIn(logins.admin, 'another-password');

  await expect(phone.page.getByRole('tab', { name: 'More' })).toBeVisible();
});
