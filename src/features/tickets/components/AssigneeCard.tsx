import { useTranslation } from 'react-i18next';

import type { TicketDetail } from '@/services/api';
import { buildCallUrl, buildWhatsAppUrl } from '@/shared/contact/links';
import { useOpenLink } from '@/shared/contact/useOpenLink';
import { formatTimeOrDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { getTicketSubjectName } from '@/shared/tickets/describeTicket';
import { isUnfinished } from '@/shared/tickets/ticketStatuses';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Row } from '@/shared/ui/Layout';
import { Summary } from '@/shared/ui/ListRow';

import { UnseenBadge } from './UnseenBadge';
import { useAssignment } from '../hooks/useAssignment';
import { isUnseen } from '../ticketRules';

interface AssigneeCardProps {
  ticket: TicketDetail;
  assigneeName: string;
  /** Adds whether the assignee has seen the ticket, and the ways to reach or replace them. */
  canManage: boolean;
}

export function AssigneeCard({ ticket, assigneeName, canManage }: AssigneeCardProps) {
  const { t } = useTranslation();
  const isManaged = canManage && isUnfinished(ticket.status);
  const caption = joinDetails(
    t('common.roles.technician'),
    isManaged &&
      ticket.seenAt &&
      t('tickets.assignment.seenAt', { time: formatTimeOrDateTime(ticket.seenAt) }),
  );
  return (
    <Card>
      <Summary
        leading={<Avatar name={assigneeName} tone="info" />}
        title={assigneeName}
        subtitle={
          isManaged && isUnseen(ticket) ? (
            <Row>
              <UnseenBadge />
            </Row>
          ) : (
            caption
          )
        }
      />
      {isManaged && <AssigneeActions ticket={ticket} />}
    </Card>
  );
}

function AssigneeActions({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const assignment = useAssignment();
  const { assigneePhone: phone, assigneeName: name, number, title } = ticket;
  const subject = joinDetails(getTicketSubjectName(ticket), ticket.subscriber?.address);
  const message = t('tickets.assignment.whatsAppMessage', { name, number, title, subject });
  return (
    <Row wrap>
      {phone && isUnseen(ticket) ? (
        <Button
          grow
          variant="secondary"
          icon="whatsapp"
          label={t('tickets.assignment.remind')}
          onPress={() => openLink(buildWhatsAppUrl(phone, message))}
        />
      ) : phone ? (
        <Button
          grow
          variant="secondary"
          icon="phone-outline"
          label={t('tickets.assignment.call')}
          onPress={() => openLink(buildCallUrl(phone))}
        />
      ) : null}
      <Button
        grow
        variant="secondary"
        icon="account-switch-outline"
        label={t('tickets.assignment.reassign')}
        onPress={() => assignment.open(ticket)}
      />
      {assignment.sheet}
    </Row>
  );
}
