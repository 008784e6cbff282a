import { enqueueAction, enqueueActions, selectIsQueueUnreadable } from '.';
import { loadQueue, resetUnreadableQueue } from './commit';
import queueVersion1 from './fixtures/queueVersion1.json';
import {
  createNote,
  createPayment,
  createTicketPhoto,
  startTestRuntime,
  waitUntilIdle,
} from '../../../test/sync/testRuntime';

const STORAGE_KEY = 'persist:queue';

beforeEach(() => jest.useFakeTimers());

async function startOffline() {
  const app = await startTestRuntime();
  await app.setOnline(false);
  return app;
}

describe('enqueueing', () => {
  it('has the action on disk when it resolves', async () => {
    const app = await startOffline();

    const id = await app.store.dispatch(enqueueAction(createNote('note')));
    await app.restart();

    expect(app.getPendingActions()).toMatchObject([{ id }]);
  });

  it('does not show an action as pending before its write has finished', async () => {
    const app = await startOffline();
    jest.spyOn(app.device.storage, 'setItem').mockReturnValue(new Promise(() => {}));

    void app.store.dispatch(enqueueAction(createNote('note')));
    await waitUntilIdle();

    expect(app.getPendingActions()).toEqual([]);
  });

  it('rejects, and keeps neither action nor photo, when the write fails', async () => {
    const app = await startOffline();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    app.device.storage.failNextWrite('queue');

    const result = app.enqueue(createTicketPhoto(await app.createPhoto()));

    await expect(result).rejects.toMatchObject({ code: 'queue_write_failed' });
    expect(app.getPendingActions()).toEqual([]);
    expect(app.device.files.getDurableFileNames()).toEqual([]);
    consoleError.mockRestore();
  });

  it('stores none of several actions when one photo cannot be saved', async () => {
    const app = await startOffline();
    const actions = [createPayment(50_000), createPayment(50_000, 'file:///cache/purged.jpg')];

    await expect(app.store.dispatch(enqueueActions(actions))).rejects.toBeDefined();

    expect(app.getPendingActions()).toEqual([]);
  });

  it('keeps every action of concurrent calls', async () => {
    const app = await startOffline();

    await Promise.all(
      ['a', 'b', 'c'].map(text => app.store.dispatch(enqueueAction(createNote(text)))),
    );
    await app.restart();

    expect(app.getPendingActions()).toHaveLength(3);
  });

  it('refuses an action that would make the queue too large to read back', async () => {
    const app = await startOffline();
    await app.enqueue(createNote('x'.repeat(600_000)));

    await expect(app.enqueue(createNote('x'.repeat(600_000)))).rejects.toMatchObject({
      code: 'queue_full',
    });
  });
});

describe('after a restart', () => {
  it('sends a queue of 200 actions once each, in order', async () => {
    const app = await startOffline();
    const texts = Array.from({ length: 200 }, (_, index) => `note ${index}`);
    await app.store.dispatch(enqueueActions(texts.map(text => createNote(text))));
    app.kill();
    app.device.connectivity.setOnline(true);

    await app.launch();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.server.writes.map(write => write.body.text)).toEqual(texts);
  });

  it('keeps the stored session when one launch cannot read it', async () => {
    const app = await startOffline();
    app.device.storage.failNextRead('session');
    await app.restart();

    await app.restart();

    expect(app.store.getState().session.user?.id).toBe('agus');
  });

  it("does not pair a stored session with another user's token", async () => {
    const app = await startOffline();
    await app.enqueue(createNote('from agus'));
    const setItem = jest.spyOn(app.device.storage, 'setItem').mockResolvedValue();
    await app.signOut();
    await app.setOnline(true);
    await app.signIn('budi');
    setItem.mockRestore();

    await app.restart();

    expect(app.server.writes).toEqual([]);
  });
});

describe('an unreadable queue', () => {
  async function startWithStoredText(text) {
    const app = await startOffline();
    await app.device.storage.setItem(STORAGE_KEY, text);
    await app.restart();
    return app;
  }

  it.each([
    ['truncated', JSON.stringify(queueVersion1).slice(0, 100)],
    ['of a newer version', JSON.stringify({ ...queueVersion1, version: '2' })],
  ])('is not overwritten when it is %s', async (_name, text) => {
    const app = await startWithStoredText(text);

    await expect(app.enqueue(createNote('note'))).rejects.toMatchObject({
      code: 'queue_unreadable',
    });

    expect(await app.device.storage.getItem(STORAGE_KEY)).toBe(text);
  });

  it('opens once the storage works again', async () => {
    const app = await startOffline();
    await app.enqueue(createNote('note'));
    app.device.storage.failNextRead('queue');
    await app.restart();
    expect(selectIsQueueUnreadable(app.store.getState())).toBe(true);

    await app.store.dispatch(loadQueue());

    expect(app.getPendingActions()).toHaveLength(1);
  });

  it('is kept as a copy when the user starts an empty one', async () => {
    const app = await startWithStoredText('{broken');

    await app.store.dispatch(resetUnreadableQueue());

    expect(await app.device.storage.getItem(`${STORAGE_KEY}:unreadable:${Date.now()}`)).toBe(
      '{broken',
    );
    expect(selectIsQueueUnreadable(app.store.getState())).toBe(false);
  });
});
