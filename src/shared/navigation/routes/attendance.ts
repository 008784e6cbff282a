export type AttendanceRoutes = {
  AttendanceBoard: { filter: 'checked_in' } | undefined;
  StaffAttendance: { userId: string };
  Schedules: undefined;
};
