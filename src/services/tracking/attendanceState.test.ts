import type { AttendanceRecordResponse } from '@/services/api';
import type { PendingAction } from '@/services/sync';

import { getAttendanceState } from './attendanceState';
import { buildRecord, buildToday, toInstant } from '../../../test/attendance/buildAttendance';

interface Scenario {
  now: string;
  record?: AttendanceRecordResponse;
  captures?: [kind: 'checkIn' | 'checkOut', createdAt: string][];
  /** The phone's time when the server's was 07:00. */
  fetchedAt?: string;
}

function getState({ now, record, captures = [], fetchedAt = toInstant('07:00') }: Scenario) {
  const today = buildToday({ serverTime: toInstant('07:00'), record: record ?? null });
  const pendingActions = captures.map(
    ([kind, createdAt]) => ({ kind, createdAt }) as PendingAction,
  );
  const inputs = { today, pendingActions, fetchedAt: Date.parse(fetchedAt) };
  return getAttendanceState(inputs, Date.parse(now));
}

it.each([
  ['08:15', 'on_time', 0],
  ['08:20', 'late', 5],
])('rates a pending check-in at %s as %s', (time, status, lateMinutes) => {
  const state = getState({ now: toInstant('09:00'), captures: [['checkIn', toInstant(time)]] });

  expect(state).toMatchObject({
    phase: 'checkedIn',
    isPending: true,
    record: { status, lateMinutes },
  });
});

it("corrects a pending check-in by the phone clock's offset", () => {
  const { record } = getState({
    fetchedAt: toInstant('06:00'),
    now: toInstant('07:30'),
    captures: [['checkIn', toInstant('07:20')]],
  });

  expect(record).toMatchObject({ checkInAt: toInstant('08:20'), lateMinutes: 5 });
});

it('keeps the first check-in of a date', () => {
  const { record } = getState({
    now: toInstant('10:00'),
    record: buildRecord(),
    captures: [['checkIn', toInstant('09:00')]],
  });

  expect(record?.checkInAt).toBe(toInstant('07:52'));
});

it('replaces an absence with a pending check-in', () => {
  const state = getState({
    now: toInstant('18:00'),
    record: buildRecord({ status: 'absent', checkInAt: null, automaticCheckOutAt: null }),
    captures: [['checkIn', toInstant('08:00')]],
  });

  expect(state).toMatchObject({ phase: 'checkedIn', record: { status: 'on_time' } });
});

it('closes a forgotten check-out at its deadline', () => {
  const state = getState({ now: toInstant('21:00'), record: buildRecord() });

  expect(state).toMatchObject({
    phase: 'checkedOut',
    record: { checkOutAt: toInstant('21:00'), checkOutSource: 'automatic' },
  });
});

it('keeps a late check-in open for four hours, past midnight', () => {
  const state = getState({
    now: toInstant('01:00', 13),
    captures: [['checkIn', toInstant('22:00')]],
  });

  expect(state).toMatchObject({
    phase: 'checkedIn',
    record: { date: '2027-01-12', reminderAt: null, automaticCheckOutAt: toInstant('02:00', 13) },
  });
});

it('offers a check-in on the day after a forgotten check-out', () => {
  const state = getState({ now: toInstant('07:00', 13), record: buildRecord() });

  expect(state).toMatchObject({ phase: 'notCheckedIn', record: null });
});

it('follows the captures of several offline days', () => {
  const state = getState({
    now: toInstant('09:00', 13),
    captures: [
      ['checkIn', toInstant('08:00')],
      ['checkOut', toInstant('17:00')],
      ['checkIn', toInstant('08:00', 13)],
    ],
  });

  expect(state).toMatchObject({ phase: 'checkedIn', record: { date: '2027-01-13' } });
});

it('repeats the last known shift beyond the cached dates', () => {
  const { workDay } = getState({ now: toInstant('09:00', 20) });

  expect(workDay).toMatchObject({ date: '2027-01-20', shiftEndAt: toInstant('17:00', 20) });
});
