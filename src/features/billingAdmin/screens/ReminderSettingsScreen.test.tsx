import { act, screen } from '@testing-library/react-native';

import { languageChanged } from '@/services/store/preferencesSlice';

import { fill, press, renderApp } from '../../../../test/renderApp';

const SETTINGS = { companyName: 'Sukamaju Net', bankDetails: '', reminderTemplate: 'Halo {name}' };

async function openReminderSettings(settings = SETTINGS) {
  const app = await renderApp({
    role: 'admin',
    handlers: { 'GET /settings': settings, 'PATCH /settings': settings },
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

it('translates the unedited standard message when the language changes', async () => {
  const { store } = await openReminderSettings({ ...SETTINGS, reminderTemplate: '' });
  await screen.findByText(/^Hello Siti Rahayu/);

  await act(async () => void store.dispatch(languageChanged('id')));

  expect(await screen.findByText(/^Yth. Bapak\/Ibu Siti Rahayu/)).toBeOnTheScreen();
});

it('keeps an edited message when the language changes', async () => {
  const { store } = await openReminderSettings({ ...SETTINGS, reminderTemplate: '' });
  await fill('Message', 'Bayar {amount}');

  await act(async () => void store.dispatch(languageChanged('id')));

  await screen.findByText('Pratinjau dengan pelanggan contoh');
  expect(screen.getByText('Bayar Rp200.000')).toBeOnTheScreen();
});
