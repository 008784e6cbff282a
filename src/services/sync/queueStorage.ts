/**
 * The queue's stored form. It uses redux-persist without `persistReducer`, which writes after the
 * state has changed, hides a failed write, and overwrites a value that it could not read.
 */
import { createPersistoid, getStoredState } from 'redux-persist';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/device/types';

import { ACTION_KINDS } from './actions';
import type { Queue, QueuedAction } from './types';

const PERSIST_KEY = 'queue';
/** A change of `Queue` or of a payload that older data does not satisfy needs a migration. */
const FORMAT_VERSION = 1;

const STORAGE_KEY = `persist:${PERSIST_KEY}`;
export const EMPTY_QUEUE: Queue = { actions: [], deliveryCount: 0 };

const storedQueueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  deliveryCount: z.number(),
  actions: z.array(
    z.looseObject({
      id: z.string(),
      userId: z.string(),
      kind: z.enum(ACTION_KINDS),
      status: z.enum(['pending', 'rejected', 'delivered']),
      payload: z.looseObject({}),
    }),
  ),
});

/** Rejects if the storage fails, or holds anything but a queue of `FORMAT_VERSION`. */
export async function readQueue(storage: KeyValueStorage): Promise<Queue> {
  const storedState = await getStoredState({ key: PERSIST_KEY, storage });
  if (storedState === undefined) return EMPTY_QUEUE;
  const { actions, deliveryCount } = storedQueueSchema.parse(storedState);
  return { actions: actions as unknown as QueuedAction[], deliveryCount };
}

export function writeQueue(storage: KeyValueStorage, queue: Queue): Promise<void> {
  return new Promise((resolve, reject) => {
    // `flush` resolves even after a failed write, but by then `writeFailHandler` has rejected.
    const persistoid = createPersistoid({ key: PERSIST_KEY, storage, writeFailHandler: reject });
    persistoid.update({ version: FORMAT_VERSION, ...queue });
    persistoid.flush().then(() => resolve(), reject);
  });
}

/** Moves the stored text, whatever it holds, to a key of its own. */
export async function setAsideStoredQueue(storage: KeyValueStorage): Promise<void> {
  const storedText = await storage.getItem(STORAGE_KEY);
  if (storedText) await storage.setItem(`${STORAGE_KEY}:unreadable:${Date.now()}`, storedText);
  await storage.removeItem(STORAGE_KEY);
}
