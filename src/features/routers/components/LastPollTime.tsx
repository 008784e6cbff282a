import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { formatRelativeTime } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';
import { Text } from '@/shared/ui/Text';

const TICK_INTERVAL_MS = 5000;

export function LastPollTime({ time }: { time: string }) {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);
  const ageSec = moment(now).diff(time, 'seconds');
  const age =
    ageSec > 0 && ageSec < 60
      ? t('routers.secondsAgo', { count: ageSec })
      : formatRelativeTime(time, now);
  return <Text variant="caption">{t('routers.lastPoll', { age })}</Text>;
}
