import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api';
import { sessionEnded } from '@/services/session/sessionSlice';

import { createFakeFileStorage } from '../../dev/fakes/files';
import { createPage } from '../../test/fakeApi';
import { buildUser, press, renderApp } from '../../test/renderApp';

it('closes an open dialog when the session ends', async () => {
  const { store } = await renderApp({ role: 'admin' });
  await press('More', 'tab');
  await press('Sign out');

  await act(async () => store.dispatch(sessionEnded('session_expired')));

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it('clears the file cache when the session ends', async () => {
  const files = { ...createFakeFileStorage(), clearCache: jest.fn() };
  const { store } = await renderApp({ role: 'admin', device: { files } });

  await act(async () => store.dispatch(sessionEnded('signed_out')));

  expect(files.clearCache).toHaveBeenCalledTimes(1);
});

it('discards cached responses when the role changes', async () => {
  const handlers = { 'GET /users': createPage([buildUser('collector')]) };
  const { store, fakeApi } = await renderApp({ role: 'admin', handlers });
  await act(() => store.dispatch(api.endpoints.listUsers.initiate({})));
  fakeApi.handlers['GET /auth/session'] = { user: { ...buildUser('admin'), role: 'technician' } };

  await act(async () => store.dispatch(api.util.invalidateTags(['auth'])));

  await screen.findByRole('tab', { name: 'Tasks' });
  expect(api.endpoints.listUsers.select({})(store.getState()).data).toBeUndefined();
});

it('hides a sheet while a notification has opened another screen', async () => {
  const { device } = await renderApp({ role: 'admin' });
  await press('More', 'tab');
  await press(/^Language/);
  await screen.findByText('Indonesia');

  await act(async () => device.notifications.emitPress({ userId: 'admin-1', type: 'list' }));

  await waitFor(() => expect(screen.queryByText('Indonesia')).toBeNull());
});
