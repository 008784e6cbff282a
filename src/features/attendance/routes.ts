import { ALL_ROLES, type FeatureRoutes } from '@/shared/navigation/types';

import { AttendanceBoardScreen } from './screens/AttendanceBoardScreen';
import { AttendanceCorrectionScreen } from './screens/AttendanceCorrectionScreen';
import { AttendanceDayScreen } from './screens/AttendanceDayScreen';
import { AttendanceScreen } from './screens/AttendanceScreen';
import { LeaveFormScreen } from './screens/LeaveFormScreen';
import { ScheduleFormScreen } from './screens/ScheduleFormScreen';
import { SchedulesScreen } from './screens/SchedulesScreen';
import { StaffAttendanceScreen } from './screens/StaffAttendanceScreen';

export const attendanceRoutes = {
  tabs: { Attendance: AttendanceScreen },
  screens: {
    AttendanceBoard: { component: AttendanceBoardScreen, roles: ['admin'] },
    AttendanceCorrection: { component: AttendanceCorrectionScreen, roles: ['admin'] },
    AttendanceDay: { component: AttendanceDayScreen, roles: ALL_ROLES },
    LeaveForm: { component: LeaveFormScreen, roles: ['admin'] },
    ScheduleForm: { component: ScheduleFormScreen, roles: ['admin'] },
    Schedules: { component: SchedulesScreen, roles: ['admin'] },
    StaffAttendance: { component: StaffAttendanceScreen, roles: ['admin'] },
  },
} satisfies FeatureRoutes;
