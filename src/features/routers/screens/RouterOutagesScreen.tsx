import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { StackScreenProps } from '@/shared/navigation/types';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup } from '@/shared/ui/ListRow';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SectionHeader } from '@/shared/ui/Section';

import { OutageRow } from '../components/OutageRow';

export function RouterOutagesScreen({ route }: StackScreenProps<'RouterOutages'>) {
  const { t } = useTranslation();
  const { routerId, routerName } = route.params;
  return (
    <Screen title={t('routers.outages.title')}>
      <PagedList
        query={usePagedQuery('listRouterOutages', { routerId })}
        header={<SectionHeader title={routerName} />}
        renderItem={outage => (
          <ListGroup>
            <OutageRow outage={outage} />
          </ListGroup>
        )}
        empty={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('routers.outages.none')}
          />
        }
      />
    </Screen>
  );
}
