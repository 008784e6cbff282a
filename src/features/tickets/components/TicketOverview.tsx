import { useTranslation } from 'react-i18next';

import type { TicketDetail } from '@/services/api';
import { formatLongDate, formatTime, formatTimeOrDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { TicketPriorityBadge } from '@/shared/tickets/TicketPriorityBadge';
import { TicketStatusBadge } from '@/shared/tickets/TicketStatusBadge';
import { isFinal } from '@/shared/tickets/ticketStatuses';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';

import { StatusSteps } from './StatusSteps';
import { describeEntry, findStatusReason, type TimelineEntry } from '../timeline';

interface TicketOverviewProps {
  ticket: TicketDetail;
  timeline: TimelineEntry[];
}

export function TicketOverview({ ticket, timeline }: TicketOverviewProps) {
  const { t } = useTranslation();
  const [firstLine, ...otherLines] = ticket.description.split('\n');
  const details = otherLines.join('\n').trim();
  const reason = findStatusReason(ticket, timeline);
  return (
    <Card>
      <Row wrap>
        <TicketStatusBadge status={ticket.status} />
        <TicketPriorityBadge priority={ticket.priority} />
        {timeline.some(entry => entry.isPending) && <PendingBadge />}
      </Row>
      <Column gap="xs">
        <Text selectable variant="heading">
          {firstLine}
        </Text>
        <Text variant="caption">
          {joinDetails(
            t(`tickets.types.${ticket.type}`),
            t('tickets.detail.openedBy', {
              time: formatTimeOrDateTime(ticket.createdAt),
              name: ticket.createdByName,
            }),
          )}
        </Text>
      </Column>
      {details !== '' && <Text selectable>{details}</Text>}
      {ticket.scheduledAt ? (
        <Banner
          tone="neutral"
          icon="calendar-clock-outline"
          message={t('tickets.detail.appointment', {
            date: formatLongDate(ticket.scheduledAt),
            time: formatTime(ticket.scheduledAt),
          })}
        />
      ) : null}
      {reason && <ReasonBanner entry={reason} />}
      {ticket.status !== 'open' && !isFinal(ticket.status) && (
        <StatusSteps status={ticket.status} />
      )}
    </Card>
  );
}

function ReasonBanner({ entry }: { entry: TimelineEntry }) {
  const { icon, title, text } = describeEntry(entry);
  return <Banner tone="warning" icon={icon} message={`${title}: ${text}`} />;
}
