import { useTranslation } from 'react-i18next';

import { useMarkAllNotificationsReadMutation } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { getNotificationTarget } from '@/services/notifications/notificationTarget';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAction } from '@/shared/hooks/useAction';
import { useNow } from '@/shared/hooks/useNow';
import { useOpenNotification } from '@/shared/notifications/useOpenNotification';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SectionHeader } from '@/shared/ui/Section';

import { NotificationCard } from '../components/NotificationCard';
import { PermissionBanner } from '../components/PermissionBanner';

const CLOCK_INTERVAL_MS = 60_000;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow(CLOCK_INTERVAL_MS);
  const notifications = usePagedQuery('listNotifications', {});
  const openNotification = useOpenNotification();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const markingAllRead = useAction(() => markAllRead({}).unwrap());
  const unreadCount = notifications.firstPage?.unreadCount ?? 0;

  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={notifications}
        header={
          <>
            <PermissionBanner />
            {unreadCount > 0 && (
              <SectionHeader
                title={t('notifications.unreadCount', { count: unreadCount })}
                action={{ label: t('notifications.markAllRead'), onPress: markingAllRead.run }}
              />
            )}
          </>
        }
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            now={now}
            onPress={() => openNotification(getNotificationTarget(notification, user))}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
