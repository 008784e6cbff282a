import { fireEventAsync, screen } from '@testing-library/react-native';

import { createPage } from '../../../../test/fakeApi';
import { fill, press, renderApp } from '../../../../test/renderApp';

const BALANCE = {
  collectorId: 'collector-1',
  collectorName: 'Rina',
  active: true,
  cashBalance: 200_000,
  lastRemittedAt: null,
};
const CREATE_ROUTE = 'POST /cash-remittances';

async function enterCountedAmount(amount: string) {
  const { fakeApi } = await renderApp({
    role: 'admin',
    handlers: {
      'GET /cash-balances': { ...createPage([BALANCE]), totalToRemit: 200_000 },
      [CREATE_ROUTE]: { balanceAfter: 0 },
    },
  });
  await press('More', 'tab');
  await press(/^Cash hand-over/);
  await press('Receive hand-over from Rina');
  await fill('Counted amount', amount);
  return fakeApi;
}

it('does not accept a surplus by default', async () => {
  const fakeApi = await enterCountedAmount('250000');
  await screen.findByText('Rp50.000 more than expected.');

  await press('Confirm hand-over');

  await screen.findByText('Hand-over recorded');
  expect(fakeApi.listRequests(CREATE_ROUTE)[0].body.acceptSurplus).toBe(false);
});

it('drops an accepted surplus once the amount is corrected', async () => {
  const fakeApi = await enterCountedAmount('250000');
  await fireEventAsync(await screen.findByLabelText('Accept the extra'), 'valueChange', true);

  await fill('Counted amount', '200000');
  await press('Confirm hand-over');

  await screen.findByText('Hand-over recorded');
  expect(fakeApi.listRequests(CREATE_ROUTE)[0].body.acceptSurplus).toBe(false);
});
