import type { NotificationResponse } from '@/services/api';

export type PushMessage =
  /** The gateway has connected or reconnected; messages sent before this were missed. */
  | { type: 'ready' }
  /** The server closed the connection because its session has ended. */
  | { type: 'sessionEnded' }
  | { type: 'notification'; notification: NotificationResponse }
  | { type: 'invalidation'; tags: string[] };

export interface PushGateway {
  /** Starts receiving the messages of the session `token`, replacing any earlier registration. */
  register(token: string, serverUrl: string): void;
  unregister(): void;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
