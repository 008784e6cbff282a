import { useTranslation } from 'react-i18next';

import {
  type TicketHistorySummary,
  type TicketSummary,
  useGetTicketHistorySummaryQuery,
} from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { formatDate, formatDuration } from '@/shared/format/dates';
import { EMPTY_VALUE, joinDetails } from '@/shared/format/text';
import { TicketCard } from '@/shared/tickets/TicketCard';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Stats } from '@/shared/ui/Stats';

import { getMonthBounds } from '../ticketRules';

function formatOutcome({ resolvedAt, updatedAt, timeToResolveSec }: TicketSummary): string {
  return joinDetails(
    formatDate(resolvedAt ?? updatedAt),
    timeToResolveSec !== null && formatDuration(timeToResolveSec),
  );
}

/** The closed and cancelled tickets of `period`, a month in the phone's time zone. */
export function TaskHistory({ period }: { period: string }) {
  const { t } = useTranslation();
  const bounds = getMonthBounds(period);
  const tickets = usePagedQuery('listTickets', bounds);
  const summary = useGetTicketHistorySummaryQuery(bounds);
  return (
    <PagedList
      query={{ ...tickets, refetch: () => Promise.all([tickets.refetch(), summary.refetch()]) }}
      scrollResetKey={period}
      header={tickets.items?.length !== 0 && <HistorySummary summary={summary.currentData} />}
      renderItem={ticket => <TicketCard ticket={ticket} caption={formatOutcome(ticket)} />}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('tickets.history.emptyTitle')}
          message={t('tickets.history.emptyMessage')}
        />
      }
    />
  );
}

function HistorySummary({ summary }: { summary: TicketHistorySummary | undefined }) {
  const { t } = useTranslation();
  const medianSec = summary?.medianTimeToResolveSec ?? null;
  return (
    <Card>
      <Stats
        items={[
          { label: t('tickets.statuses.closed'), value: summary?.closedCount ?? EMPTY_VALUE },
          { label: t('tickets.statuses.cancelled'), value: summary?.cancelledCount ?? EMPTY_VALUE },
          {
            label: t('tickets.history.medianTime'),
            value: medianSec === null ? EMPTY_VALUE : formatDuration(medianSec),
          },
        ]}
      />
    </Card>
  );
}
