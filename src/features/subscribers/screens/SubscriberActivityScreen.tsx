import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '@/services/api/usePagedQuery';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SectionHeader } from '@/shared/ui/Section';

import { EventSummary } from '../components/EventSummary';

export function SubscriberActivityScreen({ route }: StackScreenProps<'SubscriberActivity'>) {
  const { t } = useTranslation();
  const { subscriberId, name } = route.params;
  const events = usePagedQuery('listSubscriberEvents', { subscriberId });
  return (
    <Screen title={t('subscribers.activity.title')}>
      <PagedList
        query={events}
        header={<SectionHeader title={name} />}
        renderItem={event => (
          <Card>
            <EventSummary event={event} />
          </Card>
        )}
        empty={<EmptyState icon="history" title={t('subscribers.activity.empty')} />}
      />
    </Screen>
  );
}
