import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouterPage, RouterStatus } from '@/services/api';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { Chips } from '@/shared/ui/Chips';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';

import { LastPollTime } from '../components/LastPollTime';
import { RouterCard } from '../components/RouterCard';
import { useRouterList } from '../hooks/useRouterList';

function countRouters(page: RouterPage): number {
  return page.onlineCount + page.offlineCount + page.unknownCount;
}

export function RouterListScreen({ navigation, route }: StackScreenProps<'RouterList'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<RouterStatus | null>(route.params?.status ?? null);
  const routers = useRouterList(status);
  const totals = routers.firstPage;
  const hasNoRouters = totals !== undefined && countRouters(totals) === 0;
  const addButton = {
    icon: 'plus',
    label: t('common.add'),
    onPress: () => navigation.navigate('RouterForm'),
  } as const;

  const statusChips = totals && !hasNoRouters && (
    <Chips<RouterStatus | null>
      accessibilityLabel={t('common.filters')}
      value={status}
      onChange={setStatus}
      options={[
        { value: null, label: `${t('common.all')} ${countRouters(totals)}` },
        { value: 'online', label: `${t('routers.statuses.online')} ${totals.onlineCount}` },
        { value: 'offline', label: `${t('routers.statuses.offline')} ${totals.offlineCount}` },
      ]}
    />
  );

  const empty =
    status === null || hasNoRouters ? (
      <EmptyState
        icon="router-network"
        title={t('routers.list.emptyTitle')}
        message={t('routers.list.emptyMessage')}
      >
        <Button {...addButton} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={status === 'offline' ? 'check-circle-outline' : 'router-network'}
        tone={status === 'offline' ? 'success' : 'neutral'}
        title={t(`routers.list.noMatch.${status}`)}
      >
        <Button variant="secondary" label={t('common.seeAll')} onPress={() => setStatus(null)} />
      </EmptyState>
    );

  return (
    <Screen
      title={t('routers.title')}
      actions={!hasNoRouters && <Button variant="pill" {...addButton} />}
      toolbar={statusChips}
    >
      <PagedList
        query={routers}
        scrollResetKey={String(status)}
        header={totals?.lastCheckedAt && <LastPollTime time={totals.lastCheckedAt} />}
        renderItem={router => (
          <RouterCard
            router={router}
            onPress={() => navigation.navigate('RouterDetail', { routerId: router.id })}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}
