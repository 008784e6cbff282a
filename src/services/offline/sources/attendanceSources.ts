import type { AttendanceToday } from '@/services/api';

import type { OfflineSource } from '../sourceDefinition';

const attendanceToday: OfflineSource<AttendanceToday> = {
  roles: ['collector', 'technician'],
  tags: ['attendance', 'schedules', 'settings', 'users'],
  fetch: get => get('/attendance/today'),
  applyAction(data, action) {
    const isAttendance = action.kind === 'checkIn' || action.kind === 'checkOut';
    return isAttendance && action.status === 'delivered'
      ? { ...data, record: action.response }
      : data;
  },
};

export const attendanceSources = { attendanceToday };
