import { useTranslation } from 'react-i18next';

import type { TicketDetail } from '@/services/api';
import type { Coordinates } from '@/services/device/location';
import { usePendingActions } from '@/services/sync';
import { formatRelativeTime } from '@/shared/format/dates';
import { formatDistance } from '@/shared/format/distance';
import { joinDetails } from '@/shared/format/text';
import { getCoordinates } from '@/shared/location/coordinates';
import { getDistanceM } from '@/shared/location/getDistanceM';
import { PendingBadge } from '@/shared/sync/PendingBadge';
import { TicketCard } from '@/shared/tickets/TicketCard';
import { Badge } from '@/shared/ui/Badge';

import { isUnseen } from '../ticketRules';
import { isActionOnTicket } from '../timeline';

interface TaskCardProps {
  ticket: TicketDetail;
  /** The phone's position, for the distance. */
  position?: Coordinates | null;
  now: number;
}

export function formatTaskDistance({ ticket, position }: Omit<TaskCardProps, 'now'>) {
  const pin = ticket.subscriber && getCoordinates(ticket.subscriber);
  return pin && position ? formatDistance(getDistanceM(position, pin)) : null;
}

/** Marks a ticket that has pending changes, or that its assignee has not opened yet. */
export function TaskBadge({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const isPending = usePendingActions().some(action => isActionOnTicket(action, ticket.id));
  if (isPending) return <PendingBadge />;
  if (!isUnseen(ticket)) return null;
  return <Badge tone="brand" icon="eye-off-outline" label={t('tickets.tasks.unseen')} />;
}

export function TaskCard({ ticket, position, now }: TaskCardProps) {
  return (
    <TicketCard
      ticket={ticket}
      badge={<TaskBadge ticket={ticket} />}
      caption={joinDetails(
        formatTaskDistance({ ticket, position }),
        formatRelativeTime(ticket.resolvedAt ?? ticket.createdAt, now),
      )}
    />
  );
}
