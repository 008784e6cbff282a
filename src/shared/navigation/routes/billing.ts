import type { ListInvoicesApiArg } from '@/services/api';

export type BillingRoutes = {
  InvoiceList: { title?: string; filters?: ListInvoicesApiArg } | undefined;
  InvoiceDetail: { invoiceId: string };
  /** Without `invoiceId`, it offers all of the subscriber's outstanding invoices. */
  RecordPayment: { subscriberId: string; invoiceId?: string };
  Receipt: { paymentId: string };
};
