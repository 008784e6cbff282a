import fc from 'fast-check';

import { enqueueAction, isRetryable, retryAction, stopAction } from '.';
import { FAULTS } from '../../../test/sync/fakeQueueServer';
import {
  createNote,
  createPayment,
  createStatusChange,
  createTicketPhoto,
  startTestRuntime,
  type TestRuntime,
  waitForRetry,
  waitUntilIdle,
} from '../../../test/sync/testRuntime';

const SEED = 20_270_112;
const USER_IDS = ['agus', 'budi'];

const ticketIds = fc.constantFrom('t1', 't2');
const steps = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('record'),
      kind: fc.constantFrom('note', 'status', 'photo', 'payment'),
      ticketId: ticketIds,
      // Ends the process this many microtasks after the action is on disk, at any point of its attempt.
      crashDelay: fc.option(fc.nat(150), { freq: 2 }),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('fault'),
      fault: fc.oneof(fc.constant('lostResponse'), fc.constantFrom(...FAULTS)),
      pathPrefix: fc.constantFrom('/', '/tickets'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }) },
  fc.record({ type: fc.constant('signIn'), userId: fc.constantFrom(...USER_IDS) }),
  fc.record({ type: fc.constant('cancelTicket'), ticketId: ticketIds }),
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom('restart', 'expireToken', 'wait', 'stop', 'retry', 'failWrite'),
    }),
  },
);

interface History {
  recordedActions: { id: string; userId: string }[];
  /** A retry moves an action to the end of the queue, so its position is no longer checked. */
  retriedIds: Set<string>;
}

async function switchUser(app: TestRuntime, userId: string) {
  await app.signOut();
  await app.setOnline(true);
  await app.signIn(userId);
}

async function recordAction(app: TestRuntime, history: History, { kind, ticketId, crashDelay }) {
  const userId = app.store.getState().session.user?.id;
  if (!userId) return;
  const action = {
    note: createNote('note', ticketId),
    status: createStatusChange('on_the_way', ticketId),
    photo: createTicketPhoto(await app.createPhoto(), ticketId),
    payment: createPayment(80_000, await app.createPhoto()),
  }[kind];
  const id = await app.store.dispatch(enqueueAction(action)).catch(() => null);
  if (id) history.recordedActions.push({ id, userId });
  if (crashDelay === null) return;
  for (let count = 0; count < crashDelay; count += 1) await Promise.resolve();
  await app.restart();
}

async function runStep(app: TestRuntime, history: History, step) {
  const [pendingAction] = app.getPendingActions();
  const retryableActions = app.getRejectedActions().filter(isRetryable);
  const handlers = {
    record: () => recordAction(app, history, step),
    fault: () => app.server.injectFault(step.fault, step.pathPrefix),
    setOnline: () => app.setOnline(step.isOnline),
    signIn: () => switchUser(app, step.userId),
    cancelTicket: () => app.server.setTicketStatus(step.ticketId, 'cancelled'),
    restart: () => app.restart(),
    expireToken: () => app.server.expireSessions(),
    failWrite: () => app.device.storage.failNextWrite('queue'),
    wait: waitForRetry,
    stop: () => pendingAction && app.store.dispatch(stopAction(pendingAction.id)).catch(() => {}),
    async retry() {
      for (const { id } of retryableActions) {
        history.retriedIds.add(id);
        await app.store.dispatch(retryAction(id)).catch(() => {});
      }
    },
  };
  await handlers[step.type]();
  await waitUntilIdle();
}

async function drainQueue(app: TestRuntime) {
  app.server.clearFaults();
  for (const userId of USER_IDS) {
    await switchUser(app, userId);
    await waitForRetry();
  }
}

function checkOutcome(app: TestRuntime, { recordedActions, retriedIds }: History) {
  const storedActions = app.store.getState().queue.stored?.actions ?? [];
  const writes = app.server.writes
    .filter(write => write.path !== '/uploads')
    .map(write => ({ ...write, actionId: write.key.replace(':follow-up', '') }));

  for (const { id, userId } of recordedActions) {
    const writerIds = writes.filter(write => write.actionId === id).map(write => write.userId);
    const { status, errorCode } = storedActions.findLast(action => action.id.startsWith(id)) ?? {};
    const mayBeRecorded = errorCode === 'stopped_by_user' && writerIds.length > 0;
    expect(['delivered', 'rejected']).toContain(status);
    expect(writerIds).toEqual(status === 'delivered' || mayBeRecorded ? [userId] : []);
  }
  for (const userId of USER_IDS) {
    const deliveredIds = writes
      .filter(
        write =>
          write.userId === userId && !retriedIds.has(write.key) && !retriedIds.has(write.actionId),
      )
      .map(write => write.actionId);
    const recordedIds = recordedActions.map(({ id }) => id).filter(id => deliveredIds.includes(id));
    expect(deliveredIds).toEqual(recordedIds);
  }
}

it('delivers each action once, in order and as its user, or lists it as not sent', async () => {
  jest.useFakeTimers();
  // redux-persist logs the injected write failures.
  jest.spyOn(console, 'error').mockImplementation();

  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, { minLength: 10, maxLength: 30, size: 'max' }),
      async scenario => {
        const app = await startTestRuntime();
        const history: History = { recordedActions: [], retriedIds: new Set() };
        for (const step of scenario) await runStep(app, history, step);
        await drainQueue(app);
        checkOutcome(app, history);
        app.kill();
      },
    ),
    { seed: SEED, numRuns: 200 },
  );
}, 180_000);
