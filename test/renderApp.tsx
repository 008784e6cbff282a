import { cleanupAsync, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { type Runtime, startRuntime } from '@/app/runtime';
import { api, type Role, type UserResponse } from '@/services/api';
import { sessionStarted } from '@/services/session/sessionSlice';

import { createFakeApi } from './fakeApi';
import { createFakeDevice, type FakeDevice } from '../dev/fakes/createFakeDevice';

interface RenderOptions {
  /** Starts signed in with this role. */
  role?: Role;
  handlers?: Parameters<typeof createFakeApi>[0];
  device?: Partial<FakeDevice>;
}

const runtimes: Runtime[] = [];

afterEach(async () => {
  await cleanupAsync();
  for (const { store, stop } of runtimes.splice(0)) {
    stop();
    store.dispatch(api.util.resetApiState());
  }
});

export function buildUser(role: Role): UserResponse {
  return {
    id: `${role}-1`,
    username: role,
    displayName: 'Agus Pratama',
    phone: '',
    role,
    active: true,
    gpsIntervalSec: 60,
    createdAt: '2026-01-01T00:00:00Z',
    lastSeenAt: null,
  };
}

/** Renders the whole app with its real store and navigation, on a fake device and network. */
export async function renderApp({ role, handlers, device: overrides }: RenderOptions = {}) {
  const fakeApi = createFakeApi(handlers);
  const device = createFakeDevice({ fetch: fakeApi.fetch, ...overrides });
  if (role) await device.secureStore.setToken('token');
  const runtime = await startRuntime(device);
  runtimes.push(runtime);
  if (role) runtime.store.dispatch(sessionStarted(buildUser(role)));
  await renderAsync(<App device={device} runtime={Promise.resolve(runtime)} />);
  return { fakeApi, device, store: runtime.store };
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function fill(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
