import { api, type LocationPingCreate, type LocationPingReceipt } from '@/services/api';
import { sendAuthorizedRequest } from '@/services/api/authorizedRequest';
import { selectUserId, userRefreshed } from '@/services/session/sessionSlice';
import type { AppStore } from '@/services/store/createAppStore';
import type { AppThunk, RootState } from '@/services/store/types';
import { isRefusal } from '@/services/sync/errors';
import { selectPendingActions } from '@/services/sync/selectors';

import { getOpenAttendance } from './attendanceState';
import { pingsSettled, selectBufferedPings } from './trackingSlice';

export const PING_BATCH_SIZE = 200;

/** The server would drop pings that arrive before their check-in. */
export function selectCanUploadPings(state: RootState): boolean {
  const { userId, pings } = state.tracking;
  if (pings.length === 0 || userId !== selectUserId(state)) return false;
  return !selectPendingActions(state).some(action => action.kind === 'checkIn');
}

function applyReceipt({ gpsIntervalSec, isCheckedIn }: LocationPingReceipt): AppThunk {
  return (dispatch, getState) => {
    const { user } = getState().session;
    if (user && user.gpsIntervalSec !== gpsIntervalSec) {
      dispatch(userRefreshed({ ...user, gpsIntervalSec }));
    }
    if (!isCheckedIn && getOpenAttendance(getState())) {
      dispatch(api.util.invalidateTags(['attendance']));
    }
  };
}

/** Resolves to false if `pings` must be sent again. A refused batch is dropped. */
function sendBatch(pings: LocationPingCreate[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, extra) => {
    const { signInCount } = getState().session;
    const result = await sendAuthorizedRequest(
      { dispatch, getState, extra },
      { url: '/location-pings', method: 'POST', body: { pings } },
    );
    const receipt = result.error ? null : (result.data as LocationPingReceipt | null);
    const isSettled = result.error
      ? isRefusal(result.error)
      : typeof receipt?.acceptedCount === 'number';
    if (!isSettled || getState().session.signInCount !== signInCount) return false;
    dispatch(pingsSettled(pings.map(ping => ping.at)));
    if (receipt) dispatch(applyReceipt(receipt));
    return true;
  };
}

/** Returns a function that sends the buffer until a batch fails, or joins the running upload. */
export function createPingUploader(store: AppStore): () => Promise<void> {
  let runningUpload: Promise<void> | null = null;

  async function sendBatches(): Promise<void> {
    while (selectCanUploadPings(store.getState())) {
      const pings = selectBufferedPings(store.getState()).slice(0, PING_BATCH_SIZE);
      if (!(await store.dispatch(sendBatch(pings)))) return;
    }
  }

  return () => (runningUpload ??= sendBatches().finally(() => (runningUpload = null)));
}
