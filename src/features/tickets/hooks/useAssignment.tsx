import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TicketSummary, useAssignTicketMutation } from '@/services/api';
import type { Selection } from '@/shared/form/rules';
import { useToast } from '@/shared/overlay/ToastProvider';

import { AssigneePicker } from '../components/AssigneePicker';

interface Assignment {
  /** Opens the technicians' sheet. A choice there assigns `ticket` at once. */
  open: (ticket: TicketSummary) => void;
  /** Render this anywhere in the screen. */
  sheet: ReactNode;
}

export function useAssignment(): Assignment {
  const { t } = useTranslation();
  const toast = useToast();
  const [assignTicket] = useAssignTicketMutation();
  const [ticket, setTicket] = useState<TicketSummary>();

  async function assignTo({ id: ticketId, number }: TicketSummary, { id, name }: Selection) {
    const { error } = await assignTicket({ ticketId, ticketAssignRequest: { assigneeId: id } });
    if (error) toast.showError(error);
    else toast.showSuccess(t('tickets.assignment.done', { number, name }));
  }

  return {
    open: setTicket,
    sheet: ticket && (
      <AssigneePicker
        title={t('tickets.assignment.title', { number: ticket.number })}
        subscriberId={ticket.subscriberId}
        selectedId={ticket.assigneeId}
        onSelect={assignee => assignTo(ticket, assignee)}
        onClose={() => setTicket(undefined)}
      />
    ),
  };
}
