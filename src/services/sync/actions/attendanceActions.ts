import { i18n } from '@/i18n';
import type { AttendanceCapture, AttendanceRecordResponse } from '@/services/api';

import type { ActionDefinitions } from '../actionDefinition';

interface AttendanceAction {
  payload: Omit<AttendanceCapture, 'capturedAt'>;
  response: AttendanceRecordResponse;
}

export type AttendanceActionTypes = { checkIn: AttendanceAction; checkOut: AttendanceAction };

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
