/** How queued actions change billing records, in the offline cache and in ordinary queries. */
import type { CollectionSummary, CompactInvoice, VisitResponse } from '@/services/api';
import type { AppliedAction } from '@/services/sync/types';

/** Returns `invoice` with a larger `paidTotal`, at most its amount, and the matching status. */
export function raisePaidTotal<Invoice extends CompactInvoice>(
  invoice: Invoice,
  paidTotal: number,
): Invoice {
  if (invoice.status === 'void' || paidTotal <= invoice.paidTotal) return invoice;
  if (paidTotal < invoice.amount) return { ...invoice, paidTotal, status: 'partial' };
  return { ...invoice, paidTotal: invoice.amount, status: 'paid' };
}

/** Returns `invoice` itself unless `action` is a reminder that covers it. */
export function applyReminder<Invoice extends CompactInvoice>(
  invoice: Invoice,
  action: AppliedAction,
): Invoice {
  const isCovered = action.kind === 'reminder' && action.payload.invoiceIds.includes(invoice.id);
  return isCovered ? { ...invoice, remindedAt: action.createdAt } : invoice;
}

/** Resets the daily totals if `date` is after the summary's own, as on a morning without signal. */
export function advanceSummary(summary: CollectionSummary, date: string): CollectionSummary {
  return date > summary.date
    ? { ...summary, date, collectedToday: 0, paymentCountToday: 0 }
    : summary;
}

/** While `action` is pending, the visit has the action's `id` and no `visitedByName`. */
export function toVisit(action: Extract<AppliedAction, { kind: 'visit' }>): VisitResponse {
  if (action.status === 'delivered') return action.response;
  const { subscriberId, outcome, promisedDate = null, note = '' } = action.payload;
  const { id, createdAt: visitedAt } = action;
  return { id, subscriberId, outcome, promisedDate, note, visitedByName: '', visitedAt };
}
