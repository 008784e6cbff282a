import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/fakeApi';
import { press, renderApp } from '../../../test/renderApp';

async function openFailingScreen(status: number, code: string) {
  const handlers = { 'GET /plans': () => createErrorResponse(status, code) };
  await renderApp({ role: 'admin', handlers });
  await press('More', 'tab');
  await press(/^Plans/);
}

describe.each([
  [404, 'not_found'],
  [403, 'forbidden'],
])('after %d %s', (status, code) => {
  it('offers no retry', async () => {
    await openFailingScreen(status, code);

    await screen.findByText('Not available');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('leads back to the previous screen', async () => {
    await openFailingScreen(status, code);

    await press('Go back');

    expect(screen.getByRole('heading', { name: 'More' })).toBeVisible();
  });
});

it('offers a retry after a temporary refusal', async () => {
  await openFailingScreen(503, 'server_busy');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});
