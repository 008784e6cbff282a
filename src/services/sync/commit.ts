import { reportFailure } from '@/services/store/reportFailure';
import type { AppThunk } from '@/services/store/types';

import { createQueueError } from './errors';
import type { QueueControl } from './queueControl';
import { queueStored } from './queueSlice';
import { EMPTY_QUEUE, readQueue, setAsideStoredQueue, writeQueue } from './queueStorage';
import type { Queue } from './types';

function runExclusively(control: QueueControl, operation: () => Promise<void>): Promise<void> {
  const result = control.lastOperation.then(operation);
  control.lastOperation = result.catch(() => undefined);
  return result;
}

function listPhotoFileNames(queue: Queue): string[] {
  return queue.actions.flatMap(action => action.photoFileName ?? []);
}

/** Reads the stored queue unless it is loaded. After a failure, `selectIsQueueUnreadable` holds. */
export function loadQueue(): AppThunk<Promise<void>> {
  return (dispatch, getState, { device, queueControl }) =>
    runExclusively(queueControl, async () => {
      if (!getState().queue.stored) dispatch(queueStored(await readQueue(device.storage)));
    }).catch(reportFailure(device));
}

/** Replaces an unreadable queue with an empty one, at the user's request. A copy is kept. */
export function resetUnreadableQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, queueControl }) => {
    await dispatch(loadQueue());
    await runExclusively(queueControl, async () => {
      if (getState().queue.stored) return;
      await setAsideStoredQueue(device.storage);
      dispatch(queueStored(EMPTY_QUEUE));
    });
  };
}

/**
 * Writes `transition`'s result to disk, and only then to the store. Rejects with an `ActionError`
 * and changes nothing if the queue is unreadable, `transition` throws one, or the write fails.
 */
export function commitQueue(transition: (queue: Queue) => Queue): AppThunk<Promise<void>> {
  return (dispatch, getState, { device, queueControl }) =>
    runExclusively(queueControl, async () => {
      const previousQueue = getState().queue.stored;
      if (!previousQueue) throw createQueueError('queue_unreadable');
      const queue = transition(previousQueue);
      await writeQueue(device.storage, queue).catch(() => {
        throw createQueueError('queue_write_failed');
      });
      dispatch(queueStored(queue));

      const retainedFileNames = listPhotoFileNames(queue);
      for (const fileName of listPhotoFileNames(previousQueue)) {
        if (retainedFileNames.includes(fileName)) continue;
        await device.files.deleteDurableFile(fileName).catch(reportFailure(device));
      }
    });
}
