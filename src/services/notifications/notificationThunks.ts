import { i18n } from '@/i18n';
import {
  api,
  type NotificationPage,
  type NotificationResponse,
  type UserResponse,
} from '@/services/api';
import { sendAuthorizedRequest } from '@/services/api/authorizedRequest';
import type { LocalNotification } from '@/services/device/types';
import { reportFailure } from '@/services/store/reportFailure';
import type { AppThunk } from '@/services/store/types';

import { describeNotification } from './describeNotification';
import { cursorAdvanced, notificationsShown, permissionChecked } from './notificationSlice';
import { getNotificationTarget, type NotificationTarget } from './notificationTarget';

/** More missed notifications than this are announced by one summary. */
const MAX_SHOWN_AT_ONCE = 5;
const FETCH_LIMIT = 30;

function toLocalNotification(
  notification: NotificationResponse,
  user: UserResponse,
): LocalNotification {
  const data = getNotificationTarget(notification, user);
  return { id: notification.id, ...describeNotification(notification, user.role), data };
}

function createSummary(unreadCount: number, user: UserResponse): LocalNotification {
  return {
    id: 'summary',
    title: i18n.t('notifications.summaryTitle', { count: unreadCount }),
    body: i18n.t('notifications.summaryBody'),
    data: { userId: user.id, type: 'list' } satisfies NotificationTarget,
  };
}

/** Shows those of `notifications`, given oldest first, that were not shown before. */
export function showNotifications(
  notifications: NotificationResponse[],
  unreadCount = notifications.length,
): AppThunk<Promise<number>> {
  return async (dispatch, getState, { device }) => {
    const { user } = getState().session;
    const { shownIds } = getState().notifications;
    const newNotifications = notifications.filter(({ id }) => !shownIds.includes(id));
    if (!user || newNotifications.length === 0) return 0;
    dispatch(notificationsShown(newNotifications.map(({ id }) => id)));

    const localNotifications = newNotifications
      .slice(-MAX_SHOWN_AT_ONCE)
      .map(notification => toLocalNotification(notification, user));
    if (newNotifications.length > MAX_SHOWN_AT_ONCE) {
      localNotifications.push(createSummary(unreadCount, user));
    }
    for (const notification of localNotifications) {
      await device.notifications.show(notification).catch(reportFailure(device));
    }
    return newNotifications.length;
  };
}

/** Shows what arrived since the last fetch. What predates the sign-in is left to the bell. */
export function fetchMissedNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, extra) => {
    const { session, notifications } = getState();
    if (!session.user) return;
    const afterId = notifications.cursor?.afterId ?? null;
    const result = await sendAuthorizedRequest(
      { dispatch, getState, extra },
      { url: '/notifications', params: { afterId, unreadOnly: true, limit: FETCH_LIMIT } },
    );
    const page = result.error ? null : (result.data as Partial<NotificationPage> | null);
    if (!page?.items || getState().session.signInCount !== session.signInCount) return;

    dispatch(cursorAdvanced(page.items[0]?.id ?? afterId));
    if (!notifications.cursor) return;
    const shownCount = await dispatch(
      showNotifications([...page.items].reverse(), page.unreadCount),
    );
    if (shownCount > 0) dispatch(api.util.invalidateTags(['notifications', 'tickets', 'routers']));
  };
}

/** The system shows its prompt only while the user has not decided. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { device }) =>
    device.notifications
      .requestPermission()
      .then(isGranted => void dispatch(permissionChecked({ isGranted })), reportFailure(device));
}
