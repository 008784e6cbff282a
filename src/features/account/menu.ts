import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

/** The administrator's groups in More. Texts are under `account.menu`. */
export const ADMIN_MENU = [
  {
    group: 'billing',
    items: [
      { route: 'InvoiceList', icon: 'receipt-text-outline', tone: 'brand' },
      { route: 'CashBalances', icon: 'cash-multiple', tone: 'success' },
      { route: 'Transfers', icon: 'bank-transfer', tone: 'info' },
      { route: 'UnappliedPayments', icon: 'cash-clock', tone: 'warning' },
      { route: 'AutomaticIsolation', icon: 'lan-disconnect', tone: 'danger' },
      { route: 'ReminderSettings', icon: 'whatsapp', tone: 'success' },
    ],
  },
  {
    group: 'network',
    items: [
      { route: 'RouterList', icon: 'router-network', tone: 'info' },
      { route: 'PlanList', icon: 'speedometer', tone: 'brand' },
    ],
  },
  {
    group: 'team',
    items: [
      { route: 'StaffList', icon: 'account-multiple-outline', tone: 'accent' },
      { route: 'AttendanceBoard', icon: 'clock-check-outline', tone: 'success' },
      { route: 'Schedules', icon: 'calendar-clock-outline', tone: 'warning' },
      { route: 'Company', icon: 'domain', tone: 'brand' },
    ],
  },
  {
    group: 'reports',
    items: [
      { route: 'TicketReport', icon: 'chart-bar', tone: 'accent' },
      { route: 'BillingReport', icon: 'chart-line', tone: 'success' },
    ],
  },
] as const satisfies { group: string; items: { route: string; icon: IconName; tone: Tone }[] }[];
