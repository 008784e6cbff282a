import { capture, captureLoadingAndError } from '../support/capture';
import { logins, test } from '../support/fixtures';

test('plans on a new server', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'plans-list', /\/plans/, () => phone.openFromMore('Plans'));
  await capture(phone, 'plans-list-empty');
  await phone.tap('Add');
  await phone.fill('Monthly price', '200000');
  await phone.tap('Save');
  await capture(phone, 'plans-form-invalid');
  await phone.tap('Close');
  await capture(phone, 'plans-form-discard');
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('plans', async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openFromMore('Plans');
    await capture(phone, 'plans-list');
    await phone.setOffline(true);
    await capture(phone, 'plans-list-offline');
    await phone.setOffline(false);
    await phone.tap(/Home 20/);
    await capture(phone, 'plans-form-edit');
  });
});
