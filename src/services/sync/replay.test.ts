import { discardAction, selectActionById, selectDevicePendingCount, stopAction } from '.';
import type { Fault } from '../../../test/sync/fakeQueueServer';
import {
  createNote,
  createStatusChange,
  createTicketPhoto,
  startTestRuntime,
  waitForRetry,
  waitUntilIdle,
} from '../../../test/sync/testRuntime';

beforeEach(() => jest.useFakeTimers());

describe('replay', () => {
  it('sends the actions recorded offline in order after reconnecting', async () => {
    const app = await startTestRuntime();
    await app.setOnline(false);
    await app.enqueue(createNote('first'));
    await app.enqueue(createNote('second'));

    await app.setOnline(true);

    expect(app.server.writes.map(write => write.body.text)).toEqual(['first', 'second']);
    expect(app.getPendingActions()).toEqual([]);
  });

  it('sends the time of the work, not of the replay', async () => {
    const app = await startTestRuntime();
    await app.setOnline(false);
    jest.setSystemTime(new Date('2027-01-11T02:00:00Z'));
    await app.enqueue(createNote('note'));
    jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));

    await app.setOnline(true);

    expect(app.server.writes[0]?.body.capturedAt).toBe('2027-01-11T02:00:00.000Z');
  });

  it('records an action once when its response is lost', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('lostResponse');
    const id = await app.enqueue(createNote('note'));

    await waitForRetry();

    expect(app.server.writes).toHaveLength(1);
    expect(selectActionById(app.store.getState(), id)?.status).toBe('delivered');
  });

  it.each<Fault>([
    'lostRequest',
    'loginPage',
    'loginPageJson',
    'serverError',
    'rateLimit',
    'requestTimeout',
  ])('keeps the action, and holds back the next, after %s', async fault => {
    const app = await startTestRuntime();
    app.server.injectFault(fault);

    await app.enqueue(createNote('first'));
    await app.enqueue(createNote('second'));

    expect(app.getPendingActions().map(action => action.attempts)).toEqual([1, 0]);
    expect(app.server.writes).toEqual([]);
  });

  it('delivers an action after 50 failed attempts', async () => {
    const app = await startTestRuntime();
    for (let count = 0; count < 50; count += 1) app.server.injectFault('serverError');
    await app.enqueue(createNote('note'));

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(app.server.writes).toHaveLength(1);
  });

  it('replays on a background fetch', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('lostRequest');
    await app.enqueue(createNote('note'));

    await app.device.lifecycle.triggerBackgroundFetch();

    expect(app.server.writes).toHaveLength(1);
  });

  it('replays when the app returns to the foreground', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('lostRequest');
    await app.enqueue(createNote('note'));

    app.device.lifecycle.setForeground(false);
    app.device.lifecycle.setForeground(true);
    await waitUntilIdle();

    expect(app.server.writes).toHaveLength(1);
  });

  it('marks an action delivered that was stopped while its request was in flight', async () => {
    const app = await startTestRuntime();
    const releaseResponse = app.server.delayNextResponse('/tickets/t1/notes');
    const id = await app.enqueue(createNote('note'));
    await app.store.dispatch(stopAction(id));

    releaseResponse();
    await waitUntilIdle();

    expect(selectActionById(app.store.getState(), id)?.status).toBe('delivered');
  });
});

describe('timeouts', () => {
  it.each([
    { path: '/tickets/t1/photos', timeoutMs: 20_000 },
    { path: '/uploads', timeoutMs: 120_000 },
  ])('ends an attempt after $timeoutMs ms without a response from $path', async options => {
    const app = await startTestRuntime();
    app.server.delayNextResponse(options.path);
    await app.enqueue(createTicketPhoto(await app.createPhoto()));

    await jest.advanceTimersByTimeAsync(options.timeoutMs - 100);
    expect(app.getPendingActions()).toMatchObject([{ errorCode: null }]);
    await jest.advanceTimersByTimeAsync(200);

    expect(app.getPendingActions()).toMatchObject([{ errorCode: 'timeout' }]);
  });
});

describe('sessions', () => {
  it('keeps the action when the token has expired, and sends it after the next sign-in', async () => {
    const app = await startTestRuntime();
    app.server.expireSessions();
    await app.enqueue(createNote('note'));
    expect(app.store.getState().session.endReason).toBe('session_expired');

    await app.signIn('agus');

    expect(app.server.writes).toHaveLength(1);
  });

  it('keeps the action when the account is disabled', async () => {
    const app = await startTestRuntime();
    app.server.disableUser('agus');

    await app.enqueue(createNote('note'));

    expect(selectDevicePendingCount(app.store.getState())).toBe(1);
  });

  it("neither shows nor sends one user's actions as another", async () => {
    const app = await startTestRuntime('agus');
    await app.setOnline(false);
    await app.enqueue(createNote('from agus'));
    await app.signOut();
    await app.setOnline(true);

    await app.signIn('budi');
    await app.enqueue(createNote('from budi'));

    expect(app.getPendingActions()).toEqual([]);
    expect(app.server.writes).toMatchObject([{ userId: 'budi', body: { text: 'from budi' } }]);
  });

  it('does not attach a photo as the user who signed in during its upload', async () => {
    const app = await startTestRuntime('agus');
    const releaseResponse = app.server.delayNextResponse('/uploads');
    await app.enqueue(createTicketPhoto(await app.createPhoto()));
    await app.signOut();
    await app.signIn('budi');

    releaseResponse();
    await waitUntilIdle();

    expect(app.server.writes).toMatchObject([{ userId: 'agus', path: '/uploads' }]);
  });
});

describe('photos', () => {
  it('sends a photo after the system has purged temporary files', async () => {
    const app = await startTestRuntime();
    await app.setOnline(false);
    await app.enqueue(createTicketPhoto(await app.createPhoto()));
    app.device.files.purgeTemporaryFiles();

    await app.setOnline(true);

    expect(app.server.writes.map(write => write.path)).toEqual(['/uploads', '/tickets/t1/photos']);
  });

  it('keeps the file until the photo is attached', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('lostRequest', '/tickets');
    await app.enqueue(createTicketPhoto(await app.createPhoto()));
    expect(app.device.files.getDurableFileNames()).toHaveLength(1);

    await waitForRetry();

    expect(app.device.files.getDurableFileNames()).toEqual([]);
  });

  it('does not upload again when only the attachment failed', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('lostRequest', '/tickets');
    await app.enqueue(createTicketPhoto(await app.createPhoto()));

    await waitForRetry();

    expect(app.server.requestPaths.filter(path => path === '/uploads')).toHaveLength(1);
  });

  it('deletes the file of a discarded photo', async () => {
    const app = await startTestRuntime();
    await app.setOnline(false);
    const id = await app.enqueue(createTicketPhoto(await app.createPhoto()));

    await app.store.dispatch(discardAction(id));

    expect(app.device.files.getDurableFileNames()).toEqual([]);
  });

  it('does not attach a photo that was discarded during its upload', async () => {
    const app = await startTestRuntime();
    const releaseResponse = app.server.delayNextResponse('/uploads');
    const id = await app.enqueue(createTicketPhoto(await app.createPhoto()));
    await app.store.dispatch(discardAction(id));

    releaseResponse();
    await waitUntilIdle();

    expect(app.server.writes.map(write => write.path)).toEqual(['/uploads']);
  });

  it('refuses to discard a photo that the server may have attached', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('lostResponse', '/tickets');
    const id = await app.enqueue(createTicketPhoto(await app.createPhoto()));

    await expect(app.store.dispatch(discardAction(id))).rejects.toMatchObject({
      code: 'action_already_sent',
    });
  });

  it('lists a photo whose file is gone as not sent, and continues', async () => {
    const app = await startTestRuntime();
    await app.setOnline(false);
    const id = await app.enqueue(createTicketPhoto(await app.createPhoto()));
    await app.enqueue(createStatusChange('on_the_way'));
    await app.device.files.deleteDurableFile(`${id}.jpg`);

    await app.setOnline(true);

    expect(app.getRejectedActions()).toMatchObject([{ id, errorCode: 'photo_missing' }]);
    expect(app.server.writes).toHaveLength(1);
  });
});
