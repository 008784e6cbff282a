import { useOfflineData } from '@/services/offline/useOfflineData';
import { usePendingActions } from '@/services/sync';
import { type AttendanceState, getAttendanceState } from '@/services/tracking/attendanceState';
import { useNow } from '@/shared/hooks/useNow';
import type { DataQuery } from '@/shared/ui/QueryContent';

/** The signed-in employee's attendance, recomputed every `refreshIntervalMs`. */
export function useAttendance(refreshIntervalMs = 15_000): DataQuery<AttendanceState> {
  const query = useOfflineData('attendanceToday');
  const pendingActions = usePendingActions();
  const now = useNow(refreshIntervalMs);
  const { data: today, fulfilledTimeStamp: fetchedAt = now } = query;
  // `now` may be one interval behind a response that has just arrived.
  const deviceTime = Math.max(now, fetchedAt);
  return {
    ...query,
    data: today && getAttendanceState({ today, fetchedAt, pendingActions }, deviceTime),
  };
}
