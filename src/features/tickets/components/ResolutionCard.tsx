import { useTranslation } from 'react-i18next';

import type { TicketDetail } from '@/services/api';
import { formatDuration, formatTimeOrDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

export function ResolutionCard({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const { resolvedAt, timeToResolveSec } = ticket;
  if (!resolvedAt) return null;
  return (
    <Card>
      <Summary
        icon="check-circle-outline"
        tone="success"
        title={t('tickets.resolve.note')}
        subtitle={joinDetails(
          formatTimeOrDateTime(resolvedAt),
          timeToResolveSec !== null &&
            t('tickets.detail.duration', { duration: formatDuration(timeToResolveSec) }),
        )}
      />
      <Text selectable>{ticket.resolutionNote}</Text>
    </Card>
  );
}
