import moment from 'moment';
import { useTranslation } from 'react-i18next';

import type { Alert, AlertKind } from '@/services/api';
import { formatDuration, formatPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import type { IconName } from '@/shared/ui/Icon';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import type { Tone } from '@/theme';

const ALERT_ICONS: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  router_offline: { icon: 'router-network', tone: 'danger' },
  pending_restores: { icon: 'lan-pending', tone: 'danger' },
  isolation_run_held: { icon: 'lan-disconnect', tone: 'danger' },
  unassigned_tickets: { icon: 'account-question-outline', tone: 'warning' },
  handed_back_tickets: { icon: 'undo-variant', tone: 'warning' },
  period_not_billed: { icon: 'receipt-text-plus-outline', tone: 'brand' },
  unassigned_invoices: { icon: 'account-cash-outline', tone: 'warning' },
  unapplied_payments: { icon: 'cash-clock', tone: 'warning' },
  resolved_tickets: { icon: 'check-all', tone: 'success' },
  cash_to_remit: { icon: 'cash-multiple', tone: 'info' },
  attendance_to_review: { icon: 'clock-alert-outline', tone: 'accent' },
};

export function AlertList({ alerts, period }: { alerts: Alert[]; period: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();

  function openAlert({ kind, routerId }: Alert): void {
    switch (kind) {
      case 'router_offline':
        return routerId ? navigate('RouterDetail', { routerId }) : navigate('RouterList');
      case 'pending_restores':
        return navigate('PendingRestores');
      case 'isolation_run_held':
        return navigate('AutomaticIsolation');
      case 'unassigned_tickets':
      case 'resolved_tickets': {
        const status = kind === 'resolved_tickets' ? 'resolved' : 'open';
        const title = t(`tickets.statuses.${status}`);
        return navigate('TicketList', { title, filters: { status: [status] } });
      }
      case 'handed_back_tickets':
        return navigate('TicketList', {
          title: t('tickets.handBack.badge'),
          filters: { handedBack: true },
        });
      case 'period_not_billed':
        return navigate('GenerateInvoices');
      case 'unassigned_invoices':
        return navigate('InvoiceList', {
          title: t('billing.noCollector'),
          filters: { status: 'outstanding', unassigned: true },
        });
      case 'unapplied_payments':
        return navigate('UnappliedPayments');
      case 'cash_to_remit':
        return navigate('CashBalances');
      case 'attendance_to_review':
        return navigate('AttendanceBoard', { segment: 'review' });
    }
  }

  return (
    <Section title={t('dashboard.needsAttention')}>
      <ListGroup>
        {alerts.length === 0 && (
          <ListRow
            icon="check-circle-outline"
            tone="success"
            title={t('dashboard.noAlertsTitle')}
            subtitle={t('dashboard.noAlertsMessage')}
          />
        )}
        {alerts.map(alert => {
          const values = {
            count: alert.count,
            name: alert.routerName,
            month: formatPeriod(period),
            amount: formatRupiah(alert.amount ?? 0),
            duration: formatDuration(alert.since ? moment().diff(alert.since, 'seconds') : 0),
          };
          return (
            <ListRow
              key={alert.routerId ?? alert.kind}
              {...ALERT_ICONS[alert.kind]}
              title={t(`dashboard.alerts.${alert.kind}.title`, values)}
              subtitle={t(`dashboard.alerts.${alert.kind}.detail`, values)}
              onPress={() => openAlert(alert)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
