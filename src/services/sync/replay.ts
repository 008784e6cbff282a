import { api } from '@/services/api';
import { isApiError } from '@/services/api/errors';
import type { Tag } from '@/services/api/tags';
import { reportFailure } from '@/services/store/reportFailure';
import type { AppThunk, StoreApi } from '@/services/store/types';

import { AttemptInterruptedError, createActionClient } from './actionClient';
import { getActionDefinition } from './actions';
import { commitQueue } from './commit';
import { type ActionError, createQueueError, isRefusal } from './errors';
import { replayingChanged } from './queueSlice';
import { selectPendingActions } from './selectors';
import { markDelivered, markRefused, removeAction, updateAction } from './transitions';
import type { PendingAction, Queue } from './types';

type Outcome = 'settled' | 'failed';

function recordFailure(queue: Queue, action: PendingAction, error: ActionError): Queue {
  // An error from the API shows that this attempt was not recorded, but not that no earlier one was.
  const doubt = error.status === null ? {} : { isInDoubt: action.isInDoubt };
  const fields = {
    attempts: action.attempts + 1,
    errorCode: error.code,
    errorDetails: error.details,
    ...doubt,
  };
  return updateAction(queue, action.id, fields);
}

async function handleFailure(
  { dispatch, extra }: StoreApi,
  action: PendingAction,
  error: ActionError,
): Promise<Outcome> {
  if (!isRefusal(error)) {
    await dispatch(commitQueue(queue => recordFailure(queue, action, error)));
    return 'failed';
  }
  const submission = extra.queueControl.openSubmissions.get(action.id);
  if (submission) submission.refusal = error;
  await dispatch(
    commitQueue(queue =>
      submission
        ? removeAction(queue, action.id)
        : markRefused(recordFailure(queue, action, error), action.id, error.code),
    ),
  );
  return 'settled';
}

async function attemptAction(store: StoreApi, action: PendingAction): Promise<Outcome> {
  let response: unknown;
  try {
    const client = createActionClient(store, action);
    response = await getActionDefinition(action.kind).send(action.payload, client);
  } catch (error) {
    if (error instanceof AttemptInterruptedError) return 'settled';
    if (isApiError(error)) return handleFailure(store, action, error);
    reportFailure(store.extra.device)(error);
    return handleFailure(store, action, createQueueError('unknown'));
  }
  await store.dispatch(commitQueue(queue => markDelivered(queue, action.id, response)));
  return 'settled';
}

async function runReplayLoop(store: StoreApi): Promise<void> {
  const { dispatch, getState, extra } = store;
  const changedTags = new Set<Tag>();
  dispatch(replayingChanged(true));
  try {
    for (;;) {
      const [action] = selectPendingActions(getState());
      if (!action || (await attemptAction(store, action)) === 'failed') break;
      getActionDefinition(action.kind).tags.forEach(tag => changedTags.add(tag));
    }
  } catch (error) {
    // The outcome could not be stored. The action is still pending, and its key makes a repeat safe.
    reportFailure(extra.device)(error);
  }
  extra.queueControl.runningReplay = null;
  dispatch(replayingChanged(false));
  if (changedTags.size > 0) dispatch(api.util.invalidateTags([...changedTags]));
}

/**
 * Sends the signed-in user's pending actions in order, until none is left or an attempt fails.
 * Joins a replay that is already running. Never rejects.
 */
export function replayQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const { queueControl } = extra;
    if (selectPendingActions(getState()).length > 0) {
      // The loop starts after this assignment, since its dispatches can call `replayQueue` again.
      queueControl.runningReplay ??= Promise.resolve().then(() =>
        runReplayLoop({ dispatch, getState, extra }),
      );
    }
    await queueControl.runningReplay;
  };
}
