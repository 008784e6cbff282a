import { api } from '@/services/api';
import { retryAction, stopAction } from '@/services/sync';
import { loadQueue } from '@/services/sync/commit';

import { refreshOfflineCache } from './offlineCacheApi';
import { getOfflineData } from './useOfflineData';
import {
  createPayment,
  createStatusChange,
  startTestRuntime,
  waitForRetry,
  waitUntilIdle,
} from '../../../test/sync/testRuntime';

const CACHE_KEY = 'persist:offlineCache';

beforeEach(() => jest.useFakeTimers());

const getStatus = app => getOfflineData(app.store.getState(), 'activeTickets')?.items[0].status;
const getCashBalance = app =>
  getOfflineData(app.store.getState(), 'collectionSummary')?.cashBalance;

function recordValues(app, getValue) {
  const values = [getValue(app)];
  app.store.subscribe(() => {
    if (getValue(app) !== values.at(-1)) values.push(getValue(app));
  });
  return values;
}

describe('storage', () => {
  it('opens offline after a restart, although no screen showed it', async () => {
    const app = await startTestRuntime();
    await app.setOnline(false);

    await app.restart();

    expect(getStatus(app)).toBe('assigned');
  });

  it('is deleted on sign-out', async () => {
    const app = await startTestRuntime();

    await app.signOut();

    expect(await app.device.storage.getItem(CACHE_KEY)).not.toContain('activeTickets');
  });

  it('is not stored when it is too large for Android to read back', async () => {
    const app = await startTestRuntime();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    app.server.setTicketStatus('t1', 'x'.repeat(2_000_000));

    await app.store.dispatch(refreshOfflineCache());
    await waitUntilIdle();

    expect(await app.device.storage.getItem(CACHE_KEY)).toBeNull();
    consoleError.mockRestore();
  });
});

describe('refreshing', () => {
  it.each([
    ['launch', app => app.restart()],
    ['reconnect', app => app.setOnline(false).then(() => app.setOnline(true))],
    ['foreground', app => [false, true].forEach(app.device.lifecycle.setForeground)],
    ['background fetch', app => app.device.lifecycle.triggerBackgroundFetch()],
    ['invalidation', app => app.store.dispatch(api.util.invalidateTags(['tickets']))],
  ])('happens on %s', async (_name, trigger) => {
    const app = await startTestRuntime();
    await jest.advanceTimersByTimeAsync(15 * 60_000);
    app.server.setTicketStatus('t1', 'in_progress');

    await trigger(app);
    await waitUntilIdle();

    expect(getStatus(app)).toBe('in_progress');
  });

  it('does not download recent data again in the background', async () => {
    const app = await startTestRuntime('dewi');
    await jest.advanceTimersByTimeAsync(60_000);

    await app.device.lifecycle.triggerBackgroundFetch();

    expect(app.server.requestPaths.filter(path => path === '/collection/accounts')).toHaveLength(1);
  });

  it('does not go back to a response that was requested before a delivery', async () => {
    const app = await startTestRuntime();
    const statuses = recordValues(app, getStatus);
    const releaseResponse = app.server.delayNextResponse('/tickets/active');
    void app.store.dispatch(refreshOfflineCache());
    await waitUntilIdle();
    await app.enqueue(createStatusChange('on_the_way'));

    releaseResponse();
    await waitUntilIdle();

    expect(statuses).toEqual(['assigned', 'on_the_way']);
  });
});

describe('actions', () => {
  it('shows a delivery that the app died before writing to the cache', async () => {
    const app = await startTestRuntime();
    const earlierCache = await app.device.storage.getItem(CACHE_KEY);
    await app.enqueue(createStatusChange('on_the_way'));
    await app.setOnline(false);
    app.kill();
    await app.device.storage.setItem(CACHE_KEY, earlierCache);

    await app.launch();

    expect(getStatus(app)).toBe('on_the_way');
  });

  it('counts a payment once when a refresh includes it after a lost response', async () => {
    const app = await startTestRuntime('dewi');
    const balances = recordValues(app, getCashBalance);
    app.server.injectFault('lostResponse');
    await app.enqueue(createPayment(50_000));

    await app.store.dispatch(refreshOfflineCache());
    await waitForRetry();

    expect(balances).toEqual([0, 50_000]);
  });

  it('counts a payment once that is retried after a lost response', async () => {
    const app = await startTestRuntime('dewi');
    app.server.injectFault('lostResponse');
    const id = await app.enqueue(createPayment(50_000));
    await app.store.dispatch(stopAction(id));
    await app.store.dispatch(refreshOfflineCache());
    const balances = recordValues(app, getCashBalance);

    await app.store.dispatch(retryAction(id));
    await waitUntilIdle();

    expect(balances).toEqual([50_000]);
  });

  it('counts a refused payment once while it becomes an unapplied payment', async () => {
    const app = await startTestRuntime('dewi');
    const balances = recordValues(app, getCashBalance);

    await app.enqueue(createPayment(250_000));

    expect(balances).toEqual([0, 250_000]);
  });

  it('counts a delivered payment once when the queue opens after the refresh', async () => {
    const app = await startTestRuntime('dewi');
    await app.enqueue(createPayment(50_000));
    app.device.storage.failNextRead('queue');
    await app.restart();

    await app.store.dispatch(loadQueue());

    expect(getCashBalance(app)).toBe(50_000);
  });

  it('keeps refreshing while the server answers an action with errors', async () => {
    const app = await startTestRuntime();
    app.server.injectFault('serverError');
    await app.enqueue(createStatusChange('on_the_way', 't2'));
    app.server.setTicketStatus('t1', 'in_progress');

    await app.store.dispatch(refreshOfflineCache());

    expect(getStatus(app)).toBe('in_progress');
  });
});
