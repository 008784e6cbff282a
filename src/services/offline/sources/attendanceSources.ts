import type { AttendanceToday } from '@/services/api';
import { createTransportError } from '@/services/api/errors';

import type { OfflineSource } from '../sourceDefinition';

const attendanceToday: OfflineSource<AttendanceToday> = {
  roles: ['collector', 'technician'],
  tags: ['attendance', 'schedules', 'settings', 'users'],
  async fetch(get) {
    const today = await get<AttendanceToday>('/attendance/today');
    // Tracking reads `days` after every store update, so another host's JSON must not be stored.
    if (!Array.isArray(today.days)) throw createTransportError('invalid_response');
    return today;
  },
  applyAction(data, action) {
    const isAttendance = action.kind === 'checkIn' || action.kind === 'checkOut';
    return isAttendance && action.status === 'delivered'
      ? { ...data, record: action.response }
      : data;
  },
};

export const attendanceSources = { attendanceToday };
