import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse, createPage } from '../../../../test/fakeApi';
import { fill, press, renderApp } from '../../../../test/renderApp';

async function fillNewPlanForm(createPlan: () => unknown) {
  const app = await renderApp({
    role: 'admin',
    handlers: { 'GET /plans': createPage([]), 'POST /plans': createPlan },
  });
  await press('More', 'tab');
  await press(/^Plans/);
  await screen.findByText('No plans yet');
  await press('Add');
  await fill('Name', 'Home 20');
  await fill('Speed (Mbps)', '20');
  await fill('Monthly price', 'Rp200.000,00');
  return app;
}

it('sends a pasted price as whole rupiah', async () => {
  const { fakeApi } = await fillNewPlanForm(() => ({}));

  await press('Save');

  await screen.findByText('Plan saved');
  expect(fakeApi.listRequests('POST /plans')[0].body.monthlyPrice).toBe(200_000);
});

it('shows a refusal beside its field', async () => {
  const fieldErrors = { name: 'plan_name_taken' };
  await fillNewPlanForm(() => createErrorResponse(409, 'plan_name_taken', { fieldErrors }));

  await press('Save');

  expect(await screen.findByText('Another plan already has this name')).toBeOnTheScreen();
});

it('announces an invalid field to a screen reader, with its label', async () => {
  await fillNewPlanForm(() => ({}));
  await fill('Name', '');

  await press('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Name: Fill this in');
});

it('retries with the same idempotency key after a lost connection', async () => {
  const { fakeApi } = await fillNewPlanForm(() => Promise.reject(new TypeError('Failed')));
  await press('Save');
  await screen.findByText(/Cannot reach the server/);
  fakeApi.handlers['POST /plans'] = {};

  await press('Save');

  await screen.findByText('Plan saved');
  const [first, second] = fakeApi.listRequests('POST /plans');
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

it('asks before discarding edits', async () => {
  await fillNewPlanForm(() => ({}));

  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
