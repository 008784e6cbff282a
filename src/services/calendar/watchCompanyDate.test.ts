import { selectCompanyDate } from '@/services/store/deviceStatusSlice';

import { startTestRuntime, type TestRuntime, waitUntilIdle } from '../../../test/sync/testRuntime';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 31, 23, 59, 30) }));

function countTicketRequests(app: TestRuntime) {
  return app.server.requestPaths.filter(path => path === '/tickets/active').length;
}

async function countRequestsDuring(app: TestRuntime, durationMs: number) {
  const initialCount = countTicketRequests(app);
  await jest.advanceTimersByTimeAsync(durationMs);
  return countTicketRequests(app) - initialCount;
}

it('changes the date at midnight', async () => {
  const app = await startTestRuntime();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(selectCompanyDate(app.store.getState())).toBe('2027-04-01');
});

it('refetches at midnight', async () => {
  const app = await startTestRuntime();

  expect(await countRequestsDuring(app, MINUTE_MS)).toBe(1);
});

it("refetches once more after midnight, in case the server's clock is behind", async () => {
  const app = await startTestRuntime();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await countRequestsDuring(app, 60 * MINUTE_MS)).toBe(1);
});

it('does not refetch in the background', async () => {
  const app = await startTestRuntime();
  app.device.lifecycle.setForeground(false);

  expect(await countRequestsDuring(app, 10 * MINUTE_MS)).toBe(0);
});

it('changes the date on the return to the foreground', async () => {
  const app = await startTestRuntime();
  app.device.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  app.device.lifecycle.setForeground(true);
  await waitUntilIdle();

  expect(selectCompanyDate(app.store.getState())).toBe('2027-04-01');
});
