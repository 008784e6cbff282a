import { capture, captureLoadingAndError } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('notifications on a new server', async ({ phone }) => {
  await phone.page.evaluate(() => window.fakeDevice.notifications.setPermissionGranted(false));
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'notifications', /\/notifications$/, () =>
    phone.tap(/^Notifications/),
  );
  await capture(phone, 'notifications-empty-denied');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  for (const role of ['admin', 'technician'] as const) {
    test(`notifications of the ${role}`, async ({ phone }) => {
      await phone.signIn(logins[role]);
      await phone.tap(/^Notifications/);
      await phone
        .getButton(/ticket #/i)
        .first()
        .waitFor();
      await capture(phone, `notifications-${role}`);
      await phone.setOffline(true);
      await capture(phone, `notifications-${role}-offline`);
    });
  }
});
