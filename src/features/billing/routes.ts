import type { FeatureRoutes } from '@/shared/navigation/types';

import { CollectorTodayScreen } from './screens/CollectorTodayScreen';
import { InvoiceDetailScreen } from './screens/InvoiceDetailScreen';
import { InvoiceListScreen, InvoicesTabScreen } from './screens/InvoiceListScreen';
import { PaymentListScreen } from './screens/PaymentListScreen';
import { ReceiptScreen } from './screens/ReceiptScreen';
import { RecordPaymentScreen } from './screens/RecordPaymentScreen';
import { RemindersScreen } from './screens/RemindersScreen';

const roles = ['admin', 'collector'] as const;

export const billingRoutes = {
  tabs: { CollectorToday: CollectorTodayScreen, Invoices: InvoicesTabScreen },
  screens: {
    InvoiceList: { component: InvoiceListScreen, roles },
    InvoiceDetail: { component: InvoiceDetailScreen, roles },
    RecordPayment: { component: RecordPaymentScreen, roles },
    Receipt: { component: ReceiptScreen, roles },
    Reminders: { component: RemindersScreen, roles },
    PaymentList: { component: PaymentListScreen, roles: ['collector'] },
  },
} satisfies FeatureRoutes;
