import type { FeatureRoutes } from '@/shared/navigation/types';

import { AutomaticIsolationScreen } from './screens/AutomaticIsolationScreen';
import { BillingReportScreen } from './screens/BillingReportScreen';
import { CashBalancesScreen } from './screens/CashBalancesScreen';
import { CashHistoryScreen } from './screens/CashHistoryScreen';
import { CollectedPaymentsScreen } from './screens/CollectedPaymentsScreen';
import { GenerateInvoicesScreen } from './screens/GenerateInvoicesScreen';
import { InvoiceFormScreen } from './screens/InvoiceFormScreen';
import { IsolationCandidatesScreen } from './screens/IsolationCandidatesScreen';
import { IsolationRunsScreen } from './screens/IsolationRunsScreen';
import { PendingRestoresScreen } from './screens/PendingRestoresScreen';
import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';
import { TransfersScreen } from './screens/TransfersScreen';
import { UnappliedPaymentDetailScreen } from './screens/UnappliedPaymentDetailScreen';
import { UnappliedPaymentsScreen } from './screens/UnappliedPaymentsScreen';

const CASH_ROLES = ['admin', 'collector'] as const;

export const billingAdminRoutes: FeatureRoutes = {
  screens: {
    GenerateInvoices: { component: GenerateInvoicesScreen, roles: ['admin'] },
    InvoiceForm: { component: InvoiceFormScreen, roles: ['admin'] },
    CashBalances: { component: CashBalancesScreen, roles: ['admin'] },
    CashHistory: { component: CashHistoryScreen, roles: CASH_ROLES },
    CollectedPayments: { component: CollectedPaymentsScreen, roles: CASH_ROLES },
    UnappliedPayments: { component: UnappliedPaymentsScreen, roles: CASH_ROLES },
    UnappliedPaymentDetail: { component: UnappliedPaymentDetailScreen, roles: CASH_ROLES },
    Transfers: { component: TransfersScreen, roles: ['admin'] },
    BillingReport: { component: BillingReportScreen, roles: ['admin'] },
    AutomaticIsolation: { component: AutomaticIsolationScreen, roles: ['admin'] },
    IsolationCandidates: { component: IsolationCandidatesScreen, roles: ['admin'] },
    IsolationRuns: { component: IsolationRunsScreen, roles: ['admin'] },
    PendingRestores: { component: PendingRestoresScreen, roles: ['admin'] },
    ReminderSettings: { component: ReminderSettingsScreen, roles: ['admin'] },
  },
};
