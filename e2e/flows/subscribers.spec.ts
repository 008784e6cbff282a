import { expect, logins, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import type { ApiCall } from '../support/server';
import { pickFile } from '../support/subscriberImport';

const HOME_20 = { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 };
const LONG_PRESS_MS = 1000;
const MAX_MOUNTED_ROW_COUNT = 40;

async function createSubscribers(adminApi: ApiCall) {
  const { id: planId } = await adminApi('POST', '/plans', HOME_20);
  const create = (fields: object) => adminApi('POST', '/subscribers', { planId, ...fields });
  const siti = await create({ name: 'Siti Rahayu', phone: '081234567890', area: 'Cibiru' });
  await create({ name: 'Bambang Wijaya', area: 'Sukamaju' });
  await create({ name: 'Dian Permata', area: 'Sukamaju' });
  return siti;
}

async function openSubscribers(phone: Phone) {
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
}

function getRows(phone: Phone) {
  return phone.getButton(/(Active|Isolated|Terminated) \d{6} ·/);
}

test('acceptance check 2: the first subscriber appears as active', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openFromMore('Plans');
  await phone.tap('Add');
  await phone.fill('Name', 'Home 20');
  await phone.fill('Speed (Mbps)', '20');
  await phone.fill('Monthly price', '200000');
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.openTab('Subscribers');
  await phone.expectText('No subscribers yet');
  await phone.tap('Add');
  await phone.fill('Name', 'Siti Rahayu');
  await phone.select('Plan', /Home 20/);
  await phone.expectAccessible();
  await phone.tap('Save');
  await phone.expectText('Create ticket');
  await phone.expectAccessible();
  await phone.tap('Back');

  await expect(phone.getButton(/Siti Rahayu.*Active.*000001/)).toBeVisible();
  await phone.expectAccessible();
});

test('search and filters narrow the list and its counts', async ({ phone, adminApi }) => {
  await createSubscribers(adminApi);
  await openSubscribers(phone);

  await phone.search('0812-3456');
  await expect(getRows(phone)).toHaveText([/Siti Rahayu/]);
  await phone.tap('Clear search');
  await phone.tap('Filters');
  await phone.select('Area', /Sukamaju/);
  await phone.tap('Show 2 subscribers');
  await expect(getRows(phone)).toHaveCount(2);
  await phone.choose('Isolated 0');
  await phone.expectText('Nothing found');
  await phone.tap('Reset');

  await expect(getRows(phone)).toHaveCount(3);
});

test("an edit keeps another administrator's change", async ({ phone, adminApi }) => {
  const { id } = await createSubscribers(adminApi);
  await openSubscribers(phone);
  await phone.tap(/Siti Rahayu/);
  await phone.tap('Edit');
  await phone.fill('Address', 'Jl. Melati No. 12');
  await phone.tap('Map or link');
  await phone.fill('Coordinates or maps link', 'https://maps.google.com/?q=-6.9312,107.7178');
  await phone.tap('Save pin');
  await adminApi('PATCH', `/subscribers/${id}`, { area: 'Babakan' });

  await phone.tap('Save');

  await phone.choose('Activity');
  await phone.expectText('Address: Jl. Melati No. 12');
  const subscriber = await adminApi('GET', `/subscribers/${id}`);
  expect(subscriber).toMatchObject({ area: 'Babakan', lat: -6.9312, lng: 107.7178 });
});

test('the selected subscribers get one area', async ({ phone, adminApi }) => {
  await createSubscribers(adminApi);
  await openSubscribers(phone);
  await phone.tap('More actions');
  await phone.tap(/^Select several/);
  await phone.tap('Select all');
  await phone.expectText('3 selected');
  await phone.page.getByRole('checkbox', { name: /Dian Permata/ }).click();

  await phone.tap('Set area');
  await phone.choose('Cibiru');
  await phone.tap('Save');

  await expect(getRows(phone).filter({ hasText: 'Cibiru' })).toHaveCount(2);
  await expect(phone.getButton(/Dian Permata.*Sukamaju/)).toBeVisible();
});

test('the area of a selected subscriber is removed', async ({ phone, adminApi }) => {
  const { id } = await createSubscribers(adminApi);
  await openSubscribers(phone);
  await phone.getButton(/Siti Rahayu/).click({ delay: LONG_PRESS_MS });

  await phone.tap('More actions');
  await phone.tap('Remove area');
  await phone.tap('Remove');

  await phone.expectText('1 subscriber updated');
  expect(await adminApi('GET', `/subscribers/${id}`)).toMatchObject({ area: '' });
});

test('a subscriber is terminated, reactivated and deleted', async ({ phone, adminApi }) => {
  await createSubscribers(adminApi);
  await openSubscribers(phone);
  await phone.tap(/Siti Rahayu/);

  await phone.tap('More actions');
  await phone.tap(/^Terminate/);
  await phone.fill('Reason', 'Moved house');
  await phone.tap('Terminate');
  await phone.choose('Activity');
  await phone.expectText('“Moved house”');
  await phone.tap('More actions');
  await phone.tap(/^Reactivate/);
  await phone.tap('Reactivate');
  await phone.expectText('Subscription reactivated');
  await phone.tap('Edit');
  await phone.tap('Delete subscriber');
  await phone.tap('Delete');

  await phone.expectText('All 2');
});

test('a subscriber who owes cannot be deleted', async ({ phone, adminApi }) => {
  await createSubscribers(adminApi);
  await adminApi('POST', '/invoices/generate', { period: '2027-01' });
  await openSubscribers(phone);
  await phone.tap(/Siti Rahayu.*owes Rp200\.000/);

  await phone.tap('More actions');
  await phone.tap(/^Delete subscriber/);

  await phone.expectText('Siti Rahayu cannot be deleted');
  await expect(phone.getButton('Delete')).toHaveCount(0);
});

test('an export holds the filtered list, and importing it changes nothing', async ({
  phone,
  adminApi,
}) => {
  await createSubscribers(adminApi);
  await openSubscribers(phone);
  await phone.search('Siti');
  await phone.expectText('All 1');
  const download = phone.page.waitForEvent('download');
  await phone.tap('More actions');
  await phone.tap(/^Export to Excel/);
  const exportPath = await (await download).path();

  await phone.tap('More actions');
  await phone.tap(/^Import/);
  await pickFile(phone, 'Choose file', exportPath);

  await phone.expectText('1 row');
  await phone.tap('Continue');
  await phone.expectText(/Nothing to import/);
});

test.describe('with demo data', () => {
  test.use({ demo: true });

  test('scrolling to the last row keeps only the visible ones mounted', async ({ phone }) => {
    test.slow();
    await openSubscribers(phone);
    await getRows(phone).first().hover();
    let isLastPageLoaded = false;
    phone.page.on('response', async response => {
      if (!/\/subscribers\?cursor=/.test(response.url())) return;
      if ((await response.json()).nextCursor === null) isLastPageLoaded = true;
    });

    const rowCounts: number[] = [];
    await expect(async () => {
      await phone.page.mouse.wheel(0, 4000);
      rowCounts.push(await phone.page.getByText(/^\d{6} · /).count());
      expect(isLastPageLoaded).toBe(true);
    }).toPass({ intervals: [50] });

    expect(Math.max(...rowCounts)).toBeGreaterThan(0);
    expect(Math.max(...rowCounts)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});
