import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { useDevice } from '@/services/device/DeviceContext';
import type { NotificationData } from '@/services/device/types';
import type { NotificationTarget } from '@/services/notifications/notificationTarget';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { CHECK_OUT_REMINDER_ID } from '@/services/tracking/checkOutReminder';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

import { useOpenNotification } from './useOpenNotification';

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
