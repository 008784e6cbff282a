import { useTranslation } from 'react-i18next';

import type { TicketDetail, TicketSubscriber } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { ConnectionStat } from '@/shared/connection/ConnectionStat';
import { ContactActions } from '@/shared/contact/ContactActions';
import { EMPTY_VALUE } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { isFinal } from '@/shared/tickets/ticketStatuses';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Avatar } from '@/shared/ui/IconSquare';
import { Column, Divider } from '@/shared/ui/Layout';
import { ListGroup, ListRow, Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';

/** The subscriber or router that the ticket is about. */
export function SubjectCard({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { subscriber, routerId, routerName } = ticket;
  if (subscriber) {
    return (
      <SubscriberCard
        subscriber={subscriber}
        canOpen={!subscriber.deleted}
        showsConnection={
          !isFinal(ticket.status) && !subscriber.deleted && subscriber.pppUsername !== null
        }
      />
    );
  }
  if (!routerId) return null;
  return (
    <ListGroup>
      <ListRow
        icon="router-network"
        tone="info"
        title={routerName ?? ''}
        subtitle={t('tickets.fields.router')}
        onPress={isAdmin ? () => navigation.navigate('RouterDetail', { routerId }) : undefined}
      />
    </ListGroup>
  );
}

interface SubscriberCardProps {
  subscriber: TicketSubscriber;
  canOpen: boolean;
  showsConnection: boolean;
}

function SubscriberCard({ subscriber, canOpen, showsConnection }: SubscriberCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSubscriber = () =>
    navigation.navigate('SubscriberDetail', { subscriberId: subscriber.id });
  return (
    <Card
      onPress={canOpen ? openSubscriber : undefined}
      footer={
        <Column gap="md">
          <Stats
            items={[
              { label: t('tickets.site.plan'), value: subscriber.planName },
              {
                label: t('tickets.site.speed'),
                value:
                  subscriber.speedMbps > 0
                    ? t('plans.speedValue', { speed: subscriber.speedMbps })
                    : EMPTY_VALUE,
              },
              { label: t('tickets.site.odp'), value: subscriber.odp || EMPTY_VALUE },
            ]}
          />
          <ContactActions phone={subscriber.phone} destination={subscriber} />
          {showsConnection && (
            <>
              <Divider />
              <ConnectionStat subscriberId={subscriber.id} />
            </>
          )}
        </Column>
      }
    >
      <Summary
        leading={<Avatar name={subscriber.name} />}
        title={subscriber.name}
        subtitle={subscriber.address}
        badge={
          subscriber.status !== 'active' && <SubscriberStatusBadge status={subscriber.status} />
        }
        trailing={canOpen && <Icon name="chevron-right" color="secondaryText" />}
      />
    </Card>
  );
}
