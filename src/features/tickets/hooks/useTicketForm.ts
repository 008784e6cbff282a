import moment from 'moment';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '@/i18n';
import {
  fieldLimits,
  type TicketCreate,
  type TicketDetail,
  useCreateTicketMutation,
  useUpdateTicketMutation,
} from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { useAppDispatch } from '@/services/store/hooks';
import type { AppThunk } from '@/services/store/types';
import { selectActionById, submitAction } from '@/services/sync';
import { optionalSelectionRule, type Selection, textRule } from '@/shared/form/rules';
import { useAppForm } from '@/shared/form/useAppForm';
import { formatTime, toLocalDate } from '@/shared/format/dates';
import type { StackRoutes } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { useToast } from '@/shared/overlay/ToastProvider';
import { getTicketSubjectName } from '@/shared/tickets/describeTicket';

import { TICKET_PRIORITIES, TICKET_TYPES } from '../ticketRules';

const schema = z.object({
  subjectKind: z.enum(['subscriber', 'router']),
  subject: z
    .custom<Selection | null>()
    .pipe(z.custom<Selection>(Boolean, { error: () => i18n.t('common.fieldErrors.choose') })),
  type: z.enum(TICKET_TYPES),
  priority: z.enum(TICKET_PRIORITIES),
  description: textRule(fieldLimits.TicketCreate.description),
  scheduledDate: z.string(),
  scheduledTime: z.string(),
  assigneeId: optionalSelectionRule,
});

type TicketFormOutput = z.output<typeof schema>;
export type TicketFormControl = Control<z.input<typeof schema>, unknown, TicketFormOutput>;

function getScheduledAt({ scheduledDate, scheduledTime }: TicketFormOutput): string | null {
  if (!scheduledDate) return null;
  return moment(`${scheduledDate} ${scheduledTime}`, 'YYYY-MM-DD HH:mm').toISOString();
}

function getAppointmentValues(scheduledAt: string | null) {
  return {
    scheduledDate: scheduledAt ? toLocalDate(scheduledAt) : '',
    scheduledTime: formatTime(scheduledAt ?? moment().add(1, 'hour').startOf('hour')),
  };
}

function buildRequest(values: TicketFormOutput): TicketCreate {
  const { subject, type, priority, description, assigneeId } = values;
  const details = { priority, description, assigneeId, scheduledAt: getScheduledAt(values) };
  return values.subjectKind === 'router'
    ? { ...details, routerId: subject.id, type: 'maintenance' }
    : { ...details, subscriberId: subject.id, type };
}

/** Resolves to the new ticket, or to undefined if the request is still waiting in the queue. */
function submitThroughQueue(values: TicketFormOutput): AppThunk<Promise<TicketDetail | undefined>> {
  return async (dispatch, getState) => {
    const payload = { subscriberName: values.subject.name, ticket: buildRequest(values) };
    const actionId = await dispatch(submitAction({ kind: 'ticketCreation', payload }));
    const action = selectActionById(getState(), actionId);
    if (action?.kind !== 'ticketCreation' || action.status !== 'delivered') return undefined;
    return action.response;
  };
}

/** Field staff can submit it offline. */
export function useNewTicketForm({ subscriber, router }: StackRoutes['TicketForm'] = {}) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [createTicket] = useCreateTicketMutation();

  return useAppForm({
    schema,
    defaultValues: {
      subjectKind: router ? 'router' : 'subscriber',
      subject: router ?? subscriber ?? null,
      type: 'complaint',
      priority: 'normal',
      description: '',
      assigneeId: null,
      ...getAppointmentValues(null),
    },
    async onSubmit(values, { idempotencyKey }) {
      const request = { 'Idempotency-Key': idempotencyKey, ticketCreate: buildRequest(values) };
      const ticket = await (role === 'admin'
        ? createTicket(request).unwrap()
        : dispatch(submitThroughQueue(values)));
      if (ticket) {
        toast.showSuccess(t('tickets.form.created', { number: ticket.number }));
        navigation.replace('TicketDetail', { ticketId: ticket.id });
      } else {
        toast.showSuccess(t('tickets.form.queued'));
        navigation.goBack();
      }
    },
  });
}

export function useEditTicketForm(ticket: TicketDetail) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [updateTicket] = useUpdateTicketMutation();

  return useAppForm({
    schema,
    defaultValues: {
      subjectKind: ticket.routerId ? 'router' : 'subscriber',
      subject: {
        id: ticket.routerId ?? ticket.subscriberId ?? '',
        name: getTicketSubjectName(ticket),
      },
      type: ticket.type,
      priority: ticket.priority,
      description: ticket.description,
      assigneeId: null,
      ...getAppointmentValues(ticket.scheduledAt),
    },
    async onSubmit(values, { changes }) {
      const { type, priority, description } = changes;
      const isRescheduled = 'scheduledDate' in changes || 'scheduledTime' in changes;
      const scheduledAt = isRescheduled ? getScheduledAt(values) : undefined;
      const ticketUpdate = { type, priority, description, scheduledAt };
      await updateTicket({ ticketId: ticket.id, ticketUpdate }).unwrap();
      toast.showSuccess(t('tickets.form.saved'));
      navigation.goBack();
    },
  });
}
