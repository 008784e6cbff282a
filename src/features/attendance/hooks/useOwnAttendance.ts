import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { useGetAttendanceMonthQuery } from '@/services/api';
import { useAttendance } from '@/shared/attendance/useAttendance';
import { toPeriod } from '@/shared/format/dates';

const CLOCK_INTERVAL_MS = 1_000;

export function useOwnAttendance() {
  const todayQuery = useAttendance(CLOCK_INTERVAL_MS);
  const [selectedMonth, setMonth] = useState<string>();
  const currentMonth = toPeriod(todayQuery.data?.workDay.date);
  const month = selectedMonth ?? currentMonth;
  const monthQuery = useGetAttendanceMonthQuery(todayQuery.data ? { month } : skipToken);

  function refetch() {
    return Promise.all([todayQuery.refetch(), todayQuery.data && monthQuery.refetch()]);
  }

  return { todayQuery: { ...todayQuery, refetch }, monthQuery, month, currentMonth, setMonth };
}
