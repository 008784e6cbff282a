import moment from 'moment';

/** Returns the first instant from `earliest` at which the phone's clock shows `time` (`HH:mm`). */
export function findNextInstant(earliest: string, time: string): string {
  const [hour, minute] = time.split(':').map(Number);
  const instant = moment(earliest).set({ hour, minute, second: 0, millisecond: 0 });
  if (instant.isBefore(earliest)) instant.add(1, 'day');
  return instant.toISOString();
}
