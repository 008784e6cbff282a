import type { NotificationResponse, UserResponse } from '@/services/api';

import { getTopic } from './describeNotification';

/** What a press opens. It is also the `data` of a local notification, so every value is a string. */
export type NotificationTarget = { userId: string; notificationId?: string } & (
  { type: 'ticket' | 'router'; id: string } | { type: 'isolation' | 'list' }
);

export function getNotificationTarget(
  notification: NotificationResponse,
  user: UserResponse,
): NotificationTarget {
  const { ticketId, routerId } = notification.content;
  const topic = getTopic(notification, user.role);
  const source = { userId: user.id, notificationId: notification.id };
  // A technician can no longer open a ticket that was taken from them.
  if (ticketId && topic !== 'unassignedFromYou') return { ...source, type: 'ticket', id: ticketId };
  if (routerId && user.role === 'admin') return { ...source, type: 'router', id: routerId };
  return { ...source, type: topic === 'isolation_run_held' ? 'isolation' : 'list' };
}
