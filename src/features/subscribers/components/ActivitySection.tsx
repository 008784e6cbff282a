import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type SubscriberResponse, useListSubscriberEventsQuery } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup } from '@/shared/ui/ListRow';
import { QueryFallback } from '@/shared/ui/QueryContent';
import { spacing } from '@/theme';

import { EventSummary } from './EventSummary';

const VISIBLE_EVENT_COUNT = 3;

export function ActivitySection({ subscriber }: { subscriber: SubscriberResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: subscriberId, name } = subscriber;
  const query = useListSubscriberEventsQuery({ subscriberId, limit: VISIBLE_EVENT_COUNT });
  const page = query.currentData;
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('SubscriberActivity', { subscriberId, name }),
  };

  return (
    <>
      {!page ? (
        <QueryFallback compact query={query} />
      ) : page.items.length === 0 ? (
        <Card>
          <EmptyState compact icon="history" title={t('subscribers.activity.empty')} />
        </Card>
      ) : (
        <ListGroup>
          {page.items.map(event => (
            <View key={event.id} style={{ paddingVertical: spacing.md }}>
              <EventSummary event={event} />
            </View>
          ))}
        </ListGroup>
      )}
      {page?.nextCursor ? <Button variant="link" {...seeAll} /> : null}
    </>
  );
}
