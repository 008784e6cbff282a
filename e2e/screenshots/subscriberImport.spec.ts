import { capture, captureLoadingAndError, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';
import { buildCsvFile, pickFile, SAMPLE_FILE_PATH } from '../support/subscriberImport';

const CSV_WITHOUT_PLANS = `Nama,Jatuh Tempo
Aan Suhendar,10
Neneng Hasanah,10
Dudung Abdurahman,10
Warung Bu Entin,habis panen
Asep Komarudin,5
Euis Kartika,45
Ujang Solihin,20
Imas Masitoh,tanya kantor`;

test('subscriber import', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap('Import');
  await capture(phone, 'subscriberImport-file');
  await pickFile(phone, 'Choose file', buildCsvFile('Nama,Paket\n'));
  await phone.expectText('Could not read this file');
  await capture(phone, 'subscriberImport-file-refused');
  await pickFile(phone, 'Choose another file', buildCsvFile(CSV_WITHOUT_PLANS));
  await phone.expectText('8 rows');
  await capture(phone, 'subscriberImport-columns-without-plan');
  await phone.tap('Continue');
  await phone.tap(/^See all/);
  await capture(phone, 'subscriberImport-rejected-rows');
  await phone.tap('Close');
  await phone.tap('Back');

  await pickFile(phone, 'Change', SAMPLE_FILE_PATH);
  await phone.expectText('10 rows');
  await capture(phone, 'subscriberImport-columns');
  await phone.tap(/Merk Modem/);
  await capture(phone, 'subscriberImport-field-picker');
  await phone.tap('Close');
  await phone.tap('Continue');
  await capture(phone, 'subscriberImport-preview');
  await scrollDown(phone);
  await capture(phone, 'subscriberImport-preview-2');

  let resumeImport = () => {};
  const resumption = new Promise<void>(resolve => (resumeImport = resolve));
  await phone.page.route(/\/import$/, route => resumption.then(() => route.continue()));
  await phone.tap('Import 9 subscribers');
  await capture(phone, 'subscriberImport-progress', { isLoading: true });
  resumeImport();
  await phone.expectText('9 subscribers imported');
  await capture(phone, 'subscriberImport-result');
});

test('an import that saves nothing', async ({ phone, adminApi }) => {
  const plan = await adminApi('POST', '/plans', {
    name: 'Home 20',
    speedMbps: 20,
    monthlyPrice: 200_000,
  });
  await adminApi('POST', '/subscribers', {
    name: 'Siti Rahayu',
    number: 'SN-0101',
    planId: plan.id,
  });
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap('More actions');
  await phone.tap(/^Import/);
  const file = buildCsvFile('Kode Pelanggan,Nama,Paket\nSN-0101,Siti Rahayu,Home 20');
  await captureLoadingAndError(phone, 'subscriberImport-upload', /\/import/, () =>
    pickFile(phone, 'Choose file', file),
  );
  await phone.tap('Continue');
  await capture(phone, 'subscriberImport-up-to-date');
  await phone.tap('Back');
  await pickFile(phone, 'Change', buildCsvFile('Nama\nAsep Komarudin\nNeneng Hasanah'));
  await phone.expectText('2 rows');
  await phone.tap('Continue');
  await capture(phone, 'subscriberImport-nothing-valid');
});
