import { useTranslation } from 'react-i18next';

import type { TicketSummary } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';
import { isFinal, isUnfinished } from '@/shared/tickets/ticketStatuses';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Row } from '@/shared/ui/Layout';

import { useAssignment } from '../hooks/useAssignment';
import { useStatusDialogs } from '../hooks/useStatusDialogs';

interface TicketActionProps {
  ticket: TicketSummary;
}

export function AdministratorMenu({ ticket }: TicketActionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmCancellation } = useStatusDialogs(ticket);
  if (isFinal(ticket.status)) return null;
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('TicketEdit', { ticketId: ticket.id })}
      />
      <ActionMenu
        title={t('tickets.detail.title', { number: ticket.number })}
        actions={[
          isUnfinished(ticket.status) && {
            icon: 'close-circle-outline',
            tone: 'danger',
            title: t('tickets.cancel.action'),
            subtitle: t('tickets.cancel.hint'),
            onPress: confirmCancellation,
          },
        ]}
      />
    </>
  );
}

export function AssignButton({ ticket }: TicketActionProps) {
  const { t } = useTranslation();
  const assignment = useAssignment();
  return (
    <>
      <Button
        icon="account-arrow-left-outline"
        label={t('tickets.assignment.assignTechnician')}
        onPress={() => assignment.open(ticket)}
      />
      {assignment.sheet}
    </>
  );
}

export function ReviewButtons({ ticket }: TicketActionProps) {
  const { t } = useTranslation();
  const { confirmClosing, confirmReopening } = useStatusDialogs(ticket);
  return (
    <Row gap="md">
      <Button
        grow
        variant="neutral"
        label={t('tickets.reopen.action')}
        onPress={confirmReopening}
      />
      <Button grow icon="check-all" label={t('tickets.close.action')} onPress={confirmClosing} />
    </Row>
  );
}
