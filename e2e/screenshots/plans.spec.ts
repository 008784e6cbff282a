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

test('a retired plan with a long name', async ({ phone, adminApi }) => {
  const name = 'Paket Usaha Dedicated Simetris Prioritas Kantor Desa Cibiru';
  await adminApi('POST', '/plans', { name, speedMbps: 1000, monthlyPrice: 12_500_000 });
  await adminApi('POST', '/plans', { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 });
  await phone.signIn(logins.admin);
  await phone.openFromMore('Plans');
  await phone.tap(/Paket Usaha/);
  await phone.tap('Delete plan');
  await capture(phone, 'plans-delete');
  await phone.confirm('Cancel');
  await phone.page.getByRole('switch').first().click();

  let resumeSave = () => {};
  const resumption = new Promise<void>(resolve => (resumeSave = resolve));
  await phone.page.route(/\/plans\//, route => resumption.then(() => route.continue()));
  await phone.tap('Save');
  await capture(phone, 'plans-form-submitting', { isLoading: true });
  resumeSave();
  await phone.expectText('Retired');
  await capture(phone, 'plans-list-saved');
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
