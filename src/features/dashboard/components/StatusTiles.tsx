import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { HeroTiles } from '@/shared/ui/Hero';

export function StatusTiles({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tiles = [
    {
      label: t('dashboard.staffCheckedIn'),
      value: dashboard.staffCheckedInCount,
      onPress: () => navigation.navigate('AttendanceBoard', { filter: 'checked_in' }),
    },
    {
      label: t('dashboard.routersOnline', { count: dashboard.routersOnlineCount }),
      value: dashboard.routersOnlineCount,
      onPress: () => navigation.navigate('RouterList', { status: 'online' }),
    },
    {
      label: t('dashboard.routersOffline', { count: dashboard.routersOfflineCount }),
      value: dashboard.routersOfflineCount,
      onPress: () => navigation.navigate('RouterList', { status: 'offline' }),
    },
  ];
  return <HeroTiles dense items={tiles} />;
}
