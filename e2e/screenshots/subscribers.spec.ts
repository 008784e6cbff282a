import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';

const LONG_NAME = 'Yayasan Pendidikan Islam Nurul Hidayah Sukamaju Kidul Cibiru';

test('subscribers on a new server', async ({ phone, adminApi }) => {
  await phone.signIn(logins.admin);
  await captureLoadingAndError(phone, 'subscribers-list', /\/subscribers/, () =>
    phone.openTab('Subscribers'),
  );
  await capture(phone, 'subscribers-list-empty');
  await adminApi('POST', '/plans', { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 });
  await phone.tap('Add');
  await phone.tap('Save');
  await capture(phone, 'subscribers-form-invalid');
  await phone.fill('Name', LONG_NAME);
  await phone.select('Plan', /Home 20/);

  await phone.tap('Map or link');
  await phone.page.evaluate(() => {
    window.fakeDevice.location.setAccess({ foreground: 'denied' });
    window.fakeDevice.location.setPromptAnswers({ foreground: 'denied' });
  });
  await phone.tap('Use my location');
  await capture(phone, 'subscribers-pin-denied');
  await phone.page.evaluate(() => window.fakeDevice.location.setAccess({ foreground: 'granted' }));
  await phone.tap('Use my location');
  await capture(phone, 'subscribers-pin');
  await phone.tap('Close');
  await phone.page.evaluate(() => Object.assign(window.fakeDevice, { MapView: null }));
  await phone.tap('Map or link');
  await capture(phone, 'subscribers-pin-without-map');
  await phone.tap('Close');

  await phone.tap('Save');
  await phone.expectText('Create ticket');
  await capture(phone, 'subscribers-detail-new');

  const path = `/subscribers/${(await adminApi('GET', '/subscribers')).items[0].id}`;
  await adminApi('PATCH', path, { phone: '081234567890', customPrice: 175_000 });
  await adminApi('PATCH', path, { dueDay: 20, customPrice: null });
  await adminApi('POST', `${path}/terminate`, { reason: 'Pindah rumah' });
  await phone.launch();
  await phone.openTab('Subscribers');
  await phone.tap(/Yayasan/);
  await phone.choose('Activity');
  await capture(phone, 'subscribers-detail-activity');
  await phone.tap('See all');
  await capture(phone, 'subscribers-activity');
});

test('a terminated subscriber', async ({ phone, adminApi }) => {
  const plan = await adminApi('POST', '/plans', {
    name: 'Home 20',
    speedMbps: 20,
    monthlyPrice: 200_000,
  });
  const { id } = await adminApi('POST', '/subscribers', {
    name: LONG_NAME,
    planId: plan.id,
    address: 'Jl. Pesantren No. 14, RT 03/05, Sukamaju Kidul',
  });
  await adminApi('POST', `/subscribers/${id}/terminate`, { reason: 'Pindah rumah' });
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.expectText(LONG_NAME);
  await phone.setOffline(true);
  await capture(phone, 'subscribers-list-offline');
  await phone.setOffline(false);
  await captureLoadingAndError(phone, 'subscribers-detail', new RegExp(`/subscribers/${id}$`), () =>
    phone.tap(/Yayasan/),
  );
  await phone.tap('More actions');
  await phone.tap(/^Reactivate/);
  await capture(phone, 'subscribers-reactivate');
  await phone.confirm('Cancel');
  await phone.tap('More actions');
  await phone.tap(/^Delete subscriber/);
  await capture(phone, 'subscribers-delete');
  await phone.confirm('Cancel');
  await phone.setOffline(true);
  await capture(phone, 'subscribers-detail-offline');
  await adminApi('DELETE', `/subscribers/${id}`);
  await phone.setOffline(false);
  await phone.getButton('Go back').waitFor();
  await capture(phone, 'subscribers-detail-gone');
});

test.describe('as a collector', () => {
  test.use({ demo: true });

  test('subscriber detail', async ({ phone }) => {
    await phone.signIn(logins.collector);
    await phone.openTab('Invoices');
    await phone.tap(/Rp\d.*Unpaid|Unpaid.*Rp\d/);
    await phone.tap('More actions');
    await phone.tap('Open subscriber');
    await phone.expectText('Create ticket');
    await capture(phone, 'subscribers-detail-collector');
  });
});

test.describe('as a technician', () => {
  test.use({ demo: true });

  test('subscriber detail', async ({ phone }) => {
    await phone.signIn(logins.technician);
    await phone.openTab('Tasks');
    await phone.tap(/Assigned/);
    await phone.tap(/RT \d/);
    await phone.expectText('Create ticket');
    await capture(phone, 'subscribers-detail-technician');
  });
});

test.describe('with demo data', () => {
  test.use({ demo: true });
  test.beforeEach(async ({ phone }) => {
    await phone.signIn(logins.admin);
    await phone.openTab('Subscribers');
  });

  test('subscriber list', async ({ phone }) => {
    await capture(phone, 'subscribers-list');
    await phone.search('zzz');
    await phone.expectText('Nothing found');
    await capture(phone, 'subscribers-list-no-results');
    await phone.tap('Reset');
    await phone.tap('Filters');
    await phone.select('Area', /Sukamaju/);
    await capture(phone, 'subscribers-filters');
    await phone.tap(/^Show/);
    await phone.tap('More actions');
    await capture(phone, 'subscribers-list-menu');
    await phone.tap(/^Select several/);
    await phone.page
      .getByRole('checkbox', { name: /^Ahmad/ })
      .first()
      .click();
    await capture(phone, 'subscribers-selection');
    await phone.tap('More actions');
    await capture(phone, 'subscribers-selection-menu');
    await phone.tap('Remove collector');
    await capture(phone, 'subscribers-selection-removal');
    await phone.tap('Cancel');
    await phone.tap('Set area');
    await capture(phone, 'subscribers-selection-area');
    await phone.tap('Close');
    await phone.tap('Set collector');
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: /Collector/ })
      .first()
      .click();
    await capture(phone, 'subscribers-selection-collector');
    await phone.tap('Assign');
    await phone.expectText('1 subscriber updated');
    await capture(phone, 'subscribers-selection-saved');
  });

  test('subscriber detail', async ({ phone }) => {
    await phone.choose(/^Isolated/);
    await phone.tap(/Isolated.*owes/);
    await capture(phone, 'subscribers-detail');
    await phone.choose('Tickets');
    await capture(phone, 'subscribers-detail-tickets');
    await phone.choose('Invoices');
    for (const pageNumber of [2, 3]) {
      await scrollDown(phone);
      await capture(phone, `subscribers-detail-${pageNumber}`);
    }
    await phone.tap('More actions');
    await capture(phone, 'subscribers-detail-menu');
    await phone.tap(/^Delete subscriber/);
    await capture(phone, 'subscribers-delete-refused');
    await phone.tap('Close');
    await phone.tap('More actions');
    await phone.tap(/^Terminate/);
    await capture(phone, 'subscribers-terminate');
    await phone.tap('Cancel');
    await phone.tap('Edit');
    await capture(phone, 'subscribers-form-edit');
    for (const pageNumber of [2, 3]) {
      await scrollDown(phone);
      await capture(phone, `subscribers-form-edit-${pageNumber}`);
    }
  });
});
