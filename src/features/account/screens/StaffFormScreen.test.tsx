import { screen } from '@testing-library/react-native';

import { createPage } from '../../../../test/fakeApi';
import { buildUser, fill, press, renderApp } from '../../../../test/renderApp';

async function fillNewStaffForm(handlers: Record<string, object> = {}) {
  const app = await renderApp({
    role: 'admin',
    handlers: { 'GET /users': createPage([]), ...handlers },
  });
  await press('More', 'tab');
  await press(/^Staff/);
  await press('Add');
  await fill('Name', 'Agus Pratama');
  await fill('Username', 'agus');
  return app;
}

it('shares the generated password', async () => {
  const account = { ...buildUser('technician'), password: 'kmpx-qwtf-4827' };
  const { device } = await fillNewStaffForm({ 'POST /users': account });
  await press('Create account');

  await press('Share');

  expect(JSON.stringify(device.sharing.sharedItems)).toContain('Password: kmpx-qwtf-4827');
});

it('issues a new password when a repeated request returns none', async () => {
  await fillNewStaffForm({
    'POST /users': { ...buildUser('technician'), password: null },
    'POST /users/technician-1/reset-password': { username: 'agus', password: 'second-password' },
  });

  await press('Create account');

  expect(await screen.findByText('second-password')).toBeOnTheScreen();
});

it('warns that an interval of 300 seconds will show as stale', async () => {
  await fillNewStaffForm();

  await fill('GPS interval (seconds)', '300');

  expect(screen.getByText(/often show as stale/)).toBeOnTheScreen();
});
