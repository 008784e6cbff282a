import type { NotificationContent, NotificationKind, NotificationResponse } from '@/services/api';

/** IDs sort by `number`, as the server's do by time. */
export function buildNotification(
  number: number,
  kind: NotificationKind = 'ticket_assigned',
  content: Partial<NotificationContent> = {},
): NotificationResponse {
  return {
    id: `n${String(number).padStart(3, '0')}`,
    kind,
    createdAt: '2027-01-12T02:00:00Z',
    readAt: null,
    content: {
      actorName: 'Dewi Lestari',
      ticketId: 't1',
      ticketNumber: 12,
      ticketTitle: 'No internet',
      ticketStatus: 'assigned',
      ticketEventKind: 'assigned',
      routerId: null,
      routerName: null,
      subscriberCount: null,
      ...content,
    },
  };
}
