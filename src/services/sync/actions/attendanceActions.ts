import { i18n } from '@/i18n';
import type {
  AttendanceCheckIn,
  AttendanceCheckOut,
  AttendanceRecordResponse,
} from '@/services/api';

import type { ActionDefinitions } from '../actionDefinition';

interface AttendanceAction<Body> {
  payload: Omit<Body, 'capturedAt'>;
  response: AttendanceRecordResponse;
}

export type AttendanceActionTypes = {
  checkIn: AttendanceAction<AttendanceCheckIn>;
  checkOut: AttendanceAction<AttendanceCheckOut>;
};

export const attendanceActions: ActionDefinitions<AttendanceActionTypes> = {
  checkIn: {
    tags: ['attendance'],
    describe: () => ({ title: i18n.t('sync.actions.checkIn') }),
    send: (payload, client) => client.submit({ url: '/attendance/check-in', body: payload }),
  },
  checkOut: {
    tags: ['attendance'],
    describe: () => ({ title: i18n.t('sync.actions.checkOut') }),
    send: (payload, client) => client.submit({ url: '/attendance/check-out', body: payload }),
  },
};
