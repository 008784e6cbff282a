import { screen } from '@testing-library/react-native';

import { createPage } from '../../../../test/fakeApi';
import { press, renderApp } from '../../../../test/renderApp';

const PLAN = { id: 'p1', name: 'Home 20', speedMbps: 20, monthlyPrice: 200_000, active: true };

async function openPlanList(getCounts: () => unknown) {
  await renderApp({
    role: 'admin',
    handlers: { 'GET /plans': createPage([PLAN]), 'GET /plans/subscriber-counts': getCounts },
  });
  await press('More', 'tab');
  await press(/^Plans/);
}

it("shows a plan's subscriber count", async () => {
  await openPlanList(() => ({ countByPlanId: { p1: 12 } }));

  expect(await screen.findByText(/20 Mbps.*12 subscribers/)).toBeOnTheScreen();
});

it('shows the plans without counts when the counts fail to load', async () => {
  await openPlanList(() => Promise.reject(new TypeError('Failed')));

  expect(await screen.findByText('20 Mbps')).toBeOnTheScreen();
});
