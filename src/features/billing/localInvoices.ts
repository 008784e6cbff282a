/** The invoices that a collector's phone can list and open without a connection. */
import type {
  BilledSubscriber,
  CollectionAccount,
  CompactInvoice,
  InvoiceResponse,
  ListInvoicesApiArg,
} from '@/services/api';
import type { AppliedAction } from '@/services/sync';
import { applyInvoiceActions } from '@/shared/billing/applyInvoiceActions';
import { getOverdueDays, isOutstanding } from '@/shared/billing/invoices';
import { compareText } from '@/shared/format/compareText';

export type InvoiceItem = CompactInvoice &
  Pick<
    InvoiceResponse,
    'subscriberId' | 'subscriberName' | 'subscriberNumber' | 'subscriberPhone' | 'subscriberStatus'
  > &
  Partial<Pick<InvoiceResponse, 'collectorName' | 'paidAt'>>;

export type LocalInvoice = InvoiceItem & { subscriber: BilledSubscriber };

function toLocalInvoice(subscriber: BilledSubscriber, invoice: CompactInvoice): LocalInvoice {
  return {
    ...invoice,
    subscriber,
    subscriberId: subscriber.id,
    subscriberName: subscriber.name,
    subscriberNumber: subscriber.number,
    subscriberPhone: subscriber.phone,
    subscriberStatus: subscriber.status,
  };
}

/**
 * Returns the invoices of `accounts`, and those that `actions` paid in full and a refresh has
 * since removed from `accounts`. Newest period first, then by name.
 */
export function listLocalInvoices(
  accounts: CollectionAccount[],
  actions: AppliedAction[],
): LocalInvoice[] {
  const invoices = accounts.flatMap(account =>
    account.invoices.map(invoice => toLocalInvoice(account, invoice)),
  );
  const seenIds = new Set(invoices.map(invoice => invoice.id));
  for (const action of actions) {
    if (action.kind !== 'payment' || seenIds.has(action.payload.invoiceId)) continue;
    seenIds.add(action.payload.invoiceId);
    const { snapshot } = action.payload;
    const invoice = applyInvoiceActions(snapshot.invoice, actions);
    if (invoice.status === 'paid') invoices.push(toLocalInvoice(snapshot.subscriber, invoice));
  }
  return invoices.sort(
    (first, second) =>
      compareText(second.period, first.period) ||
      compareText(first.subscriberName, second.subscriberName),
  );
}

/** True if only unpaid and partial invoices can match. */
export function isOutstandingFilter({ status, overdue }: ListInvoicesApiArg): boolean {
  return (
    Boolean(overdue) || status === 'outstanding' || status === 'unpaid' || status === 'partial'
  );
}

function matchesSearch({ subscriber }: LocalInvoice, search: string): boolean {
  const { name, number, phone, address } = subscriber;
  const text = `${name} ${number} ${phone} ${address}`.toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every(word => text.includes(word));
}

/** Applies the filters of `GET /invoices` that a collector can set. */
export function matchesFilters(
  invoice: LocalInvoice,
  filters: ListInvoicesApiArg,
  today: string,
): boolean {
  const { status, month, subscriberId, overdue, reminded = null, search } = filters;
  return (
    (status === 'outstanding' ? isOutstanding(invoice) : !status || invoice.status === status) &&
    (!month || invoice.period === month) &&
    (!subscriberId || invoice.subscriberId === subscriberId) &&
    (!overdue || getOverdueDays(invoice, today) > 0) &&
    (reminded === null || reminded === (invoice.remindedAt !== null)) &&
    (!search || matchesSearch(invoice, search))
  );
}
