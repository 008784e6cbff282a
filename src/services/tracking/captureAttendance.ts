import type { Position } from '@/services/device/location';
import type { AppThunk, RootState } from '@/services/store/types';
import { submitAction } from '@/services/sync';

import { selectAttendanceInputs } from './attendanceState';
import {
  type AccessProblem,
  getAccessProblem,
  isBlockingProblem,
  requestLocationAccess,
} from './locationAccess';

const MAX_POSITION_AGE_MS = 60_000;

export type CaptureResult = 'recorded' | 'recordedWithoutPosition' | 'noPosition' | AccessProblem;

function selectLastContactAt(state: RootState): string | undefined {
  return selectAttendanceInputs(state)?.today.serverTime;
}

/** Needs neither a permission nor a GPS fix, so that the user can always stop the tracking. */
export function checkOutWithoutPosition(): AppThunk<Promise<CaptureResult>> {
  return async (dispatch, getState) => {
    const payload = { lastContactAt: selectLastContactAt(getState()) };
    await dispatch(submitAction({ kind: 'checkOut', payload }));
    return 'recordedWithoutPosition';
  };
}

/**
 * Queues a check-in or check-out at the current position, which is `knownPosition` if that is
 * recent. A check-out is also queued when there is no GPS fix. Rejects if the action could not be
 * stored, or the server refused it at once.
 */
export function captureAttendance(
  kind: 'checkIn' | 'checkOut',
  knownPosition?: Position | null,
): AppThunk<Promise<CaptureResult>> {
  return async (dispatch, getState, { device }) => {
    const problem = getAccessProblem(await dispatch(requestLocationAccess('foreground')));
    if (problem && isBlockingProblem(problem)) return problem;

    const isRecent =
      knownPosition && Math.abs(Date.now() - Date.parse(knownPosition.at)) < MAX_POSITION_AGE_MS;
    const position = isRecent ? knownPosition : await device.location.getCurrentPosition();
    if (!position) return kind === 'checkOut' ? dispatch(checkOutWithoutPosition()) : 'noPosition';

    const { lat, lng, accuracyM, isMocked } = position;
    const lastContactAt = selectLastContactAt(getState());
    const payload = { lat, lng, accuracyM, mocked: isMocked, lastContactAt };
    await dispatch(submitAction({ kind, payload }));
    return 'recorded';
  };
}
