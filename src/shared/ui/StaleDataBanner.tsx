import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';
import { formatTimeOrDateTime } from '@/shared/format/dates';

import { Banner } from './Banner';

export interface QueryStatus {
  error?: unknown;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** Says how old the data on screen is while the phone is offline or a refresh has failed. */
export function StaleDataBanner({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  if (query.fulfilledTimeStamp === undefined || (isOnline && !query.error)) return null;

  const time = formatTimeOrDateTime(query.fulfilledTimeStamp);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t(isOnline ? 'common.states.staleSince' : 'common.states.offlineSince', { time })}
      action={isOnline ? { label: t('common.retry'), onPress: query.refetch } : undefined}
    />
  );
}
