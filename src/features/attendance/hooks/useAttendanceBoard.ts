import { useMemo, useState } from 'react';

import type { AttendanceBoard, AttendanceBoardCounts, AttendanceBoardFilter } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { usePollingInterval } from '@/shared/hooks/usePollingInterval';

/** "Not yet" becomes "absent" with time alone, and the date changes at midnight. */
const POLLING_INTERVAL_MS = 60_000;

export type BoardFilter = AttendanceBoardFilter | 'all';

function countStaff(counts: AttendanceBoardCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

function listFilterCounts(counts: AttendanceBoardCounts): { value: BoardFilter; count: number }[] {
  return [
    { value: 'all', count: countStaff(counts) },
    { value: 'checked_in', count: counts.onTime + counts.late },
    { value: 'late', count: counts.late },
    { value: 'not_yet', count: counts.notYet },
    { value: 'absent', count: counts.absent },
    { value: 'on_leave', count: counts.onLeave },
    { value: 'day_off', count: counts.dayOff },
  ];
}

export function useAttendanceBoard(initialFilter: BoardFilter = 'all') {
  const [filter, setFilter] = useState(initialFilter);
  const pollingInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const query = usePagedQuery(
    'getAttendanceBoard',
    { state: filter === 'all' ? null : filter },
    { pollingInterval },
  );
  const items = useMemo(
    () => query.items?.map(item => ({ ...item, id: item.user.id })),
    [query.items],
  );
  // The counts are the same for every filter, so the chips remain while another filter loads.
  const [board, setBoard] = useState<AttendanceBoard>();
  if (query.firstPage && query.firstPage !== board) setBoard(query.firstPage);

  const filterCounts = (board ? listFilterCounts(board.counts) : []).filter(
    ({ value, count }) => value !== 'day_off' || count > 0 || value === filter,
  );
  const hasStaff = board !== undefined && countStaff(board.counts) > 0;
  return { query: { ...query, items }, board, hasStaff, filter, setFilter, filterCounts };
}

export type AttendanceBoardModel = ReturnType<typeof useAttendanceBoard>;
