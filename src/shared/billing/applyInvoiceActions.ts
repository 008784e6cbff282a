import type { CompactInvoice } from '@/services/api';
import { applyReminder, raisePaidTotal } from '@/services/offline/sources/billingUpdates';
import type { AppliedAction } from '@/services/sync/types';

type PaymentAction = Extract<AppliedAction, { kind: 'payment' }>;

/** A query's result may already include a payment that was sent, so that one is never added. */
function getPaidTotalAfter(invoice: CompactInvoice, action: PaymentAction): number {
  if (action.status === 'delivered') return action.response.invoicePaidTotal;
  const { amount, snapshot } = action.payload;
  return (action.isInDoubt ? snapshot.invoice.paidTotal : invoice.paidTotal) + amount;
}

/** Applies the result of `useActionsSince` to an invoice from an ordinary query. */
export function applyInvoiceActions<Invoice extends CompactInvoice>(
  invoice: Invoice,
  actions: AppliedAction[],
): Invoice {
  return actions.reduce((result, action) => {
    if (action.kind === 'payment' && action.payload.invoiceId === invoice.id) {
      return raisePaidTotal(result, getPaidTotalAfter(result, action));
    }
    return applyReminder(result, action);
  }, invoice);
}
