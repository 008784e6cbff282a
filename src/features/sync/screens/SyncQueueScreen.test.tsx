import { act, screen } from '@testing-library/react-native';

import { enqueueAction } from '@/services/sync';

import { createFakeStorage } from '../../../../dev/fakes/storage';
import { createErrorResponse } from '../../../../test/fakeApi';
import { press, renderApp } from '../../../../test/renderApp';
import { createNote } from '../../../../test/sync/testRuntime';

const NOTES_ROUTE = 'POST /tickets/t1/notes';

async function openQueue(options) {
  const app = await renderApp({ role: 'technician', ...options });
  await press('More', 'tab');
  await press(/^Pending sync/);
  return app;
}

async function openQueueWithNote(handleNote) {
  const app = await openQueue({ handlers: { [NOTES_ROUTE]: handleNote } });
  await act(() => app.store.dispatch(enqueueAction(createNote('Gate was locked'))));
  return app;
}

it('shows the content and the reason of a refused action', async () => {
  await openQueueWithNote(() => createErrorResponse(404, 'not_found'));

  expect(
    await screen.findByText('This was deleted, or is no longer assigned to you.'),
  ).toBeVisible();
  expect(screen.getByText('Gate was locked')).toBeVisible();
});

it('asks before it deletes an action that was not sent', async () => {
  await openQueueWithNote(() => createErrorResponse(404, 'not_found'));

  await press('Discard');
  await screen.findByText('Discard “Note”?');
  await press('Discard');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

it('sends a failing action that was moved to "Not sent" and retried', async () => {
  const { fakeApi } = await openQueueWithNote(() => createErrorResponse(500, 'internal_error'));
  await press('Stop sending');
  await screen.findByText('You stopped this from being sent.');
  fakeApi.handlers[NOTES_ROUTE] = { id: 't1' };

  await press('Retry');

  expect(await screen.findByText('Everything is sent')).toBeVisible();
});

it('says when the stored queue cannot be read', async () => {
  const storage = createFakeStorage();
  await storage.setItem('persist:queue', '{');

  await openQueue({ device: { storage } });

  expect(await screen.findByText('Saved changes cannot be read')).toBeVisible();
});
