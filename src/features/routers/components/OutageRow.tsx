import moment from 'moment';
import { useTranslation } from 'react-i18next';

import type { RouterOutageResponse } from '@/services/api';
import { formatDateTime, formatDuration } from '@/shared/format/dates';
import { Badge } from '@/shared/ui/Badge';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

export function OutageRow({ outage }: { outage: RouterOutageResponse }) {
  const { t } = useTranslation();
  const { startedAt, endedAt, reason } = outage;
  return (
    <ListRow
      icon="power-plug-off-outline"
      tone={endedAt ? 'neutral' : 'danger'}
      title={formatDateTime(startedAt)}
      subtitle={t(`routers.reasonLabels.${reason}`)}
      badge={!endedAt && <Badge tone="danger" label={t('routers.outages.ongoing')} />}
      trailing={
        endedAt && (
          <Text variant="strong">{formatDuration(moment(endedAt).diff(startedAt, 'seconds'))}</Text>
        )
      }
    />
  );
}
