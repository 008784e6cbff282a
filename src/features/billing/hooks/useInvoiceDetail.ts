import {
  type BilledSubscriber,
  type CompactInvoice,
  type InvoiceDetail,
  useGetInvoiceQuery,
  type VisitResponse,
} from '@/services/api';
import { toVisit } from '@/services/offline/sources/billingUpdates';
import { type AppliedAction, useActionsSince } from '@/services/sync';
import { applyInvoiceActions } from '@/shared/billing/applyInvoiceActions';
import { isOutstanding, sortOldestFirst } from '@/shared/billing/invoices';
import type { PaymentEntry } from '@/shared/billing/payments';
import type { DataQuery } from '@/shared/ui/QueryContent';

import { useLocalInvoices } from './useLocalInvoices';
import { useMergedPayments } from './usePayments';

export interface InvoiceOverview {
  invoice: CompactInvoice;
  subscriber: BilledSubscriber;
  /** The subscriber's other outstanding invoices, oldest first. */
  otherInvoices: CompactInvoice[];
  payments: PaymentEntry[];
  visits: VisitResponse[];
  /** Undefined while the invoice is shown from the offline cache. */
  detail?: InvoiceDetail;
}

function mergeVisits(detail: InvoiceDetail, actions: AppliedAction[]): VisitResponse[] {
  const queuedVisits = actions
    .flatMap(action => (action.kind === 'visit' ? toVisit(action) : []))
    .filter(visit => visit.subscriberId === detail.subscriberId)
    .filter(visit => !detail.visits.some(({ id }) => id === visit.id));
  return [...queuedVisits.reverse(), ...detail.visits];
}

export function useInvoiceDetail(invoiceId: string): DataQuery<InvoiceOverview> {
  const query = useGetInvoiceQuery({ invoiceId });
  const { currentData: detail, error, refetch } = query;
  const actions = useActionsSince(query.fulfilledTimeStamp);
  const { accounts, invoices: localInvoices = [] } = useLocalInvoices();
  const payments = useMergedPayments(detail?.payments).filter(
    payment => payment.invoiceId === invoiceId,
  );

  if (detail) {
    const data = {
      detail,
      payments,
      invoice: applyInvoiceActions(detail, actions),
      subscriber: detail.subscriber,
      otherInvoices: detail.otherOutstandingInvoices
        .map(invoice => applyInvoiceActions(invoice, actions))
        .filter(isOutstanding),
      visits: mergeVisits(detail, actions),
    };
    return { data, error, refetch, fulfilledTimeStamp: query.fulfilledTimeStamp };
  }

  const invoice = localInvoices.find(({ id }) => id === invoiceId);
  const account = accounts.data?.find(({ id }) => id === invoice?.subscriberId);
  const otherInvoices = account?.invoices.filter(({ id }) => id !== invoiceId) ?? [];
  const data = invoice && {
    invoice,
    payments,
    subscriber: invoice.subscriber,
    otherInvoices: sortOldestFirst(otherInvoices.filter(isOutstanding)),
    visits: account?.lastVisit ? [account.lastVisit] : [],
  };
  return { data, error, refetch, fulfilledTimeStamp: accounts.fulfilledTimeStamp };
}
