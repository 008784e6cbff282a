import { useTranslation } from 'react-i18next';

import { type TicketDetail, useGetTicketQuery } from '@/services/api';
import { FormScreen } from '@/shared/form/FormScreen';
import type { StackScreenProps } from '@/shared/navigation/types';
import { describeTicket, getTicketSubjectName } from '@/shared/tickets/describeTicket';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { QueryGate } from '@/shared/ui/QueryContent';

import { AppointmentFields, TicketFields } from '../components/TicketFields';
import { useEditTicketForm } from '../hooks/useTicketForm';

export function TicketEditScreen({ route }: StackScreenProps<'TicketEdit'>) {
  const { t } = useTranslation();
  const query = useGetTicketQuery(route.params);
  return (
    <QueryGate title={t('tickets.form.editTitle')} query={query}>
      {ticket => <TicketEditForm ticket={ticket} />}
    </QueryGate>
  );
}

function TicketEditForm({ ticket }: { ticket: TicketDetail }) {
  const { t } = useTranslation();
  const form = useEditTicketForm(ticket);
  return (
    <FormScreen title={t('tickets.form.editTitle')} form={form}>
      <ListGroup>
        <ListRow {...describeTicket(ticket, getTicketSubjectName(ticket))} />
      </ListGroup>
      <TicketFields control={form.control} />
      <AppointmentFields control={form.control} />
    </FormScreen>
  );
}
