import { screen } from '@testing-library/react-native';

import { fill, press, renderApp } from '../../../../test/renderApp';

const SETTINGS = { companyName: 'Sukamaju Net', bankDetails: '', reminderTemplate: 'Halo {name}' };

async function openReminderSettings() {
  const app = await renderApp({
    role: 'admin',
    handlers: { 'GET /settings': SETTINGS, 'PATCH /settings': SETTINGS },
  });
  await press('More', 'tab');
  await press(/^Reminder message/);
  return app;
}

it('previews the message while it is typed', async () => {
  await openReminderSettings();

  await fill('Message', 'Bayar {amount} ke {company}');

  expect(await screen.findByText('Bayar Rp200.000 ke Sukamaju Net')).toBeOnTheScreen();
});

it('stores the standard message as an empty template', async () => {
  const { fakeApi } = await openReminderSettings();

  await press('Use the standard message');
  await press('Save');

  await screen.findByText('Saved');
  expect(fakeApi.listRequests('PATCH /settings')[0].body).toEqual({ reminderTemplate: '' });
});
