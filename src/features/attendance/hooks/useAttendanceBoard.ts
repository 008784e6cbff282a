import { useState } from 'react';

import {
  type AttendanceBoardItem,
  type AttendanceBoardState,
  useGetAttendanceBoardQuery,
} from '@/services/api';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

/** "Not yet" becomes "absent" with time alone, and the date changes at midnight. */
const POLLING_INTERVAL_MS = 60_000;
const FILTERS = ['all', 'checked_in', 'late', 'not_yet', 'absent', 'on_leave', 'day_off'] as const;

export type BoardFilter = (typeof FILTERS)[number];

function matchesFilter(state: AttendanceBoardState, filter: BoardFilter): boolean {
  if (filter === 'checked_in') return state === 'on_time' || state === 'late';
  return filter === 'all' || state === filter;
}

export function useAttendanceBoard(initialFilter: BoardFilter = 'all') {
  const [filter, setFilter] = useState(initialFilter);
  const pollingInterval = useIsScreenActive() ? POLLING_INTERVAL_MS : 0;
  const query = useGetAttendanceBoardQuery(undefined, { pollingInterval });

  function listItems(value: BoardFilter): AttendanceBoardItem[] {
    return query.data?.items.filter(item => matchesFilter(item.state, value)) ?? [];
  }

  const filterCounts = FILTERS.map(value => ({ value, count: listItems(value).length })).filter(
    ({ value, count }) => value !== 'day_off' || count > 0 || value === filter,
  );
  const items = query.data && listItems(filter).map(item => ({ ...item, id: item.user.id }));
  return { query: { ...query, items }, filter, setFilter, filterCounts };
}

export type AttendanceBoardModel = ReturnType<typeof useAttendanceBoard>;
