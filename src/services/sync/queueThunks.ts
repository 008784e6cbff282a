/** What screens do with the queue. Each thunk rejects with an `ActionError` if it changed nothing. */
import { nanoid } from '@reduxjs/toolkit';

import { isApiError } from '@/services/api/errors';
import { selectUserId } from '@/services/session/sessionSlice';
import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { reportFailure } from '@/services/store/reportFailure';
import type { AppThunk } from '@/services/store/types';

import { commitQueue, loadQueue } from './commit';
import { type ActionError, createQueueError } from './errors';
import { replayQueue } from './replay';
import { selectActionById } from './selectors';
import {
  appendAction,
  createPendingAction,
  findAction,
  markRejected,
  markRetried,
  removeAction,
} from './transitions';
import type { NewAction, PendingAction, Queue } from './types';

/** Android cannot read back a stored value of more than about 2 MB. */
const MAX_QUEUE_JSON_LENGTH = 1_000_000;
const SUBMISSION_TIMEOUT_MS = 5_000;

function appendWithinLimit(queue: Queue, newActions: PendingAction[]): Queue {
  const nextQueue = newActions.reduce(appendAction, queue);
  const unsentActions = nextQueue.actions.filter(action => action.status !== 'delivered');
  if (JSON.stringify(unsentActions).length > MAX_QUEUE_JSON_LENGTH) {
    throw createQueueError('queue_full');
  }
  return nextQueue;
}

function storeActions(newActions: (NewAction & { id: string })[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const userId = selectUserId(getState());
    if (!userId) throw new Error('Enqueueing an action requires a signed-in user');
    const createdAt = new Date().toISOString();
    const savedFileNames: string[] = [];
    try {
      const actions: PendingAction[] = [];
      for (const { id, photoUri, ...input } of newActions) {
        const photoFileName = photoUri ? `${id}.jpg` : null;
        if (photoUri && photoFileName) {
          await device.files.saveDurableFile(photoUri, photoFileName);
          savedFileNames.push(photoFileName);
        }
        actions.push(createPendingAction(input, { id, userId, createdAt, photoFileName }));
      }
      await dispatch(loadQueue());
      await dispatch(commitQueue(queue => appendWithinLimit(queue, actions)));
    } catch (error) {
      const deletions = savedFileNames.map(fileName => device.files.deleteDurableFile(fileName));
      await Promise.all(deletions).catch(reportFailure(device));
      throw isApiError(error) ? error : createQueueError('queue_write_failed');
    }
  };
}

/** Stores all of `newActions` or none, and resolves to their IDs once they are on disk. */
export function enqueueActions(newActions: NewAction[]): AppThunk<Promise<string[]>> {
  return async dispatch => {
    const actions = newActions.map(action => ({ ...action, id: nanoid() }));
    await dispatch(storeActions(actions));
    return actions.map(action => action.id);
  };
}

/** Resolves to the action's ID once it is on disk. */
export function enqueueAction(newAction: NewAction): AppThunk<Promise<string>> {
  return async dispatch => {
    const id = nanoid();
    await dispatch(storeActions([{ ...newAction, id }]));
    return id;
  };
}

function waitAtMost(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(resolve).finally(() => clearTimeout(timer));
  });
}

/**
 * Like `enqueueAction`, for a form that shows a refusal itself. While online it also waits briefly
 * for the server. A refusal in that time rejects, and leaves no "Not sent" entry and no follow-up.
 */
export function submitAction(newAction: NewAction): AppThunk<Promise<string>> {
  return async (dispatch, getState, { queueControl }) => {
    const id = nanoid();
    const submission = { refusal: null as ActionError | null };
    queueControl.openSubmissions.set(id, submission);
    try {
      await dispatch(storeActions([{ ...newAction, id }]));
      if (selectIsOnline(getState())) {
        await waitAtMost(dispatch(replayQueue()), SUBMISSION_TIMEOUT_MS);
      }
    } finally {
      queueControl.openSubmissions.delete(id);
    }
    if (!submission.refusal) return id;
    await queueControl.lastOperation;
    // If the removal could not be written, the action is still pending and must not be entered again.
    if (selectActionById(getState(), id)) return id;
    throw submission.refusal;
  };
}

/** Moves a pending action to "Not sent", so that the actions behind it can go. */
export function stopAction(actionId: string): AppThunk<Promise<void>> {
  return commitQueue(queue => markRejected(queue, actionId, 'stopped_by_user'));
}

/** Deletes a pending action with its photo, unless the server may have recorded it. */
export function discardAction(actionId: string): AppThunk<Promise<void>> {
  return commitQueue(queue => {
    const action = findAction(queue, actionId);
    if (action?.status === 'delivered' || action?.isInDoubt) {
      throw createQueueError('action_already_sent');
    }
    return removeAction(queue, actionId);
  });
}

export function retryAction(actionId: string): AppThunk<Promise<void>> {
  return commitQueue(queue => markRetried(queue, actionId));
}

/** Deletes an action in "Not sent", with its photo. */
export function dismissAction(actionId: string): AppThunk<Promise<void>> {
  return commitQueue(queue =>
    findAction(queue, actionId)?.status === 'rejected' ? removeAction(queue, actionId) : queue,
  );
}
