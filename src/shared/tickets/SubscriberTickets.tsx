import { useTranslation } from 'react-i18next';

import { useListTicketsQuery } from '@/services/api';
import { formatRelativeTime } from '@/shared/format/dates';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { QueryFallback } from '@/shared/ui/QueryContent';

import { describeTicket } from './describeTicket';
import { TicketStatusBadge } from './TicketStatusBadge';

const VISIBLE_TICKET_COUNT = 3;

/** A subscriber's latest tickets that the user may read, with a link to all of them. */
export function SubscriberTickets({ subscriberId }: { subscriberId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListTicketsQuery({ subscriberId, limit: VISIBLE_TICKET_COUNT });
  const page = query.currentData;
  const title = t('tickets.title');
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('TicketList', { title, filters: { subscriberId } }),
  };

  function renderContent() {
    if (!page) return <QueryFallback compact query={query} />;
    if (page.items.length === 0) {
      return (
        <Card>
          <EmptyState compact icon="ticket-outline" title={t('tickets.list.emptyTitle')} />
        </Card>
      );
    }
    return (
      <ListGroup>
        {page.items.map(ticket => (
          <ListRow
            key={ticket.id}
            {...describeTicket(ticket, formatRelativeTime(ticket.createdAt))}
            badge={<TicketStatusBadge status={ticket.status} />}
            onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      {renderContent()}
      {page?.nextCursor ? <Button variant="link" {...seeAll} /> : null}
    </>
  );
}
