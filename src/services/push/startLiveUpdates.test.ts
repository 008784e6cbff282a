import { languageChanged } from '@/services/store/preferencesSlice';

import { buildNotification } from '../../../test/sync/buildNotification';
import { startTestRuntime, type TestRuntime, waitUntilIdle } from '../../../test/sync/testRuntime';

beforeEach(() => jest.useFakeTimers());

async function pushNotification(app: TestRuntime, notification = buildNotification(1)) {
  app.server.notifications.push(notification);
  app.device.push.emitMessage({ type: 'notification', notification });
  await waitUntilIdle();
}

const listShownIds = app => app.device.notifications.getShown().map(({ id }) => id);
const countTicketRequests = app =>
  app.server.requestPaths.filter(path => path === '/tickets/active').length;

describe('the connection', () => {
  it('is registered only while a user is signed in', async () => {
    const app = await startTestRuntime();
    expect(app.device.push.getToken()).toBe('token-1');

    await app.signOut();

    expect(app.device.push.getToken()).toBeNull();
  });

  it('signs out with the reason when the server ends the session', async () => {
    const app = await startTestRuntime();
    app.server.disableUser('agus');

    app.device.push.emitMessage({ type: 'sessionEnded' });
    await waitUntilIdle();

    expect(app.store.getState().session.endReason).toBe('account_disabled');
  });

  it('refetches twice for a burst of 20 invalidations', async () => {
    const app = await startTestRuntime();
    const initialCount = countTicketRequests(app);

    for (let count = 0; count < 20; count += 1) {
      app.device.push.emitMessage({ type: 'invalidation', tags: ['tickets'] });
      await jest.advanceTimersByTimeAsync(40);
    }
    await jest.advanceTimersByTimeAsync(5_000);

    expect(countTicketRequests(app) - initialCount).toBe(2);
  });

  it('refetches after a reconnect, since invalidations were missed', async () => {
    const app = await startTestRuntime();
    await jest.advanceTimersByTimeAsync(60_000);
    const initialCount = countTicketRequests(app);

    app.device.push.emitMessage({ type: 'ready' });
    await jest.advanceTimersByTimeAsync(100);

    expect(countTicketRequests(app) - initialCount).toBe(1);
  });
});

describe('notifications', () => {
  it("are shown in the reader's language", async () => {
    const app = await startTestRuntime();
    app.store.dispatch(languageChanged('id'));

    await pushNotification(app);

    expect(app.device.notifications.getShown()).toMatchObject([
      { title: 'Tiket #12 ditugaskan ke Anda', body: 'No internet · Dewi Lestari' },
    ]);
  });

  it('are shown once, also across a restart', async () => {
    const app = await startTestRuntime();
    const show = jest.spyOn(app.device.notifications, 'show');
    await pushNotification(app);

    await app.restart();

    expect(show).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['launch', app => app.restart()],
    ['a reconnect of the socket', app => app.device.push.emitMessage({ type: 'ready' })],
    ['a return of the signal', app => app.setOnline(false).then(() => app.setOnline(true))],
    ['foreground', app => [false, true].forEach(app.device.lifecycle.setForeground)],
    ['background fetch', app => app.device.lifecycle.triggerBackgroundFetch()],
  ])('that were missed are shown on %s', async (_name, trigger) => {
    const app = await startTestRuntime();
    app.server.notifications.push(buildNotification(1));

    await trigger(app);
    await waitUntilIdle();

    expect(listShownIds(app)).toEqual(['n001']);
  });

  it('that were missed are shown although a newer one arrived live', async () => {
    const app = await startTestRuntime();
    app.server.notifications.push(buildNotification(1));
    await pushNotification(app, buildNotification(2));

    await app.device.lifecycle.triggerBackgroundFetch();

    expect(listShownIds(app)).toEqual(['n002', 'n001']);
  });

  it('beyond the newest five are summarised', async () => {
    const app = await startTestRuntime();
    app.server.notifications.push(
      ...Array.from({ length: 8 }, (_, index) => buildNotification(index)),
    );

    await app.device.lifecycle.triggerBackgroundFetch();

    expect(listShownIds(app)).toEqual(['n003', 'n004', 'n005', 'n006', 'n007', 'summary']);
  });

  it('from before the sign-in stay out of the tray', async () => {
    const app = await startTestRuntime();
    await app.signOut();
    app.server.notifications.push(buildNotification(1));

    await app.signIn('agus');
    await app.device.lifecycle.triggerBackgroundFetch();

    expect(listShownIds(app)).toEqual([]);
  });

  it('leave the tray on sign-out', async () => {
    const app = await startTestRuntime();
    await pushNotification(app);

    await app.signOut();

    expect(listShownIds(app)).toEqual([]);
  });
});
