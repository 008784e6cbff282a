import { useTranslation } from 'react-i18next';

import type { TicketDetail } from '@/services/api';
import { hasErrorCode } from '@/services/api/errors';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useMarkTicketNotificationsRead } from '@/shared/notifications/useMarkTicketNotificationsRead';
import { SyncBanner } from '@/shared/sync/SyncBanner';
import { isFinal } from '@/shared/tickets/ticketStatuses';
import { QueryContent, QueryGate } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';

import { AdministratorMenu, AssignButton, ReviewButtons } from '../components/AdministratorActions';
import { AssigneeCard } from '../components/AssigneeCard';
import { AssigneeMenu } from '../components/AssigneeMenu';
import { NextStepButton } from '../components/NextStepButton';
import { ResolutionCard } from '../components/ResolutionCard';
import { SiteDetails } from '../components/SiteDetails';
import { SubjectCard } from '../components/SubjectCard';
import { TicketOverview } from '../components/TicketOverview';
import { TicketPhotos } from '../components/TicketPhotos';
import { TicketTimeline } from '../components/TicketTimeline';
import { TicketUnavailable } from '../components/TicketUnavailable';
import { useTicketDetail } from '../hooks/useTicketDetail';
import { useTimeline } from '../hooks/useTimeline';
import { getNextStatus } from '../ticketRules';

export function TicketDetailScreen({ route }: StackScreenProps<'TicketDetail'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useTicketDetail(route.params.ticketId);
  useMarkTicketNotificationsRead(route.params.ticketId);
  if (!query.data && hasErrorCode(query.error, 'not_found')) return <TicketUnavailable />;

  function renderMenu(ticket: TicketDetail) {
    if (user.role === 'admin') return <AdministratorMenu ticket={ticket} />;
    return ticket.assigneeId === user.id && <AssigneeMenu ticket={ticket} />;
  }

  function renderFooter(ticket: TicketDetail) {
    if (user.role !== 'admin') {
      const hasNextStep = ticket.assigneeId === user.id && getNextStatus(ticket.status);
      return hasNextStep && <NextStepButton ticket={ticket} />;
    }
    if (ticket.status === 'open') return <AssignButton ticket={ticket} />;
    return ticket.status === 'resolved' && <ReviewButtons ticket={ticket} />;
  }

  return (
    <QueryGate title={t('tickets.detail.loadingTitle')} query={query}>
      {ticket => (
        // The key keeps a sheet's typed text from passing to a ticket that a notification opens.
        <Screen
          key={ticket.id}
          title={t('tickets.detail.title', { number: ticket.number })}
          actions={renderMenu(ticket)}
          footer={renderFooter(ticket)}
        >
          <QueryContent query={query} banner={<SyncBanner query={query} />}>
            {() => <TicketSections ticket={ticket} />}
          </QueryContent>
        </Screen>
      )}
    </QueryGate>
  );
}

function TicketSections({ ticket }: { ticket: TicketDetail }) {
  const user = useCurrentUser();
  const timeline = useTimeline(ticket);
  const { assigneeName, subscriber } = ticket;
  const isAssignee = ticket.assigneeId === user.id;
  const siteDetails = subscriber && (
    <SiteDetails
      subscriber={subscriber}
      canCorrectPin={isAssignee && !isFinal(ticket.status) && !subscriber.deleted}
    />
  );
  return (
    <>
      <TicketOverview ticket={ticket} timeline={timeline} />
      <ResolutionCard ticket={ticket} />
      {assigneeName && !isAssignee ? (
        <AssigneeCard
          ticket={ticket}
          assigneeName={assigneeName}
          canManage={user.role === 'admin'}
        />
      ) : null}
      <SubjectCard ticket={ticket} />
      <TicketPhotos ticket={ticket} timeline={timeline} />
      {isAssignee && siteDetails}
      <TicketTimeline ticket={ticket} entries={timeline} />
      {user.role === 'admin' && siteDetails}
    </>
  );
}
