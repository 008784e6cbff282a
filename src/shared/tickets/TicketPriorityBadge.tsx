import { useTranslation } from 'react-i18next';

import type { TicketPriority } from '@/services/api';
import { Badge } from '@/shared/ui/Badge';

/** Renders nothing for the normal priority. */
export function TicketPriorityBadge({ priority }: { priority: TicketPriority }) {
  const { t } = useTranslation();
  if (priority === 'normal') return null;
  return (
    <Badge
      tone={priority === 'high' ? 'danger' : 'neutral'}
      icon={priority === 'high' ? 'arrow-up' : 'arrow-down'}
      label={t(`tickets.priorities.${priority}`)}
    />
  );
}
