import moment, { type MomentInput } from 'moment';

import { i18n } from '@/i18n';

/** `YYYY-MM` in the phone's time zone. Defaults to now. */
export function toPeriod(time?: MomentInput): string {
  return moment(time).format('YYYY-MM');
}

/** `YYYY-MM-DD` in the phone's time zone. Defaults to now. */
export function toLocalDate(time?: MomentInput): string {
  return moment(time).format('YYYY-MM-DD');
}

export function addDays(date: string, dayCount: number): string {
  return toLocalDate(moment(date).add(dayCount, 'days'));
}

export function addMonths(period: string, monthCount: number): string {
  return toPeriod(moment(period, 'YYYY-MM').add(monthCount, 'months'));
}

/** `January 2027`. */
export function formatPeriod(period: string): string {
  return moment(period, 'YYYY-MM').format('MMMM YYYY');
}

/** `January`. */
export function formatMonthName(period: string): string {
  return moment(period, 'YYYY-MM').format('MMMM');
}

/** `09:41`. */
export function formatTime(time: MomentInput): string {
  return moment(time).format('HH:mm');
}

/** `12 Jan`, with the year unless it is the current one. */
export function formatDate(time: MomentInput): string {
  return moment(time).format(moment().isSame(time, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** `Tuesday, 12 January`. */
export function formatLongDate(time: MomentInput): string {
  return moment(time).format('dddd, D MMMM');
}

/** `12 Jan, 09:41`. */
export function formatDateTime(time: MomentInput): string {
  return `${formatDate(time)}, ${formatTime(time)}`;
}

/** The time alone for today, and the date too for any other day. */
export function formatTimeOrDateTime(time: MomentInput): string {
  return moment().isSame(time, 'day') ? formatTime(time) : formatDateTime(time);
}

/** `just now`, `12 min ago`, `3 h ago`, `yesterday`, then the date. */
export function formatRelativeTime(time: MomentInput, now: MomentInput = Date.now()): string {
  const minuteCount = moment(now).diff(time, 'minutes');
  if (minuteCount < 1) return i18n.t('common.time.justNow');
  if (minuteCount < 60) return i18n.t('common.time.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60) {
    return i18n.t('common.time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (moment(now).subtract(1, 'day').isSame(time, 'day')) return i18n.t('common.time.yesterday');
  return formatDate(time);
}

/** The two largest units: `3 d 4 h`, `1 h 25 min`, `5 min`. */
export function formatDuration(totalSeconds: number): string {
  const duration = moment.duration(Math.max(totalSeconds, 0), 'seconds');
  const days = ['days', Math.floor(duration.asDays())] as const;
  const hours = ['hours', duration.hours()] as const;
  const minutes = ['minutes', duration.minutes()] as const;
  const parts = (days[1] > 0 ? [days, hours] : [hours, minutes]).filter(([, count]) => count > 0);
  return (parts.length > 0 ? parts : [minutes])
    .map(([unit, count]) => i18n.t(`common.time.${unit}`, { count }))
    .join(' ');
}

/** The difference of the two times as `formatTime` shows them, which is without seconds. */
export function formatTimeSpan(start: MomentInput, end: MomentInput): string {
  return formatDuration(moment(end).diff(moment(start).startOf('minute'), 'seconds'));
}
