import type { CollectionAccount } from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { getOverdueDays, getTotalBalance, isOutstanding } from '@/shared/billing/invoices';
import { toCompanyDate } from '@/shared/format/companyDate';
import { compareText } from '@/shared/format/compareText';
import { getCoordinates } from '@/shared/location/coordinates';
import { getDistanceM } from '@/shared/location/getDistanceM';

export type VisitOrder = 'distance' | 'overdue';

/** An account with only its outstanding invoices. */
export interface PlannedVisit extends CollectionAccount {
  balance: number;
  /** Of the oldest invoice. */
  overdueDays: number;
  distanceM: number | null;
  /** The subscriber promised to pay on a later day. */
  isDeferred: boolean;
  wasVisitedToday: boolean;
}

export function planVisits(
  accounts: CollectionAccount[],
  { today, timeZone }: { today: string; timeZone: string | undefined },
  position: Coordinates | null,
): PlannedVisit[] {
  return accounts.flatMap(account => {
    const invoices = account.invoices.filter(isOutstanding);
    if (invoices.length === 0) return [];
    const { lastVisit } = account;
    const pin = getCoordinates(account);
    return {
      ...account,
      invoices,
      balance: getTotalBalance(invoices),
      overdueDays: Math.max(...invoices.map(invoice => getOverdueDays(invoice, today))),
      distanceM: position && pin && getDistanceM(position, pin),
      isDeferred: (lastVisit?.promisedDate ?? today) > today,
      wasVisitedToday: lastVisit !== null && toCompanyDate(lastVisit.visitedAt, timeZone) === today,
    };
  });
}

function compareDistances(first: PlannedVisit, second: PlannedVisit): number {
  return (first.distanceM ?? Number.MAX_VALUE) - (second.distanceM ?? Number.MAX_VALUE);
}

/** Subscribers who were already visited today come last, and those without a pin before them. */
export function sortVisits(visits: PlannedVisit[], order: VisitOrder): PlannedVisit[] {
  return [...visits].sort(
    (first, second) =>
      Number(first.wasVisitedToday) - Number(second.wasVisitedToday) ||
      (order === 'distance' ? compareDistances(first, second) : 0) ||
      second.overdueDays - first.overdueDays ||
      compareText(first.name, second.name),
  );
}

/** By name, without the subscribers who have no area. */
export function countVisitsByArea(visits: PlannedVisit[]): [area: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { area } of visits) {
    if (area !== '') counts.set(area, (counts.get(area) ?? 0) + 1);
  }
  return [...counts].sort(([first], [second]) => compareText(first, second));
}
