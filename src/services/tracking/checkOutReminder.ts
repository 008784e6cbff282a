import { i18n } from '@/i18n';
import type { DeviceServices } from '@/services/device/types';
import type { AppStore } from '@/services/store/createAppStore';
import { reportFailure } from '@/services/store/reportFailure';
import type { RootState } from '@/services/store/types';
import { watchState } from '@/services/store/watchState';

import { getOpenAttendance } from './attendanceState';

export const CHECK_OUT_REMINDER_ID = 'check-out-reminder';
/** The clock offset varies with each request's latency, which must not reschedule the reminder. */
const OFFSET_RESOLUTION_MS = 60_000;

/** On the phone's clock. Null if no reminder applies. */
function getReminderTime(state: RootState): number | null {
  const attendance = getOpenAttendance(state);
  if (!attendance?.record?.reminderAt) return null;
  const offsetMs =
    Math.round(attendance.clockOffsetMs / OFFSET_RESOLUTION_MS) * OFFSET_RESOLUTION_MS;
  return Date.parse(attendance.record.reminderAt) - offsetMs;
}

/** Keeps a notification scheduled for the end of the shift while the user is checked in. */
export function watchCheckOutReminder(store: AppStore, device: DeviceServices): () => void {
  return watchState(store, getReminderTime, reminderTime => {
    if (reminderTime === null) {
      device.notifications.cancel(CHECK_OUT_REMINDER_ID).catch(reportFailure(device));
    } else if (reminderTime > Date.now()) {
      const notification = {
        id: CHECK_OUT_REMINDER_ID,
        title: i18n.t('attendance.reminder.title'),
        body: i18n.t('attendance.reminder.body'),
        data: { reminderId: CHECK_OUT_REMINDER_ID },
      };
      device.notifications
        .schedule(notification, new Date(reminderTime))
        .catch(reportFailure(device));
    }
  });
}
