import { compareText } from '@/shared/format/compareText';

import type { PaymentEntry } from './payments';

/** The server corrects each payment's time separately, so those of one submission differ. */
const MAX_SUBMISSION_SPREAD_MS = 30_000;

/** Payments that one receipt shows together, oldest period first. They share their `queueStatus`. */
export type PaymentGroup<Payment = PaymentEntry> = [Payment, ...Payment[]];

function isSameSubmission(first: PaymentEntry, second: PaymentEntry): boolean {
  return (
    first.subscriberId === second.subscriberId &&
    first.invoiceId !== second.invoiceId &&
    first.method === second.method &&
    first.collectedByName === second.collectedByName &&
    first.queueStatus === second.queueStatus &&
    !first.reversedAt &&
    !second.reversedAt &&
    Math.abs(Date.parse(first.collectedAt) - Date.parse(second.collectedAt)) <=
      MAX_SUBMISSION_SPREAD_MS
  );
}

/** Joins the parts of each "Pay all" among `payments`, which are newest first. */
export function groupPayments<Payment extends PaymentEntry>(
  payments: Payment[],
): PaymentGroup<Payment>[] {
  const groups: PaymentGroup<Payment>[] = [];
  // Another collector's payment can lie between two parts.
  const lastGroupBySubscriberId = new Map<string, PaymentGroup<Payment>>();
  for (const payment of payments) {
    const group = lastGroupBySubscriberId.get(payment.subscriberId);
    if (group?.every(member => isSameSubmission(member, payment))) {
      group.unshift(payment);
    } else {
      const newGroup: PaymentGroup<Payment> = [payment];
      groups.push(newGroup);
      lastGroupBySubscriberId.set(payment.subscriberId, newGroup);
    }
  }
  return groups.map(group =>
    group.sort((first, second) => compareText(first.period, second.period)),
  );
}

/** The first payment of a group, with the `amount` of all of them. */
export type CombinedPayment<Payment> = Payment & { group: PaymentGroup<Payment> };

/** With `hasNextPage`, the last payment's group is left out, because that page may hold its rest. */
export function combinePayments<Payment extends PaymentEntry>(
  payments: Payment[],
  { hasNextPage }: { hasNextPage?: boolean } = {},
): CombinedPayment<Payment>[] {
  const groups = groupPayments(payments);
  // An empty list would never ask for its next page.
  const lastPayment = hasNextPage && groups.length > 1 ? payments.at(-1) : undefined;
  const completeGroups = groups.filter(group => !lastPayment || !group.includes(lastPayment));
  return completeGroups.map(group => ({
    ...group[0],
    amount: group.reduce((total, payment) => total + payment.amount, 0),
    group,
  }));
}

export function getReceiptParams(group: PaymentGroup) {
  const ids = group.map(payment => payment.id);
  return group[0].queueStatus ? { actionIds: ids } : { paymentIds: ids };
}
