import { REQUEST_TIMEOUT_MS } from '@/config';
import { createEmitter } from '@/services/device/createEmitter';
import type { PushGateway, PushMessage } from '@/services/device/push';

import { getBackoffDelayMs } from './backoff';

/** The server sends a ping every 25 s, so this allows for one lost ping. */
const IDLE_TIMEOUT_MS = 60_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODES = [4401, 4403];

type ServerMessage = PushMessage | { type: 'ping' };

/** Keeps a connection to `url` open until the session ends or the returned function is called. */
function maintainConnection(
  url: string,
  token: string,
  emitMessage: (message: PushMessage) => void,
): () => void {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(openSocket, getBackoffDelayMs(failureCount, MAX_RECONNECT_DELAY_MS));
  }

  function handleMessage(message: ServerMessage): void {
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (message.type === 'ready') failureCount = 0;
    if (message.type !== 'ping') emitMessage(message);
  }

  function handleClose(code: number): void {
    if (!SESSION_ENDED_CLOSE_CODES.includes(code)) return scheduleReconnect();
    closeSocket();
    emitMessage({ type: 'sessionEnded' });
  }

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = event => handleMessage(JSON.parse(event.data) as ServerMessage);
    socket.onclose = event => handleClose(event.code);
    restartTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
  }

  openSocket();
  return closeSocket;
}

export function createWebSocketPushGateway(): PushGateway {
  const messages = createEmitter<PushMessage>();
  let disconnect: (() => void) | undefined;

  return {
    register(token, serverUrl) {
      disconnect?.();
      const url = `${serverUrl.replace(/^http/i, 'ws')}/live-updates`;
      disconnect = maintainConnection(url, token, message => void messages.emit(message));
    },
    unregister() {
      disconnect?.();
    },
    onMessage: messages.subscribe,
  };
}
