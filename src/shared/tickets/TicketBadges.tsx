import type { TicketSummary } from '@/services/api';
import { formatTimeOrDateTime } from '@/shared/format/dates';
import { Badge } from '@/shared/ui/Badge';

import { TicketPriorityBadge } from './TicketPriorityBadge';
import { TicketStatusBadge } from './TicketStatusBadge';
import { isUnfinished } from './ticketStatuses';

/** The status, followed by the priority and appointment while the ticket is unfinished. */
export function TicketBadges({ ticket }: { ticket: TicketSummary }) {
  const { status, priority, scheduledAt } = ticket;
  if (!isUnfinished(status)) return <TicketStatusBadge status={status} />;
  return (
    <>
      <TicketStatusBadge status={status} />
      <TicketPriorityBadge priority={priority} />
      {scheduledAt ? (
        <Badge
          tone="neutral"
          icon="calendar-clock-outline"
          label={formatTimeOrDateTime(scheduledAt)}
        />
      ) : null}
    </>
  );
}
