import { useTranslation } from 'react-i18next';

import { useGetUnreadNotificationCountQuery } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { IconButton } from '@/shared/ui/IconButton';

interface NotificationBellProps {
  variant?: 'hero' | 'plain';
}

export function NotificationBell({ variant = 'hero' }: NotificationBellProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  return (
    <IconButton
      variant={variant}
      icon="bell-outline"
      label={count > 0 ? t('notifications.bellLabel', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
