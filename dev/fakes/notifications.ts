import { createBufferedEmitter } from '@/services/device/createEmitter';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationData,
} from '@/services/device/types';

export interface FakeNotifications extends LocalNotifications {
  /** The notifications in the tray, oldest first. */
  getShown(): LocalNotification[];
  getScheduled(): (LocalNotification & { at: Date })[];
  /** Without permission, nothing reaches the tray. Defaults to true. */
  setPermissionGranted(isGranted: boolean): void;
  /** Presses the shown or scheduled notification `id`. */
  press(id: string): void;
  /** Delivers a press with `data`, as for a notification from an earlier launch. */
  emitPress(data: NotificationData): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createBufferedEmitter<NotificationData>();
  const shown = new Map<string, LocalNotification>();
  const scheduled = new Map<string, LocalNotification & { at: Date }>();
  let isPermissionGranted = true;

  function removeNotification(id: string): void {
    shown.delete(id);
    scheduled.delete(id);
  }

  return {
    requestPermission: async () => isPermissionGranted,
    async show(notification) {
      if (isPermissionGranted) shown.set(notification.id, notification);
    },
    async schedule(notification, at) {
      scheduled.set(notification.id, { ...notification, at });
    },
    cancel: async id => removeNotification(id),
    async cancelAll() {
      shown.clear();
      scheduled.clear();
    },
    onPress: presses.subscribe,
    getShown: () => [...shown.values()],
    getScheduled: () => [...scheduled.values()],
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    press(id) {
      const notification = shown.get(id) ?? scheduled.get(id);
      if (!notification) throw new Error(`No notification has id ${id}`);
      removeNotification(id);
      void presses.emit(notification.data);
    },
    emitPress: data => void presses.emit(data),
  };
}
