import type { ListInvoicesApiArg } from '@/services/api';

export type BillingRoutes = {
  InvoiceList: { title?: string; filters?: ListInvoicesApiArg } | undefined;
  InvoiceDetail: { invoiceId: string };
  /** Without `invoiceId`, it offers all of the subscriber's outstanding invoices. */
  RecordPayment: { subscriberId: string; invoiceId?: string };
  /** A recorded payment, or the queued payments of one submission. */
  Receipt: { paymentId: string } | { actionIds: string[] };
  /** The collector's own payments, with those in the queue. */
  PaymentList: undefined;
  /** Steps through the subscribers who match `filters` and were not reminded. */
  Reminders: { filters: ListInvoicesApiArg };
};
