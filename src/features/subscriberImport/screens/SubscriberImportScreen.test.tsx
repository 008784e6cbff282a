import { act, screen, waitFor } from '@testing-library/react-native';

import { createPage } from '../../../../test/fakeApi';
import { press, renderApp } from '../../../../test/renderApp';

const IMPORT_ROUTE = 'POST /subscribers/import';

async function pickFile(handleImport: () => Promise<unknown>) {
  const { device, fakeApi } = await renderApp({
    role: 'admin',
    handlers: { 'GET /subscribers': createPage([]), [IMPORT_ROUTE]: handleImport },
  });
  device.documents.setNextDocument({ name: 'pelanggan.csv', content: 'Nama\nSiti' });
  await press('Subscribers', 'tab');
  await press('Import');
  await press('Choose file');
  return fakeApi;
}

/** Picks a file whose dry run never ends, and reports `fraction` of it as sent. */
async function uploadFraction(fraction: number) {
  const fakeApi = await pickFile(() => new Promise(() => {}));
  await waitFor(() => expect(fakeApi.listRequests(IMPORT_ROUTE)).toHaveLength(1));
  await act(async () => fakeApi.listRequests(IMPORT_ROUTE)[0]?.onUploadProgress?.(fraction));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [0.42, 'Sending 42%'],
  [0.999, 'Sending 99%'],
])('shows a sent fraction of %d as "%s"', async (fraction, expectedLabel) => {
  await uploadFraction(fraction);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeVisible();
});

it('says that the file is being checked once all of it is sent', async () => {
  await uploadFraction(1);

  expect(screen.getByText('File sent')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Checking the file' })).toBeVisible();
});

it('does not call the file unreadable when the connection fails', async () => {
  await pickFile(() => Promise.reject(new TypeError('Failed')));

  expect(await screen.findByText('Could not send this file')).toBeVisible();
});
