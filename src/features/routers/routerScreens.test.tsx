import { act, screen } from '@testing-library/react-native';

import { foregroundChanged } from '@/services/store/deviceStatusSlice';

import { createPage } from '../../../test/fakeApi';
import { fill, press, renderApp } from '../../../test/renderApp';

const ONLINE_ROUTER = {
  id: 'router-1',
  name: 'Babakan',
  host: '127.0.0.1',
  port: 8728,
  apiUser: 'sambung',
  useTls: false,
  lastStatus: 'online',
  cpuLoad: 11,
  uptimeSec: 3600,
  activeSessions: 54,
  recentCpuLoads: [],
  subscriberCount: 0,
};
const OFFLINE_ROUTER = {
  ...ONLINE_ROUTER,
  id: 'router-2',
  name: 'Cibiru',
  lastStatus: 'offline',
  cpuLoad: null,
};

async function openRouterList() {
  const counts = { onlineCount: 1, offlineCount: 1, unknownCount: 0 };
  const app = await renderApp({
    role: 'admin',
    handlers: {
      'GET /routers': { ...createPage([ONLINE_ROUTER, OFFLINE_ROUTER]), ...counts },
      'GET /routers/router-1': ONLINE_ROUTER,
      'PATCH /routers/router-1': ONLINE_ROUTER,
    },
  });
  await press('More', 'tab');
  await press(/^Routers/);
  await screen.findByText('Babakan');
  return app;
}

async function openEditForm() {
  const app = await openRouterList();
  await press(/Babakan/);
  await press('Edit');
  return app;
}

it('lists offline routers first', async () => {
  await openRouterList();

  const names = screen.getAllByText(/^(Babakan|Cibiru)$/).map(text => text.props.children);

  expect(names).toEqual(['Cibiru', 'Babakan']);
});

it('sends only the changed field, and no password, for a new name', async () => {
  const { fakeApi } = await openEditForm();
  await fill('Name', 'Babakan 2');

  await press('Save');

  await screen.findByText('Router saved');
  expect(fakeApi.listRequests('PATCH /routers/router-1')[0].body).toEqual({ name: 'Babakan 2' });
});

it.each([
  ['Host', '127.0.0.2'],
  ['Port', '8000'],
])('requires the password after a change of %s', async (label, text) => {
  const { fakeApi } = await openEditForm();
  await fill(label, text);

  await press('Save');

  await screen.findByText('Type the password again');
  expect(fakeApi.listRequests('PATCH /routers/router-1')).toEqual([]);
});

describe('polling', () => {
  // React schedules renders with these, and would stall if one were pending at the end of a test.
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }),
  );
  afterEach(() => jest.useRealTimers());

  it('refreshes the list after 30 seconds', async () => {
    const { fakeApi } = await openRouterList();

    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(fakeApi.listRequests('GET /routers')).toHaveLength(2);
  });

  it('does not refresh the list under another screen', async () => {
    const { fakeApi } = await openRouterList();
    await press('Add');

    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(fakeApi.listRequests('GET /routers')).toHaveLength(1);
  });

  it('does not refresh the list in the background', async () => {
    const { fakeApi, store } = await openRouterList();
    await act(async () => store.dispatch(foregroundChanged(false)));

    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(fakeApi.listRequests('GET /routers')).toHaveLength(1);
  });
});
