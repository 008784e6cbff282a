import type { AttendanceRecordResponse, AttendanceToday, WorkDay } from '@/services/api';

/** Returns the ISO instant of a UTC `time` on a day of January 2027. */
export function toInstant(time: string, dayOfMonth = 12): string {
  return new Date(`2027-01-${dayOfMonth}T${time}:00Z`).toISOString();
}

function buildWorkDay(dayOfMonth: number): WorkDay {
  return {
    date: `2027-01-${dayOfMonth}`,
    dayStartAt: toInstant('00:00', dayOfMonth),
    dayEndAt: toInstant('00:00', dayOfMonth + 1),
    shiftStartAt: toInstant('08:00', dayOfMonth),
    graceEndAt: toInstant('08:15', dayOfMonth),
    shiftEndAt: toInstant('17:00', dayOfMonth),
    dayOff: null,
  };
}

export function buildRecord(fields: Partial<AttendanceRecordResponse> = {}) {
  return {
    id: 'record-1',
    date: '2027-01-12',
    status: 'on_time',
    lateMinutes: 0,
    checkInAt: toInstant('07:52'),
    checkOutAt: null,
    checkOutSource: null,
    reminderAt: toInstant('17:00'),
    automaticCheckOutAt: toInstant('21:00'),
    ...fields,
  } as AttendanceRecordResponse;
}

/** The response for 12 and 13 January 2027, in a company whose time zone is UTC. */
export function buildToday(fields: Partial<AttendanceToday> = {}): AttendanceToday {
  return {
    serverTime: new Date().toISOString(),
    date: '2027-01-12',
    timeZone: 'UTC',
    schedule: {
      role: 'technician',
      startTime: '08:00',
      endTime: '17:00',
      graceMinutes: 15,
      workDays: [1, 2, 3, 4, 5, 6],
    },
    dayOff: null,
    record: null,
    days: [12, 13].map(buildWorkDay),
    automaticCheckOutDelayMinutes: 240,
    gpsIntervalSec: 60,
    ...fields,
  };
}
