import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListTicketsApiArg, TicketSummary } from '@/services/api';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { TicketCard } from '@/shared/tickets/TicketCard';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen, type ScreenProps } from '@/shared/ui/Screen';
import { SectionHeader } from '@/shared/ui/Section';

import { UnseenBadge } from './UnseenBadge';
import { useAssignment } from '../hooks/useAssignment';
import { type BulkClosing, useBulkClosing } from '../hooks/useBulkClosing';
import { isUnseen } from '../ticketRules';

interface TicketBrowserProps extends Pick<ScreenProps, 'title' | 'actions' | 'toolbar'> {
  filters: ListTicketsApiArg;
  empty: ReactNode;
}

/** A screen of tickets. An administrator assigns open ones there, and closes a list of resolved ones. */
export function TicketBrowser({ filters, empty, ...screenProps }: TicketBrowserProps) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const tickets = usePagedQuery('listTickets', filters);
  const assignment = useAssignment();
  const items = tickets.items ?? [];
  const isReview = isAdmin && filters.status?.join() === 'resolved';
  const closing = useBulkClosing(isReview ? items : []);

  function renderTicket(ticket: TicketSummary) {
    const toggleSelection = () => closing.toggleTicket(ticket.id);
    const assignAction = {
      label: t('tickets.assignment.assign'),
      accessibilityLabel: t('tickets.assignment.title', { number: ticket.number }),
      onPress: () => assignment.open(ticket),
    };
    return (
      <TicketCard
        ticket={ticket}
        note={isReview ? ticket.resolutionNote : undefined}
        badge={isAdmin && isUnseen(ticket) && <UnseenBadge />}
        action={isAdmin && ticket.status === 'open' ? assignAction : undefined}
        isSelected={closing.isSelecting ? closing.selectedIds.includes(ticket.id) : undefined}
        onPress={closing.isSelecting ? toggleSelection : undefined}
        onLongPress={isReview ? toggleSelection : undefined}
      />
    );
  }

  return (
    <Screen {...screenProps} footer={closing.isSelecting && <ClosingButtons closing={closing} />}>
      <PagedList
        query={tickets}
        banner={<SyncBanner query={tickets} />}
        scrollResetKey={JSON.stringify(filters)}
        header={closing.isAvailable && <ClosingHeader closing={closing} />}
        renderItem={renderTicket}
        empty={empty}
      />
      {assignment.sheet}
    </Screen>
  );
}

function ClosingHeader({ closing }: { closing: BulkClosing }) {
  const { t } = useTranslation();
  return closing.isSelecting ? (
    <SectionHeader
      title={t('tickets.bulkClose.selectedCount', { count: closing.selectedIds.length })}
      action={
        closing.isAllSelected
          ? { label: t('tickets.bulkClose.selectNone'), onPress: closing.selectNone }
          : { label: t('tickets.bulkClose.selectAll'), onPress: closing.selectAll }
      }
    />
  ) : (
    <SectionHeader
      title={t('tickets.bulkClose.heading')}
      action={{ label: t('tickets.bulkClose.start'), onPress: closing.startSelecting }}
    />
  );
}

function ClosingButtons({ closing }: { closing: BulkClosing }) {
  const { t } = useTranslation();
  const count = closing.selectedIds.length;
  return (
    <Row gap="md">
      <Button grow variant="neutral" label={t('common.cancel')} onPress={closing.stopSelecting} />
      <Button
        grow
        label={t('tickets.bulkClose.action', { count })}
        disabled={count === 0}
        onPress={closing.confirmClosing}
      />
    </Row>
  );
}
