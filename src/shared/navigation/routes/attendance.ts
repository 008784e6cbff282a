import type { ScheduleResponse } from '@/services/api';
import type { Selection } from '@/shared/form/rules';

export type AttendanceRoutes = {
  AttendanceBoard: { filter?: 'checked_in'; segment?: 'review' } | undefined;
  StaffAttendance: { userId: string; month?: string };
  /** An employee opens their own. */
  AttendanceDay: { userId: string; date: string };
  AttendanceCorrection: { userId: string; date: string };
  Schedules: undefined;
  ScheduleForm: { role: ScheduleResponse['role'] };
  LeaveForm: { user: Selection; date?: string } | undefined;
};
