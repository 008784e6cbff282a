import type { ActionError } from './errors';

/** The queue's in-memory coordination state, one per store. */
export interface QueueControl {
  /** Settles when the last read or write of the stored queue has finished. */
  lastOperation: Promise<unknown>;
  runningReplay: Promise<void> | null;
  /** By action ID, the submissions whose form is waiting to show a refusal itself. */
  openSubmissions: Map<string, { refusal: ActionError | null }>;
}

export function createQueueControl(): QueueControl {
  return { lastOperation: Promise.resolve(), runningReplay: null, openSubmissions: new Map() };
}
