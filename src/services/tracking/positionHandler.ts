import type { Position } from '@/services/device/location';
import { fetchMissedNotifications } from '@/services/notifications/notificationThunks';
import { getOfflineData } from '@/services/offline/useOfflineData';
import type { AppStore } from '@/services/store/createAppStore';
import { selectIsForeground } from '@/services/store/deviceStatusSlice';
import { flushPersistedState } from '@/services/store/persistence';
import type { AppThunk, RootState } from '@/services/store/types';
import { selectPendingCount } from '@/services/sync/selectors';
import { synchronize } from '@/services/sync/synchronize';

import { type AttendanceState, getOpenAttendance } from './attendanceState';
import { getAccessProblem } from './locationAccess';
import { samplePositions } from './sampling';
import { positionsSampled } from './trackingSlice';

const MIN_NOTIFICATION_FETCH_INTERVAL_MS = 25_000;
/** A full synchronization downloads the whole offline cache. */
const MIN_SYNCHRONIZATION_INTERVAL_MS = 5 * 60_000;

function getCurrentTicketId(state: RootState): string | null {
  const tickets = getOfflineData(state, 'activeTickets')?.items ?? [];
  const ticket =
    tickets.find(({ status }) => status === 'in_progress') ??
    tickets.find(({ status }) => status === 'on_the_way');
  return ticket?.id ?? null;
}

/** The first delivery can include a position that the system cached before the check-in. */
function isAfterCheckIn({ at }: Position, { record, clockOffsetMs }: AttendanceState): boolean {
  return !record?.checkInAt || Date.parse(at) + clockOffsetMs >= Date.parse(record.checkInAt);
}

/** Returns whether any of `positions` became a ping. */
function bufferPositions(positions: Position[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const { user } = state.session;
    if (!user) return false;
    const { samples, ...sampling } = samplePositions(state.tracking, positions, {
      intervalSec: user.gpsIntervalSec,
      shouldDetectGaps: getAccessProblem(state.tracking.access) === null,
    });
    const ticketId = getCurrentTicketId(state);
    const pings = samples.map(({ isMocked, ...fix }) => ({ ...fix, mocked: isMocked, ticketId }));
    const { lastPositionAt } = state.tracking;
    // iOS delivers a position every second, and each dispatch would rewrite the stored buffer.
    const isRedundant =
      pings.length === 0 &&
      lastPositionAt !== null &&
      Math.abs(Date.now() - Date.parse(lastPositionAt)) < user.gpsIntervalSec * 1000;
    if (!isRedundant) dispatch(positionsSampled({ ...sampling, userId: user.id, pings }));
    return pings.length > 0;
  };
}

/** Returns a function that is true at most once every `intervalMs`. */
function createRateLimiter(intervalMs: number): () => boolean {
  let lastTime = -Infinity;
  return () => {
    if (Math.abs(Date.now() - lastTime) < intervalMs) return false;
    lastTime = Date.now();
    return true;
  };
}

/** Returns the listener for positions. It resolves when its work is on disk. */
export function createPositionHandler(store: AppStore, uploadPings: () => Promise<void>) {
  const canFetchNotifications = createRateLimiter(MIN_NOTIFICATION_FETCH_INTERVAL_MS);
  const canSynchronize = createRateLimiter(MIN_SYNCHRONIZATION_INTERVAL_MS);

  /** In the background the push connection and the queue's timers may be suspended. */
  async function synchronizeInBackground(): Promise<void> {
    if (selectIsForeground(store.getState()) || !canFetchNotifications()) return;
    const isFullRunDue = canSynchronize() || selectPendingCount(store.getState()) > 0;
    await store.dispatch(isFullRunDue ? synchronize() : fetchMissedNotifications());
  }

  return async function handlePositions(positions: Position[]): Promise<void> {
    const attendance = getOpenAttendance(store.getState());
    if (!attendance) return;
    const workPositions = positions.filter(position => isAfterCheckIn(position, attendance));
    const hasNewPings = store.dispatch(bufferPositions(workPositions));
    if (hasNewPings) await store.dispatch(flushPersistedState());
    await Promise.all([hasNewPings && uploadPings(), synchronizeInBackground()]);
    await store.dispatch(flushPersistedState());
  };
}
