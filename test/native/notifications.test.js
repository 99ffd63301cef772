import { EventType } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { phoneNotifications } from '../../native/notifications';

const native = NativeModules.NotifeeApiModule;
const destination = { userId: 'ada', workspaceId: 'bakery', link: 'thread/1' };
const alert = { id: 'one', title: 'Sam', body: '<b>Q&A</b>', destination };

function emit(type) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification: { data: destination } },
  });
}

test('an alert is grouped by workspace, and its text stays text', async () => {
  await phoneNotifications().show([alert]);
  expect(native.displayNotification.mock.calls.flat()).toMatchObject(
    {
      ios: [
        {
          body: '<b>Q&A</b>',
          data: destination,
          ios: { threadId: 'bakery', sound: 'default' },
        },
      ],
      android: [
        { data: { link: 'inbox' }, android: { groupSummary: true } },
        {
          body: '&lt;b>Q&amp;A&lt;/b>',
          data: destination,
          android: {
            groupId: 'bakery',
            smallIcon: 'ic_notification',
            pressAction: { launchActivity: 'default' },
          },
        },
      ],
    }[Platform.OS],
  );
});

test('reminders replace the pending ones, skip the past and need no exact alarm', async () => {
  const at = Date.now() + 3_600_000;
  await phoneNotifications().setReminders([
    { ...alert, id: 'missed', at: Date.now() - 1 },
    { ...alert, at },
  ]);
  expect(native.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  const { calls } = native.createTriggerNotification.mock;
  expect(calls).toMatchObject([[{ id: 'one' }, { timestamp: at }]]);
  expect(calls[0][1]).not.toHaveProperty('alarmManager');
});

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('permission status %i gives %s', async (authorizationStatus, isGranted) => {
  native.requestPermission.mockResolvedValueOnce({ authorizationStatus });
  expect(await phoneNotifications().requestPermission()).toBe(isGranted);
});

test('a tap before any screen listens is reported once, and a dismissal never', () => {
  const notifications = phoneNotifications();
  const listener = jest.fn();
  emit(EventType.PRESS);
  notifications.onTap(listener)();
  notifications.onTap(listener);
  emit(EventType.DISMISSED);
  expect(listener.mock.calls).toEqual([[destination]]);
  expect(native.getInitialNotification).not.toHaveBeenCalled();
});

test('Android is asked once for the tap that started the app', async () => {
  native.getInitialNotification.mockResolvedValue({
    notification: { data: destination },
  });
  const notifications = phoneNotifications();
  const listener = jest.fn();
  notifications.onTap(listener)();
  notifications.onTap(listener);
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual(
    Platform.OS === 'android' ? [[destination]] : [],
  );
});
