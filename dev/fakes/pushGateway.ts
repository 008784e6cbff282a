import { createEmitter } from '@/services/device/createEmitter';
import type { PushGateway, PushMessage } from '@/services/device/push';

export interface FakePushGateway extends PushGateway {
  /** The registered session token, or null. */
  getToken(): string | null;
  /** Delivers `message` as the server would: only while a session is registered. */
  emitMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  let registeredToken: string | null = null;

  return {
    register(token) {
      registeredToken = token;
    },
    unregister() {
      registeredToken = null;
    },
    onMessage: messages.subscribe,
    getToken: () => registeredToken,
    emitMessage(message) {
      if (registeredToken) void messages.emit(message);
    },
  };
}
