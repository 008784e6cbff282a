import type { ListInvoicesApiArg } from '@/services/api';

export type BillingRoutes = {
  InvoiceList: { title?: string; filters?: ListInvoicesApiArg } | undefined;
  InvoiceDetail: { invoiceId: string };
  /** Without `invoiceId`, it offers all of the subscriber's outstanding invoices. */
  RecordPayment: { subscriberId: string; invoiceId?: string };
  /** The recorded payments, or the queued ones, that one receipt shows together. */
  Receipt: { paymentIds: string[] } | { actionIds: string[] };
  /** The collector's own payments, with those in the queue. */
  PaymentList: undefined;
  /** Steps through the subscribers who match `filters` and were not reminded. */
  Reminders: { filters: ListInvoicesApiArg };
};
