import { i18n } from '@/i18n';
import type {
  SubscriberPinUpdate,
  SubscriberResponse,
  TicketCreate,
  TicketDetail,
  TicketNoteRequest,
  TicketPhotoRequest,
  TicketStatusRequest,
} from '@/services/api';

import type { ActionDefinitions, ActionDescription } from '../actionDefinition';

export interface TicketReference {
  ticketId: string;
  ticketNumber: number;
  ticketTitle: string;
}

export type TicketActionTypes = {
  ticketCreation: {
    payload: { subscriberName: string; ticket: Omit<TicketCreate, 'capturedAt'> };
    response: TicketDetail;
  };
  ticketStatus: {
    payload: TicketReference & Omit<TicketStatusRequest, 'capturedAt'>;
    response: TicketDetail;
  };
  ticketNote: { payload: TicketReference & { text: string }; response: TicketDetail };
  /** Needs `photoUri`. */
  ticketPhoto: { payload: TicketReference; response: TicketDetail };
  subscriberPin: {
    payload: { subscriberId: string; subscriberName: string; lat: number; lng: number };
    response: SubscriberResponse;
  };
};

function describeTicketAction(
  { ticketNumber, ticketTitle }: TicketReference,
  change: string,
  text?: string | null,
): ActionDescription {
  return {
    title: change,
    subject: i18n.t('sync.actions.ticket', { number: ticketNumber, title: ticketTitle }),
    content: text ?? undefined,
  };
}

export const ticketActions: ActionDefinitions<TicketActionTypes> = {
  ticketCreation: {
    tags: ['tickets'],
    describe: ({ subscriberName, ticket }) => ({
      title: i18n.t('tickets.form.addTitle'),
      subject: subscriberName,
      content: ticket.description,
    }),
    send: ({ ticket }, client) => client.submit<TicketCreate>({ url: '/tickets', body: ticket }),
  },
  ticketStatus: {
    tags: ['tickets'],
    describe: payload =>
      describeTicketAction(
        payload,
        i18n.t(`sync.actions.ticketStatus.${payload.status}`),
        payload.resolutionNote || payload.reason,
      ),
    getGroupKey: ({ ticketId }) => `ticketStatus:${ticketId}`,
    send: ({ ticketId, status, resolutionNote, reason }, client) =>
      client.submit<TicketStatusRequest>({
        url: `/tickets/${ticketId}/status`,
        body: { status, resolutionNote, reason },
        isAcknowledgement: response => response.id === ticketId,
      }),
  },
  ticketNote: {
    tags: ['tickets'],
    describe: payload =>
      describeTicketAction(payload, i18n.t('sync.actions.ticketNote'), payload.text),
    send: ({ ticketId, text }, client) =>
      client.submit<TicketNoteRequest>({
        url: `/tickets/${ticketId}/notes`,
        body: { text },
        isAcknowledgement: response => response.id === ticketId,
      }),
  },
  ticketPhoto: {
    tags: ['tickets'],
    describe: payload => describeTicketAction(payload, i18n.t('sync.actions.ticketPhoto')),
    send: async ({ ticketId }, client) =>
      client.submit<TicketPhotoRequest>({
        url: `/tickets/${ticketId}/photos`,
        body: { url: await client.uploadPhoto() },
        isAcknowledgement: response => response.id === ticketId,
      }),
  },
  subscriberPin: {
    tags: ['subscribers'],
    describe: ({ subscriberName, lat, lng }) => ({
      title: i18n.t('sync.actions.subscriberPin'),
      subject: subscriberName,
      content: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    }),
    getGroupKey: ({ subscriberId }) => `subscriberPin:${subscriberId}`,
    send: ({ subscriberId, lat, lng }, client) =>
      client.submit<SubscriberPinUpdate>({
        url: `/subscribers/${subscriberId}/pin`,
        method: 'PUT',
        body: { lat, lng },
        isAcknowledgement: response => response.id === subscriberId,
      }),
  },
};
