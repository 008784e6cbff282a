import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fieldLimits, type TicketDetail } from '@/services/api';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';
import { useToast } from '@/shared/overlay/ToastProvider';
import { isFinal } from '@/shared/tickets/ticketStatuses';

import { TextEntrySheet } from './TextEntrySheet';
import { useTicketQueue } from '../hooks/useTicketQueue';
import { isStarted } from '../ticketRules';

const REASON_LIMITS = { ...fieldLimits.TicketStatusRequest.reason, minLength: 1 };

export function AssigneeMenu({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { changeStatus } = useTicketQueue(ticket);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { number, subscriber } = ticket;

  async function handBackTicket(reason: string) {
    await changeStatus({ status: 'assigned', reason });
    toast.showSuccess(t('tickets.handBack.done', { number }));
  }

  return (
    <>
      <ActionMenu
        title={t('tickets.detail.title', { number })}
        actions={[
          isStarted(ticket.status) && {
            icon: 'keyboard-return',
            tone: 'warning',
            title: t('tickets.handBack.action'),
            subtitle: t('tickets.handBack.menuHint'),
            onPress: () => setIsSheetOpen(true),
          },
          subscriber &&
            !isFinal(ticket.status) && {
              icon: 'plus',
              title: t('tickets.form.addTitle'),
              subtitle: t('tickets.detail.newTicketHint'),
              onPress: () =>
                navigation.navigate('TicketForm', {
                  subscriber: { id: subscriber.id, name: subscriber.name },
                }),
            },
        ]}
      />
      {isSheetOpen && (
        <TextEntrySheet
          title={t('tickets.handBack.title', { number })}
          label={t('common.reason')}
          hint={t('tickets.handBack.hint')}
          limits={REASON_LIMITS}
          suggestions={Object.values(t('tickets.handBack.suggestions', { returnObjects: true }))}
          submitLabel={t('tickets.handBack.action')}
          onSubmit={handBackTicket}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
