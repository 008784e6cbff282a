import { startRuntime } from '@/app/runtime';
import { api, type TicketStatus } from '@/services/api';
import { signIn, signOut } from '@/services/session/sessionThunks';
import {
  enqueueAction,
  type NewAction,
  selectPendingActions,
  selectRejectedActions,
} from '@/services/sync';

import { createFakeQueueServer } from './fakeQueueServer';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import { buildPaymentPayload } from '../billing/builders';

const SETTLE_STEP_MS = 1;
const SETTLE_STEP_COUNT = 20;

/** Lets all work finish that does not wait for a retry timer. Requires Jest's fake timers. */
export async function waitUntilIdle(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await jest.advanceTimersByTimeAsync(SETTLE_STEP_MS);
  }
}

/** Lets the longest retry delay pass. */
export async function waitForRetry(): Promise<void> {
  await jest.advanceTimersByTimeAsync(60_000);
  await waitUntilIdle();
}

/** After `kill`, the app neither writes nor sends, as when the system has ended its process. */
function createKillableDevice(device: FakeDevice) {
  let isKilled = false;
  const guard =
    <Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      isKilled ? new Promise<Result>(() => {}) : operation(...args);
  const { storage, files, secureStore } = device;
  return {
    kill: () => void (isKilled = true),
    device: {
      ...device,
      fetch: guard(device.fetch),
      storage: { ...storage, setItem: guard((key, value) => storage.setItem(key, value)) },
      files: { ...files, deleteDurableFile: guard(files.deleteDurableFile) },
      secureStore: { ...secureStore, deleteToken: guard(secureStore.deleteToken) },
    } satisfies FakeDevice,
  };
}

/** Starts the real runtime on a fake device and server, and signs `username` in. */
export async function startTestRuntime(username = 'agus') {
  const server = createFakeQueueServer();
  const device = createFakeDevice({ fetch: server.fetch });
  let process = createKillableDevice(device);
  let runtime = await startRuntime(process.device);

  const app = {
    server,
    device,
    get store() {
      return runtime.store;
    },
    getPendingActions: () => selectPendingActions(runtime.store.getState()),
    getRejectedActions: () => selectRejectedActions(runtime.store.getState()),
    async signIn(name: string) {
      await runtime.store.dispatch(signIn({ username: name, password: 'password' }));
      await waitUntilIdle();
    },
    async signOut() {
      await runtime.store.dispatch(signOut());
      await waitUntilIdle();
    },
    async setOnline(isOnline: boolean) {
      device.connectivity.setOnline(isOnline);
      await waitUntilIdle();
    },
    async enqueue(action: NewAction) {
      const id = await runtime.store.dispatch(enqueueAction(action));
      await waitUntilIdle();
      return id;
    },
    createPhoto: () => device.files.writeTemporaryFile('photo.jpg', new Uint8Array([1, 2, 3])),
    kill() {
      process.kill();
      runtime.stop();
      runtime.store.dispatch(api.util.resetApiState());
    },
    async launch() {
      process = createKillableDevice(device);
      runtime = await startRuntime(process.device);
      await waitUntilIdle();
    },
    async restart() {
      app.kill();
      await app.launch();
    },
  };
  await app.signIn(username);
  return app;
}

export type TestRuntime = Awaited<ReturnType<typeof startTestRuntime>>;

function createTicketReference(ticketId: string) {
  return { ticketId, ticketNumber: 12, ticketTitle: 'No internet' };
}

export function createNote(text: string, ticketId = 't1'): NewAction {
  return { kind: 'ticketNote', payload: { ...createTicketReference(ticketId), text } };
}

export function createStatusChange(status: TicketStatus, ticketId = 't1'): NewAction {
  return { kind: 'ticketStatus', payload: { ...createTicketReference(ticketId), status } };
}

export function createTicketPhoto(photoUri: string, ticketId = 't1'): NewAction {
  return { kind: 'ticketPhoto', payload: createTicketReference(ticketId), photoUri };
}

export function createPayment(amount: number, photoUri?: string): NewAction {
  return { kind: 'payment', payload: buildPaymentPayload(amount), photoUri };
}
