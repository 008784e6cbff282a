import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { useMarkNotificationsReadMutation } from '@/services/api';
import { useDevice } from '@/services/device/DeviceContext';
import type { NotificationData } from '@/services/device/types';
import type { NotificationTarget } from '@/services/notifications/notificationTarget';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { CHECK_OUT_REMINDER_ID } from '@/services/tracking/checkOutReminder';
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

/** Opens a notification that is pressed in the tray, including one that launched the app. */
export function useNotificationPresses(): void {
  const { notifications } = useDevice();
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const openNotification = useOpenNotification();
  const [press, setPress] = useState<{ data: NotificationData }>();

  const handlePress = useEffectEvent((data: NotificationData) => {
    if (data.reminderId === CHECK_OUT_REMINDER_ID) {
      navigation.navigate('Tabs', { screen: 'Attendance' }, { pop: true });
    } else if (data.userId === userId && data.type) {
      openNotification(data as NotificationTarget);
    }
  });

  // Only the first listener receives the launch press, so this subscribes before any screen's effect.
  useLayoutEffect(() => notifications.onPress(data => setPress({ data })), [notifications]);
  useEffect(() => {
    if (press) handlePress(press.data);
  }, [press]);
}
