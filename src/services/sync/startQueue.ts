import { getBackoffDelayMs } from '@/services/push/backoff';
import type { AppStore } from '@/services/store/createAppStore';
import type { RootState } from '@/services/store/types';
import { watchState } from '@/services/store/watchState';

import { replayQueue } from './replay';
import { selectPendingActions } from './selectors';

const MAX_RETRY_DELAY_MS = 60_000;

function selectNextActionId(state: RootState): string | undefined {
  return state.deviceStatus.isOnline ? selectPendingActions(state)[0]?.id : undefined;
}

/** Replays now, and again with backoff, until the returned function is called. */
function replayRepeatedly(store: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function replay(attemptCount: number): Promise<void> {
    await store.dispatch(replayQueue());
    if (isStopped) return;
    const delayMs = getBackoffDelayMs(attemptCount, MAX_RETRY_DELAY_MS);
    timer = setTimeout(() => void replay(attemptCount + 1), delayMs);
  }

  void replay(1);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** Replays whenever the phone is online and the signed-in user has a pending action. */
export function startQueue(store: AppStore): () => void {
  return watchState(store, selectNextActionId, actionId =>
    actionId ? replayRepeatedly(store) : undefined,
  );
}
