import { i18n } from '@/i18n';
import type { en } from '@/i18n/locales/en';
import type { NotificationContent, NotificationResponse, Role } from '@/services/api';
import { joinDetails } from '@/shared/format/text';

type TicketTopic = keyof typeof en.notifications.tickets;
type SystemTopic = keyof typeof en.notifications.system;

/** What happened, as the reader should be told. */
export type NotificationTopic = TicketTopic | SystemTopic;

function getStatusTopic({ ticketEventKind, ticketStatus }: NotificationContent): TicketTopic {
  if (ticketEventKind === 'handed_back' || ticketEventKind === 'reopened') return ticketEventKind;
  return ticketStatus === 'open' ? 'unassigned' : (ticketStatus ?? 'updated');
}

export function getTopic({ kind, content }: NotificationResponse, role: Role): NotificationTopic {
  const isTechnician = role === 'technician';
  switch (kind) {
    case 'ticket_created':
      return 'created';
    case 'ticket_updated':
      return content.ticketEventKind === 'photo_removed' ? 'photo_removed' : 'updated';
    case 'ticket_assigned':
      return isTechnician ? 'assignedToYou' : 'assigned';
    case 'ticket_unassigned':
      return isTechnician ? 'unassignedFromYou' : 'unassigned';
    case 'ticket_status_changed':
      return getStatusTopic(content);
    case 'ticket_note_added':
      return 'note_added';
    case 'ticket_photo_added':
      return 'photo_added';
    default:
      return kind;
  }
}

/** Composes the text in the current language. */
export function describeNotification(
  notification: NotificationResponse,
  role: Role,
): { title: string; body: string } {
  const { content } = notification;
  const topic = getTopic(notification, role);
  if (content.ticketId) {
    return {
      title: i18n.t(`notifications.tickets.${topic as TicketTopic}`, {
        number: content.ticketNumber,
      }),
      body: joinDetails(content.ticketTitle, content.actorName),
    };
  }
  const key = `notifications.system.${topic as SystemTopic}` as const;
  return {
    title: i18n.t(`${key}.title`, { routerName: content.routerName }),
    body: i18n.t(`${key}.body`, { count: content.subscriberCount ?? 0 }),
  };
}
