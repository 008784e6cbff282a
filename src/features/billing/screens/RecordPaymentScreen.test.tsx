import { screen } from '@testing-library/react-native';

import { selectOwnActions } from '@/services/sync';

import { buildAccount } from '../../../../test/billing/builders';
import { createErrorResponse, createPage } from '../../../../test/fakeApi';
import { press, renderApp } from '../../../../test/renderApp';

it("shows the server's refusal in the form and stores nothing", async () => {
  const fieldErrors = { amount: 'amount_exceeds_balance' };
  const { store } = await renderApp({
    role: 'collector',
    handlers: {
      'GET /collection/accounts': createPage([buildAccount()]),
      'POST /payments': () => createErrorResponse(422, 'amount_exceeds_balance', { fieldErrors }),
    },
  });

  await press(/Siti Rahayu/);
  await press('Record payment');
  await press('Record payment');

  expect(await screen.findByText('This is more than is left to pay on the invoice.')).toBeVisible();
  expect(selectOwnActions(store.getState())).toEqual([]);
});
