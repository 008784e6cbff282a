import type { Position } from '@/services/device/location';
import type { AppThunk } from '@/services/store/types';
import { submitAction } from '@/services/sync';

import { selectAttendanceInputs } from './attendanceState';
import {
  type AccessProblem,
  getAccessProblem,
  isBlockingProblem,
  requestLocationAccess,
} from './locationAccess';

const MAX_POSITION_AGE_MS = 60_000;

export type CaptureResult = 'recorded' | 'noPosition' | AccessProblem;

/**
 * Queues a check-in or check-out at the current position, which is `knownPosition` if that is
 * recent. Rejects if the action could not be stored, or the server refused it at once.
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
    if (!position) return 'noPosition';

    const { lat, lng, accuracyM, isMocked } = position;
    const lastContactAt = selectAttendanceInputs(getState())?.today.serverTime;
    const payload = { lat, lng, accuracyM, mocked: isMocked, lastContactAt };
    await dispatch(submitAction({ kind, payload }));
    return 'recorded';
  };
}
