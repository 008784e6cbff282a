import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

const LONG_NAME = 'Raden Mas Muhammad Abdurrahman Wahyu Kusumaningrat Adiwijaya';

test.use({ demo: true });

test('sign-in', async ({ phone }) => {
  await capture(phone, 'account-sign-in');
  await phone.submitSignIn(logins.admin, 'wrong-password');
  await phone.expectText('Invalid credentials');
  await capture(phone, 'account-sign-in-refused');
  await phone.tap('Change');
  await phone.fill('Server address', 'server kantor');
  await phone.tap('Connect');
  await capture(phone, 'account-server-invalid');
});

for (const role of ['admin', 'collector', 'technician'] as const) {
  test(`more as ${role}`, async ({ phone }) => {
    await phone.signIn(logins[role]);
    await phone.openTab('More');
    await capture(phone, `account-more-${role}`);
    await phone.tap('Sign out');
    await capture(phone, `account-sign-out-${role}`);
  });
}

test('settings', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openFromMore('Company');
  await capture(phone, 'account-company');
  await phone.tap('Close');
  await phone.tap('Change password');
  await capture(phone, 'account-change-password');
  await phone.tap('Close');
  await phone.tap(/^Language/);
  await capture(phone, 'account-language');
});

test('staff', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'account-staff', /\/users/, () =>
    phone.openFromMore('Staff'),
  );
  await capture(phone, 'account-staff');
  await phone.tap(/Rina Wulandari/);
  await capture(phone, 'account-staff-detail');
  await phone.tap(/^Deactivate/);
  await capture(phone, 'account-staff-deactivate');
  await phone.tap('Cancel');
  await phone.tap(/^Reset password/);
  await capture(phone, 'account-staff-reset-password');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.search('zzz');
  await phone.expectText('Nothing found');
  await capture(phone, 'account-staff-no-results');
  await phone.tap('Add');
  await phone.fill('Name', LONG_NAME);
  await phone.fill('Username', 'raden');
  await phone.fill('GPS interval (seconds)', '300');
  await scrollDown(phone);
  await capture(phone, 'account-staff-form');
  await phone.tap('Create account');
  await phone.getButton('Share').waitFor();
  await capture(phone, 'account-staff-credentials');
});

test('account refusals', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openFromMore('Change password');
  await phone.fill('New password', 'pendek');
  await phone.tap('Save');
  await capture(phone, 'account-change-password-invalid');
  await phone.tap('Close');
  await phone.confirm('Discard');
  await phone.openFromMore('Staff');
  await phone.tap('Add');
  await phone.fill('Username', 'budi santoso');
  await phone.tap('Create account');
  await capture(phone, 'account-staff-form-invalid');
});

test('staff access', async ({ phone, adminApi }) => {
  const [user] = (await adminApi('GET', '/users?search=asep')).items;
  await adminApi('PATCH', `/users/${user.id}`, { displayName: LONG_NAME });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Staff');
  await phone.choose('Collector');
  await phone.getButton(/Agus Pratama/).waitFor({ state: 'hidden' });
  await phone.getButton(/Raden Mas/).waitFor();
  await phone.setOffline(true);
  await capture(phone, 'account-staff-offline');
  await phone.setOffline(false);
  await captureLoadingAndError(phone, 'account-staff-detail', /\/users\/[^/]+$/, () =>
    phone.tap(/Raden Mas/),
  );
  await phone.tap('Edit');
  await phone.choose('Technician');
  await capture(phone, 'account-staff-role-change');
  await phone.choose('Collector');
  await phone.tap('Close');
  await phone.tap(/^Sign out of all phones/);
  await capture(phone, 'account-staff-revoke');
  await phone.confirm('Cancel');
  await phone.tap(/^Deactivate/);
  await phone.confirm('Deactivate');
  await phone.getButton(/^Reactivate/).waitFor();
  await capture(phone, 'account-staff-deactivated');
  await phone.tap(/^Reactivate/);
  await capture(phone, 'account-staff-reactivate');
});
