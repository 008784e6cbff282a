import { useEffect } from 'react';

import {
  useGetUnreadNotificationCountQuery,
  useMarkAllNotificationsReadMutation,
} from '@/services/api';
import { selectIsOnline } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';
import { useIsScreenActive } from '@/shared/hooks/useIsScreenActive';

/** Marks a ticket's notifications as read while it is on screen, including those that arrive then. */
export function useMarkTicketNotificationsRead(ticketId: string): void {
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  const isOnline = useAppSelector(selectIsOnline);
  const isScreenActive = useIsScreenActive();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  useEffect(() => {
    if (unreadCount > 0 && isOnline && isScreenActive) void markAllRead({ ticketId });
  }, [unreadCount, isOnline, isScreenActive, markAllRead, ticketId]);
}
