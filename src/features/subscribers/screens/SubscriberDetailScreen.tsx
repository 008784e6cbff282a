import { useTranslation } from 'react-i18next';

import type { SubscriberResponse } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { ConnectionCard } from '@/shared/connection/ConnectionCard';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Button } from '@/shared/ui/Button';
import { getQueryData, QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';

import { DetailActions } from '../components/DetailActions';
import { DetailsSection } from '../components/DetailsSection';
import { HistorySection } from '../components/HistorySection';
import { LocationSection } from '../components/LocationSection';
import { ProfileCard } from '../components/ProfileCard';
import { useSubscriberDetail } from '../hooks/useSubscriberDetail';

export function SubscriberDetailScreen({
  route,
  navigation,
}: StackScreenProps<'SubscriberDetail'>) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useSubscriberDetail(route.params.subscriberId);
  const subscriber = getQueryData(query);

  function createTicket({ id, name }: SubscriberResponse) {
    navigation.navigate('TicketForm', { subscriber: { id, name } });
  }

  return (
    <Screen
      title={t('subscribers.detail.title')}
      actions={subscriber && role === 'admin' && <DetailActions subscriber={subscriber} />}
      footer={
        subscriber && (
          <Button
            icon="plus"
            label={t('subscribers.detail.createTicket')}
            onPress={() => createTicket(subscriber)}
          />
        )
      }
    >
      <QueryContent query={query}>{data => <DetailContent subscriber={data} />}</QueryContent>
    </Screen>
  );
}

function DetailContent({ subscriber }: { subscriber: SubscriberResponse }) {
  const { role } = useCurrentUser();
  const showsBilling = role !== 'technician';
  return (
    <>
      <ProfileCard subscriber={subscriber} showsBilling={showsBilling} />
      <ConnectionCard subscriber={subscriber} />
      <HistorySection subscriber={subscriber} />
      <LocationSection subscriber={subscriber} canEdit={role === 'admin'} />
      <DetailsSection subscriber={subscriber} showsBilling={showsBilling} />
    </>
  );
}
