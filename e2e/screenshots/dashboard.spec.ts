import { createDebtor } from '../support/billing';
import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('dashboard on a new server', async ({ phone, adminApi }) => {
  await adminApi('PATCH', '/settings', { companyName: 'Sukamaju Net' });
  await captureLoadingAndError(phone, 'dashboard', /\/dashboard/, () => phone.signIn(logins.admin));
  await capture(phone, 'dashboard-setup');
});

test('dashboard without alerts', async ({ phone, adminApi }) => {
  await adminApi('PATCH', '/settings', { companyName: 'Sukamaju Net' });
  await createDebtor(adminApi);
  await phone.signIn(logins.admin);
  await capture(phone, 'dashboard-no-alerts');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('dashboard', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await capture(phone, 'dashboard');
    await phone.setOffline(true);
    await capture(phone, 'dashboard-offline');
    await phone.setOffline(false);
    await scrollDown(phone);
    await capture(phone, 'dashboard-alerts');
  });
});
