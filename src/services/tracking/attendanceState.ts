/** Derives the user's attendance from the cached response and the queue, so that it works offline. */

import type { AttendanceRecordResponse, AttendanceToday, WorkDay } from '@/services/api';
import { selectSnapshot } from '@/services/offline/offlineCacheApi';
import type { RootState } from '@/services/store/types';
import { selectPendingActions } from '@/services/sync/selectors';
import type { PendingAction } from '@/services/sync/types';
import { addDays } from '@/shared/format/dates';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** The fields of a record that the phone can compute before the server has answered. */
export type LocalRecord = Pick<
  AttendanceRecordResponse,
  | 'date'
  | 'status'
  | 'lateMinutes'
  | 'checkInAt'
  | 'checkOutAt'
  | 'checkOutSource'
  | 'reminderAt'
  | 'automaticCheckOutAt'
>;

export interface AttendanceInputs {
  today: AttendanceToday;
  /** When `today` arrived, on the phone's clock. */
  fetchedAt: number;
  pendingActions: PendingAction[];
}

/** Every time in it is on the server's clock. */
export interface AttendanceState {
  phase: 'notCheckedIn' | 'checkedIn' | 'checkedOut';
  now: number;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  workDay: WorkDay;
  /** The open record, which may be of the previous date, or else the record of `workDay`. */
  record: LocalRecord | null;
  isPending: boolean;
}

function toIsoString(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

/** Beyond the last of `days`, repeats that date's shift. */
function getWorkDay({ days }: AttendanceToday, timestamp: number): WorkDay {
  const workDay = days.find(day => timestamp < Date.parse(day.dayEndAt));
  if (workDay) return workDay;
  const lastDay = days.at(-1) as WorkDay;
  const dayCount = Math.floor((timestamp - Date.parse(lastDay.dayStartAt)) / DAY_MS);
  const advanceTime = (time: string) => toIsoString(Date.parse(time) + dayCount * DAY_MS);
  return {
    date: addDays(lastDay.date, dayCount),
    dayStartAt: advanceTime(lastDay.dayStartAt),
    dayEndAt: advanceTime(lastDay.dayEndAt),
    shiftStartAt: advanceTime(lastDay.shiftStartAt),
    graceEndAt: advanceTime(lastDay.graceEndAt),
    shiftEndAt: advanceTime(lastDay.shiftEndAt),
    dayOff: null,
  };
}

export function getLateMinutes(workDay: WorkDay, timestamp: number): number {
  if (workDay.dayOff) return 0;
  return Math.max(0, Math.floor((timestamp - Date.parse(workDay.graceEndAt)) / MINUTE_MS));
}

function createRecord(today: AttendanceToday, checkInTimestamp: number): LocalRecord {
  const workDay = getWorkDay(today, checkInTimestamp);
  const shiftEnd = Date.parse(workDay.shiftEndAt);
  const lateMinutes = getLateMinutes(workDay, checkInTimestamp);
  const closeDelayMs = today.automaticCheckOutDelayMinutes * MINUTE_MS;
  return {
    date: workDay.date,
    status: lateMinutes > 0 ? 'late' : 'on_time',
    lateMinutes,
    checkInAt: toIsoString(checkInTimestamp),
    checkOutAt: null,
    checkOutSource: null,
    reminderAt: checkInTimestamp < shiftEnd ? workDay.shiftEndAt : null,
    automaticCheckOutAt: toIsoString(Math.max(checkInTimestamp, shiftEnd) + closeDelayMs),
  };
}

function applyCapture(
  today: AttendanceToday,
  record: LocalRecord | null,
  kind: 'checkIn' | 'checkOut',
  timestamp: number,
): LocalRecord | null {
  if (kind === 'checkIn') {
    const newRecord = createRecord(today, timestamp);
    return record?.checkInAt && record.date >= newRecord.date ? record : newRecord;
  }
  if (!record?.checkInAt) return record;
  if (record.checkOutAt && record.checkOutSource !== 'automatic') return record;
  // A queued check-out must stop the tracking even if the phone's clock has moved back.
  const checkOutAt = toIsoString(Math.max(timestamp, Date.parse(record.checkInAt)));
  return { ...record, checkOutAt, checkOutSource: 'offline' };
}

function closeIfOverdue(record: LocalRecord, now: number): LocalRecord {
  const deadline = record.automaticCheckOutAt;
  if (record.checkOutAt || !deadline || now < Date.parse(deadline)) return record;
  return { ...record, checkOutAt: deadline, checkOutSource: 'automatic' };
}

export function getAttendanceState(inputs: AttendanceInputs, deviceTime: number): AttendanceState {
  const { today, fetchedAt, pendingActions } = inputs;
  const clockOffsetMs = Date.parse(today.serverTime) - fetchedAt;
  const now = deviceTime + clockOffsetMs;
  const workDay = getWorkDay(today, now);
  const captures = pendingActions.filter(
    action => action.kind === 'checkIn' || action.kind === 'checkOut',
  );
  const capturedRecord = captures.reduce<LocalRecord | null>(
    (record, { kind, createdAt }) =>
      applyCapture(today, record, kind, Date.parse(createdAt) + clockOffsetMs),
    today.record,
  );
  const lastRecord = capturedRecord && closeIfOverdue(capturedRecord, now);
  const isOpen = Boolean(lastRecord?.checkInAt && !lastRecord.checkOutAt);
  const record = lastRecord && (isOpen || lastRecord.date >= workDay.date) ? lastRecord : null;
  const closedPhase = record?.checkInAt ? 'checkedOut' : 'notCheckedIn';
  const phase = isOpen ? 'checkedIn' : closedPhase;
  return { phase, now, clockOffsetMs, workDay, record, isPending: captures.length > 0 };
}

export function selectAttendanceInputs(state: RootState): AttendanceInputs | undefined {
  // An employee who was made an administrator still has a snapshot, which is never refreshed.
  if (state.session.user?.role === 'admin') return undefined;
  const snapshot = selectSnapshot(state, 'attendanceToday');
  return (
    snapshot && {
      today: snapshot.data as AttendanceToday,
      fetchedAt: snapshot.fetchedAt,
      pendingActions: selectPendingActions(state),
    }
  );
}

/** Returns the attendance at this moment if the user is checked in, and otherwise undefined. */
export function getOpenAttendance(state: RootState): AttendanceState | undefined {
  const inputs = selectAttendanceInputs(state);
  const attendance = inputs && getAttendanceState(inputs, Date.now());
  return attendance?.phase === 'checkedIn' ? attendance : undefined;
}
