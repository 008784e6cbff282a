import type { GetPaymentSummaryApiArg } from '@/services/api';

export type BillingAdminRoutes = {
  GenerateInvoices: undefined;
  InvoiceForm: { subscriberId: string };
  CashBalances: undefined;
  /** A collector opens their own. */
  CashHistory: { collectorId: string };
  /** The payments behind a total, one month at a time. */
  CollectedPayments: {
    title: string;
    filters: Pick<GetPaymentSummaryApiArg, 'month' | 'method' | 'collectedBy'>;
  };
  /** A collector sees their own, without the actions. */
  UnappliedPayments: { collectedBy: string } | undefined;
  UnappliedPaymentDetail: { unappliedPaymentId: string };
  Transfers: undefined;
  BillingReport: undefined;
  AutomaticIsolation: undefined;
  IsolationCandidates: { skipped: boolean };
  IsolationRuns: undefined;
  PendingRestores: undefined;
  ReminderSettings: undefined;
};
