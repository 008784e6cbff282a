import { useTranslation } from 'react-i18next';

import type { TicketStatus } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';
import type { IconName } from '@/shared/ui/Icon';

import { TICKET_STATUS_TONES } from './ticketAppearance';

const ICONS: Partial<Record<TicketStatus, IconName>> = { closed: 'check', cancelled: 'close' };

export function TicketStatusBadge({ status }: { status: TicketStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={TICKET_STATUS_TONES[status]}
      icon={ICONS[status]}
      label={t(`tickets.statuses.${status}`)}
    />
  );
}
