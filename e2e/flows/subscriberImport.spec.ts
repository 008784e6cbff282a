import { expect, logins, test } from '../support/fixtures';
import { buildCsvFile, pickFile, SAMPLE_FILE_PATH } from '../support/subscriberImport';

test.beforeEach(async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap('Import');
});

test('a spreadsheet is imported, and importing it again changes nothing', async ({ phone }) => {
  await pickFile(phone, 'Choose file', SAMPLE_FILE_PATH);
  await expect(phone.getButton(/Nama Pelanggan.*Name/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Continue');
  await phone.expectText('Columns left out: No, Merk Modem');
  await phone.expectAccessible();
  await phone.tap('Import 9 subscribers');

  await phone.expectText('9 subscribers imported');
  await phone.expectText('Row 13 · Tarif Bulanan (Rp)');
  await phone.expectText(/This is not an amount/);
  await phone.tap('See subscribers');
  await expect(phone.getButton(/Aan Suhendar.*Active.*SN-0101/)).toBeVisible();

  await phone.tap('More actions');
  await phone.tap(/^Import/);
  await pickFile(phone, 'Choose file', SAMPLE_FILE_PATH);
  await phone.tap('Continue');
  await phone.expectText(/Nothing to import/);
  await phone.tap('Done');
  await phone.expectText('All 9');
});

test('a changed mapping and a default plan are applied', async ({ phone, adminApi }) => {
  await adminApi('POST', '/plans', { name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000 });
  await pickFile(phone, 'Choose file', buildCsvFile('Nama,Kampung Asal\nSiti Rahayu,Cibiru\n'));

  await phone.tap(/Kampung Asal/);
  await phone.tap('Area');
  await phone.tap('Choose plan');
  await phone.tap(/Home 20/);
  await phone.tap('Continue');
  await phone.tap('Import 1 subscriber');

  await phone.expectText('1 subscriber imported');
  const { items } = await adminApi('GET', '/subscribers');
  expect(items).toMatchObject([{ name: 'Siti Rahayu', area: 'Cibiru', planName: 'Home 20' }]);
});

test('a retry after a lost response reports the first import', async ({ phone }) => {
  await pickFile(phone, 'Choose file', SAMPLE_FILE_PATH);
  await phone.tap('Continue');
  // The request reaches the server, and only its response is lost.
  await phone.page.evaluate(() => {
    const originalFetch = window.fakeDevice.fetch;
    window.fakeDevice.fetch = async (url, init) => {
      const response = await originalFetch(url, init);
      if (!url.endsWith('/import')) return response;
      window.fakeDevice.fetch = originalFetch;
      throw new TypeError('Network request failed');
    };
  });
  await phone.tap('Import 9 subscribers');
  await phone.expectText(/Cannot reach the server/);

  await phone.tap('Import 9 subscribers');

  await phone.expectText('9 subscribers imported');
});

test('the list loads further pages only on scrolling after a large import', async ({ phone }) => {
  const rows = Array.from({ length: 300 }, (_, index) => `Pelanggan ${index + 100},Home,150000`);
  let nextPageCount = 0;
  phone.page.on('request', request => {
    if (request.url().includes('cursor=')) nextPageCount += 1;
  });
  await pickFile(phone, 'Choose file', buildCsvFile(['Nama,Paket,Harga', ...rows].join('\n')));
  await phone.tap('Continue');
  await phone.tap('Import 300 subscribers');
  await phone.tap('See subscribers');

  await phone.getButton(/Pelanggan 100/).hover();
  expect(nextPageCount).toBeLessThanOrEqual(1);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 4000);
    expect(nextPageCount).toBeGreaterThan(1);
  }).toPass({ intervals: [50] });
});
