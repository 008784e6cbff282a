import { screen, waitFor } from '@testing-library/react-native';

import { CHECK_OUT_REMINDER_ID } from '@/services/tracking/checkOutReminder';

import { createFakeNotifications } from '../../../../dev/fakes/notifications';
import { createPage } from '../../../../test/fakeApi';
import { press, renderApp } from '../../../../test/renderApp';
import { buildNotification } from '../../../../test/sync/buildNotification';

function createHandlers() {
  const notification = buildNotification(1);
  let unreadCount = 1;
  return {
    'GET /notifications': () => ({ ...createPage([notification]), unreadCount }),
    'GET /notifications/unread-count': () => ({ unreadCount }),
    'POST /notifications/read-all': () => ({ unreadCount: (unreadCount = 0) }),
  };
}

it('clears the bell when all are marked as read', async () => {
  await renderApp({ role: 'technician', handlers: createHandlers() });
  await press('Notifications, 1 unread');

  await press('Mark all as read');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeVisible();
});

it('offers the settings when the permission is denied', async () => {
  const notifications = createFakeNotifications();
  notifications.setPermissionGranted(false);
  const { device } = await renderApp({
    role: 'technician',
    handlers: createHandlers(),
    device: { notifications },
  });
  await press(/^Notifications/);

  await press('Open settings');

  await waitFor(() => expect(device.links.openedSettings).toEqual(['app']));
});

it('opens the ticket of the notification that launched the app', async () => {
  const notifications = createFakeNotifications();
  notifications.emitPress({
    userId: 'technician-1',
    notificationId: 'n1',
    type: 'ticket',
    id: 't1',
  });

  const { fakeApi } = await renderApp({ role: 'technician', device: { notifications } });

  await waitFor(() => expect(fakeApi.listRequests('GET /tickets/t1')).not.toEqual([]));
  expect(fakeApi.listRequests('POST /notifications/read')).toMatchObject([
    { body: { notificationIds: ['n1'] } },
  ]);
});

it('opens Attendance for the check-out reminder that launched the app', async () => {
  const notifications = createFakeNotifications();
  notifications.emitPress({ reminderId: CHECK_OUT_REMINDER_ID });

  await renderApp({ role: 'technician', device: { notifications } });

  expect(await screen.findByRole('tab', { name: 'Attendance', selected: true })).toBeVisible();
});
