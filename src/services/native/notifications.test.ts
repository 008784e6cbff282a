import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';
import { createFakeCrashReporter } from '../../../dev/fakes/system';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const NOTIFICATION = {
  id: 'n1',
  title: 'New ticket',
  body: 'No internet',
  data: { ticketId: 't1' },
};

let notifications, listener;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications(createFakeCrashReporter());
  notifications.registerEventHandlers();
  listener = jest.fn();
});

function emitBackgroundEvent(type) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

it('delivers a press that happened before the listener was added', async () => {
  await emitBackgroundEvent(EventType.PRESS);

  notifications.onPress(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

it('delivers the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

  notifications.onPress(listener);
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

it('delivers a launch press once when Android also reports it as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
  await emitBackgroundEvent(EventType.PRESS);

  notifications.onPress(listener);
  await new Promise(setImmediate);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a dismissal', async () => {
  notifications.onPress(listener);

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('escapes markup in the text on Android', async () => {
  await notifications.show({ ...NOTIFICATION, body: 'Signal <b>& power' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe('Signal &lt;b&gt;&amp; power');
});

it('schedules a notification for a future time', async () => {
  const timestamp = Date.now() + 3_600_000;

  await notifications.schedule(NOTIFICATION, new Date(timestamp));

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    NOTIFICATION,
    { timestamp },
  ]);
});

it('shows a notification whose scheduled time has passed', async () => {
  await notifications.schedule(NOTIFICATION, new Date(0));

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([NOTIFICATION]);
});
