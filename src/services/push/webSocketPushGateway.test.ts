import { createWebSocketPushGateway } from './webSocketPushGateway';

let sockets, gateway, handler;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function receiveMessage(message) {
  sockets.at(-1).onmessage({ data: JSON.stringify(message) });
}

function closeConnection(code = 1006) {
  sockets.at(-1).onclose({ code });
}

function measureReconnectDelayMs() {
  const closedAt = Date.now();
  closeConnection();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  sockets = [];
  handler = jest.fn();
  gateway = createWebSocketPushGateway();
  gateway.onMessage(handler);
  gateway.register('secret', 'https://localhost');
});

afterEach(() => gateway.unregister());

it('sends the token as the first message, not in the URL', () => {
  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://localhost/live-updates');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it('forwards every message but pings', () => {
  receiveMessage({ type: 'ready' });
  receiveMessage({ type: 'ping' });

  expect(handler.mock.calls).toEqual([[{ type: 'ready' }]]);
});

it('doubles the reconnect delay up to a limit', () => {
  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('resets the reconnect delay once the server is ready', () => {
  Array.from({ length: 3 }, measureReconnectDelayMs);

  receiveMessage({ type: 'ready' });

  expect(measureReconnectDelayMs()).toBe(500);
});

it('reconnects when the pings stop', () => {
  receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(61_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('stays connected while pings arrive', () => {
  for (let count = 0; count < 10; count += 1) {
    receiveMessage({ type: 'ping' });
    jest.advanceTimersByTime(25_000);
  }

  expect(sockets).toHaveLength(1);
});

it.each([4401, 4403])('reports the end of the session, and stays closed, after code %i', code => {
  closeConnection(code);

  jest.advanceTimersByTime(120_000);

  expect(handler.mock.calls).toEqual([[{ type: 'sessionEnded' }]]);
  expect(sockets).toHaveLength(1);
});

it('does not reconnect after unregister', () => {
  closeConnection();

  gateway.unregister();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
