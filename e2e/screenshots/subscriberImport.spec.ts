import { capture, scrollDown } from '../support/capture';
import { logins, test } from '../support/fixtures';
import { buildCsvFile, pickFile, SAMPLE_FILE_PATH } from '../support/subscriberImport';

test('subscriber import', async ({ phone }) => {
  await phone.signIn(logins.admin);
  await phone.openTab('Subscribers');
  await phone.tap('Import');
  await capture(phone, 'subscriberImport-file');
  await pickFile(phone, 'Choose file', buildCsvFile('Nama,Paket\n'));
  await phone.expectText('Could not read this file');
  await capture(phone, 'subscriberImport-file-refused');
  await pickFile(phone, 'Choose another file', buildCsvFile(`Nama\n${[...'ABCDEFGH'].join('\n')}`));
  await phone.expectText('8 rows');
  await capture(phone, 'subscriberImport-columns-without-plan');
  await phone.tap('Continue');
  await phone.tap('See all 8');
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
