import { i18n } from '@/i18n';
import type { DayOff, WorkDay } from '@/services/api';
import { formatTime } from '@/shared/format/dates';

export function describeDayOff({ reason, holidayName, leaveType }: DayOff): string {
  if (leaveType) return i18n.t(`attendance.leaveTypes.${leaveType}`);
  return holidayName ?? i18n.t(`attendance.dayOffReasons.${reason}`);
}

/** `Shift 08:00–17:00`, or why there is none. */
export function describeShift({ dayOff, shiftStartAt, shiftEndAt }: WorkDay): string {
  if (dayOff) return describeDayOff(dayOff);
  return i18n.t('attendance.shift', {
    start: formatTime(shiftStartAt),
    end: formatTime(shiftEndAt),
  });
}
