import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createBufferedEmitter } from '@/services/device/createEmitter';
import type {
  CrashReporter,
  LocalNotification,
  LocalNotifications,
  NotificationData,
} from '@/services/device/types';
import { lightColors } from '@/theme/colors';

export interface NativeNotifications extends LocalNotifications {
  registerEventHandlers(): void;
}

const CHANNEL = { id: 'default', name: 'Sambung', importance: AndroidImportance.HIGH };
// The expo-location config plugin generates this drawable from assets/notification-icon.png.
const SMALL_ICON = 'location_foreground_service_icon';

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  await notifee.createChannel({ ...CHANNEL, sound: 'default' });
  return {
    ...notification,
    // Android renders both texts as HTML.
    ...(Platform.OS === 'android' && {
      title: escapeHtml(notification.title),
      body: escapeHtml(notification.body),
    }),
    android: {
      channelId: CHANNEL.id,
      smallIcon: SMALL_ICON,
      color: lightColors.primary,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await notifee.displayNotification(await buildNotification(notification));
}

async function scheduleNotification(notification: LocalNotification, at: Date): Promise<void> {
  const content = await buildNotification(notification);
  const timestamp = at.getTime();
  // Notifee rejects a trigger that is not in the future.
  if (timestamp <= Date.now()) await notifee.displayNotification(content);
  else await notifee.createTriggerNotification(content, { type: TriggerType.TIMESTAMP, timestamp });
}

export function createNotifications(crashReporter: CrashReporter): NativeNotifications {
  const presses = createBufferedEmitter<NotificationData>();
  // iOS reports the press that launched the app as an ordinary event.
  let shouldReadLaunchPress = Platform.OS === 'android';

  async function emitPress(notification: Notification | undefined): Promise<void> {
    shouldReadLaunchPress = false;
    if (notification) await presses.emit((notification.data ?? {}) as NotificationData);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await emitPress(detail.notification);
  }

  async function emitLaunchPress(): Promise<void> {
    const launchPress = await notifee.getInitialNotification();
    if (shouldReadLaunchPress) await emitPress(launchPress?.notification);
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    show: showNotification,
    schedule: scheduleNotification,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      if (shouldReadLaunchPress) emitLaunchPress().catch(crashReporter.reportError);
      return presses.subscribe(listener);
    },
    registerEventHandlers() {
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}
