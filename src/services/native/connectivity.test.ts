import NetInfo from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const PROBE_URL = 'http://127.0.0.1:8000/health';

function collectReports(probeUrl, state) {
  const reports = [];
  connectivity.subscribe(probeUrl, isOnline => reports.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);
  return reports;
}

it('probes the server instead of using the system check', () => {
  connectivity.subscribe(PROBE_URL, jest.fn());

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: PROBE_URL,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

it.each([
  ['application/json', true],
  ['text/html', false],
])('maps a 200 response of type %s to reachable %p', async (contentType, expected) => {
  connectivity.subscribe(PROBE_URL, jest.fn());
  const { reachabilityTest } = NetInfo.configure.mock.lastCall[0];

  const response = { ok: true, headers: new Headers({ 'Content-Type': contentType }) };

  expect(await reachabilityTest(response)).toBe(expected);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, [true]],
  [{ isConnected: true, isInternetReachable: false }, [false]],
  [{ isConnected: false, isInternetReachable: null }, [false]],
  [{ isConnected: true, isInternetReachable: null }, []],
])('maps the state %j to the reports %j', (state, expected) => {
  expect(collectReports(PROBE_URL, state)).toEqual(expected);
});

it('follows the network connection while there is no server address', () => {
  const state = { isConnected: true, isInternetReachable: false };

  expect(collectReports('/health', state)).toEqual([true]);
});
