import moment from 'moment';

import { i18n } from '@/i18n';
import type { AttendanceBoardState, DayOff } from '@/services/api';
import type { LocalRecord } from '@/services/tracking/attendanceState';
import { formatDate, formatDuration, formatTime } from '@/shared/format/dates';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

interface DayContent {
  record: LocalRecord | null;
  dayOff: DayOff | null;
}

/** `mark` distinguishes a calendar cell without relying on its colour. */
export const STATE_APPEARANCE: Record<AttendanceBoardState, { tone: Tone; mark?: IconName }> = {
  on_time: { tone: 'success', mark: 'check' },
  late: { tone: 'warning', mark: 'clock-alert-outline' },
  absent: { tone: 'danger', mark: 'close' },
  on_leave: { tone: 'info', mark: 'beach' },
  day_off: { tone: 'neutral' },
  not_yet: { tone: 'neutral' },
};

export function getDayState({ record, dayOff }: DayContent): AttendanceBoardState {
  if (record) return record.status;
  if (!dayOff) return 'not_yet';
  return dayOff.reason === 'leave' ? 'on_leave' : 'day_off';
}

export function formatMinutes(minuteCount: number): string {
  return formatDuration(minuteCount * 60);
}

/** `07:52–17:04`, or `Checked in 07:52` while the record is open. */
export function describeTimes(record: LocalRecord | null): string | null {
  if (!record?.checkInAt) return null;
  const time = formatTime(record.checkInAt);
  return record.checkOutAt
    ? `${time}–${formatTime(record.checkOutAt)}`
    : i18n.t('attendance.checkedInAt', { time });
}

/** `12 Jan`, `12–14 Jan` within one month, or `30 Jan – 2 Feb`. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(endDate);
  return moment(startDate).isSame(endDate, 'month')
    ? `${moment(startDate).date()}–${formatDate(endDate)}`
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

export function describeLateness(record: LocalRecord | null): string | null {
  if (!record?.lateMinutes) return null;
  return i18n.t('attendance.lateBy', { duration: formatMinutes(record.lateMinutes) });
}

/** Whole hours, since a month's total in days would be misread as days at work. */
export function formatWorkedHours(minuteCount: number): string {
  return i18n.t('common.time.hours', { count: Math.floor(minuteCount / 60) });
}
