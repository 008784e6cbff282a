import { i18n } from '@/i18n';
import type { VisitResponse } from '@/services/api';
import { useQueuedAction } from '@/services/sync';
import { formatDate, formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { ListRow } from '@/shared/ui/ListRow';

export function describeVisit({ promisedDate }: VisitResponse) {
  if (!promisedDate) {
    const label = i18n.t('billing.visit.outcomes.not_home');
    return { label, icon: 'door-closed', tone: 'neutral' } as const;
  }
  const label = i18n.t('billing.visit.promisedFor', { date: formatDate(promisedDate) });
  return { label, icon: 'calendar-clock-outline', tone: 'accent' } as const;
}

export function VisitRow({ visit }: { visit: VisitResponse }) {
  const { label, ...appearance } = describeVisit(visit);
  const isPending = useQueuedAction(visit.id)?.status === 'pending';
  return (
    <ListRow
      {...appearance}
      title={label}
      subtitle={joinDetails(formatDateTime(visit.visitedAt), visit.visitedByName, visit.note)}
      badge={isPending && <PendingBadge />}
    />
  );
}
