import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';
import { selectIsQueueUnreadable, selectRejectedCount, usePendingActions } from '@/services/sync';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Banner } from '@/shared/ui/Banner';
import { type QueryStatus, StaleDataBanner } from '@/shared/ui/StaleDataBanner';

interface SyncBannerProps {
  /** Adds the age of this query's data while the queue has no delay to report. */
  query?: QueryStatus;
}

/** Reports delayed and unsent changes. Renders nothing while the queue is sending normally. */
export function SyncBanner({ query }: SyncBannerProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isUnreadable = useAppSelector(selectIsQueueUnreadable);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const pendingActions = usePendingActions();
  const count = pendingActions.length;
  const action = { label: t('sync.banner.view'), onPress: () => navigation.navigate('SyncQueue') };

  function renderDelay() {
    if (count > 0 && (!isOnline || pendingActions[0]?.errorCode)) {
      const message = t(isOnline ? 'sync.banner.delayed' : 'sync.banner.offline', { count });
      return <Banner tone="warning" icon="cloud-off-outline" message={message} action={action} />;
    }
    if (query) return <StaleDataBanner query={query} />;
    if (isOnline) return null;
    return (
      <Banner tone="warning" icon="cloud-off-outline" message={t('sync.banner.offlineIdle')} />
    );
  }

  return (
    <>
      {isUnreadable && (
        <Banner tone="danger" message={t('sync.banner.unreadable')} action={action} />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          message={t('sync.banner.rejected', { count: rejectedCount })}
          action={action}
        />
      )}
      {renderDelay()}
    </>
  );
}
