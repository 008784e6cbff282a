import { useTranslation } from 'react-i18next';

import { formatDueStatus } from '@/shared/billing/invoices';
import { InvoiceStatusBadge } from '@/shared/billing/InvoiceStatusBadge';
import { useHasPendingPayment } from '@/shared/billing/useHasPendingPayment';
import { formatDistance } from '@/shared/format/distance';
import { joinDetails } from '@/shared/format/text';
import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { Badge } from '@/shared/ui/Badge';

import { AccountCard } from './AccountCard';
import { describeVisit } from './VisitRow';
import type { PlannedVisit } from '../visitList';

interface VisitCardProps {
  visit: PlannedVisit;
  onPress: () => void;
}

export function VisitCard({ visit, onPress }: VisitCardProps) {
  const { t } = useTranslation();
  const { invoices, overdueDays, distanceM, lastVisit } = visit;
  const today = useCompanyDate();
  const hasPendingPayment = useHasPendingPayment(invoices.map(invoice => invoice.id));
  const dueLabel =
    invoices.length === 1 && invoices[0]
      ? formatDueStatus(invoices[0], today)
      : joinDetails(
          t('billing.invoiceCount', { count: invoices.length }),
          overdueDays > 0 && t('billing.today.dayCount', { count: overdueDays }),
        );
  const isVisitRelevant = lastVisit && (visit.wasVisitedToday || lastVisit.promisedDate);

  return (
    <AccountCard
      name={visit.name}
      details={joinDetails(
        distanceM !== null && formatDistance(distanceM),
        visit.address || visit.number,
      )}
      amount={visit.balance}
      onPress={onPress}
      badges={
        <>
          {visit.status !== 'active' && <SubscriberStatusBadge status={visit.status} />}
          <Badge tone={overdueDays > 0 ? 'danger' : 'neutral'} label={dueLabel} />
          {invoices.some(({ status }) => status === 'partial') && (
            <InvoiceStatusBadge status="partial" />
          )}
          {isVisitRelevant ? <Badge {...describeVisit(lastVisit)} /> : null}
          {hasPendingPayment && <PendingBadge />}
        </>
      }
    />
  );
}
