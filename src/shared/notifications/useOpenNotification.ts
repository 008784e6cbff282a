import { useMarkNotificationsReadMutation } from '@/services/api';
import type { NotificationTarget } from '@/services/notifications/notificationTarget';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  const [markRead] = useMarkNotificationsReadMutation();

  return target => {
    if (target.notificationId) {
      void markRead({ notificationReadRequest: { notificationIds: [target.notificationId] } });
    }
    // `navigate` would reuse the open screen of another record, with whatever is typed in it.
    if (target.type === 'ticket') navigation.push('TicketDetail', { ticketId: target.id });
    else if (target.type === 'router') navigation.push('RouterDetail', { routerId: target.id });
    else navigation.navigate(target.type === 'isolation' ? 'AutomaticIsolation' : 'Notifications');
  };
}
