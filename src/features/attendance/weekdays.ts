import moment from 'moment';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** `Mon`. */
export function formatWeekday(isoWeekday: number): string {
  return moment().isoWeekday(isoWeekday).format('ddd');
}

/** Splits a month's `days` into weeks from Monday, with null outside the month. */
export function groupByWeek<Day extends { date: string }>(days: Day[]): (Day | null)[][] {
  const offset = moment(days[0]?.date).isoWeekday() - 1;
  const weekCount = Math.ceil((offset + days.length) / ISO_WEEKDAYS.length);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    ISO_WEEKDAYS.map(
      (_weekday, dayIndex) => days[weekIndex * ISO_WEEKDAYS.length + dayIndex - offset] ?? null,
    ),
  );
}
