import notifee, {
  AndroidGroupAlertBehavior,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Destination, Notifications } from '../src/device/notifications';

/** Without a press action a tap does not open the app, and without a sound Notifee is silent. */
const ON_ANDROID = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};
const AUDIBLE = { sound: 'default' };

/** On Android, Notifee reads text as HTML. */
function literal(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Call it as the bundle loads: Notifee wants its background handler before any screen exists. */
export function phoneNotifications(): Notifications {
  let listener: ((destination: Destination) => void) | undefined;
  let unheardTap: Destination | undefined;
  // On Android, the tap that starts the app can come before JavaScript runs.
  let mayHaveMissedTap = Platform.OS === 'android';

  async function onEvent({ type, detail }: Event) {
    const destination = detail.notification?.data as Destination | undefined;
    if (type === EventType.PRESS && destination) {
      mayHaveMissedTap = false;
      unheardTap = listener ? undefined : destination;
      listener?.(destination);
    }
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return {
    requestPermission: async () =>
      (await notifee.requestPermission()).authorizationStatus >=
      AuthorizationStatus.AUTHORIZED,

    async show(alerts) {
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: 'Inbox alerts',
        visibility: AndroidVisibility.PRIVATE,
        ...AUDIBLE,
      });
      for (const { id, title, subtitle, body, destination } of alerts) {
        const groupId = destination.workspaceId;
        const android = {
          channelId,
          groupId,
          groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
          ...ON_ANDROID,
        };
        const labelled = subtitle ? { subtitle: literal(subtitle) } : {};
        if (Platform.OS === 'android') {
          // Android groups notifications only under a summary.
          await notifee.displayNotification({
            ...labelled,
            id: groupId,
            data: { ...destination, link: 'inbox' },
            android: { ...android, groupSummary: true },
          });
        }
        await notifee.displayNotification({
          ...labelled,
          id,
          title: literal(title),
          body: literal(body),
          data: destination,
          android,
          ios: { threadId: groupId, ...AUDIBLE },
        });
      }
    },

    async setReminders(reminders) {
      await notifee.cancelTriggerNotifications();
      const channelId = await notifee.createChannel({
        id: 'reminders',
        name: 'Posts that are due',
        ...AUDIBLE,
      });
      for (const { id, title, body, at, destination } of reminders) {
        // Notifee throws for a time that has just passed.
        if (at > Date.now()) {
          await notifee.createTriggerNotification(
            {
              id,
              title: literal(title),
              body: literal(body),
              data: destination,
              android: { channelId, ...ON_ANDROID },
              ios: AUDIBLE,
            },
            { type: TriggerType.TIMESTAMP, timestamp: at },
          );
        }
      }
    },

    clear: () => notifee.cancelAllNotifications(),

    onTap(next) {
      listener = next;
      if (unheardTap) {
        next(unheardTap);
      }
      unheardTap = undefined;
      if (mayHaveMissedTap) {
        mayHaveMissedTap = false;
        void notifee
          .getInitialNotification()
          .then(detail => detail && onEvent({ type: EventType.PRESS, detail }));
      }
      return () => {
        listener = undefined;
      };
    },
  };
}
