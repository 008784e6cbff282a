export type BillingAdminRoutes = {
  GenerateInvoices: undefined;
  InvoiceForm: { subscriberId: string };
  CashBalances: undefined;
  /** A collector opens their own. */
  CashHistory: { collectorId: string };
  UnappliedPayments: undefined;
  Transfers: undefined;
  BillingReport: undefined;
  AutomaticIsolation: undefined;
  ReminderSettings: undefined;
};
