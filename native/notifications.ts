import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import type { Destination, Notifications } from '../src/device/notifications';

/** Call it as the bundle loads: Notifee wants its background handler before any screen exists. */
export function phoneNotifications(): Notifications {
  let listener: ((destination: Destination) => void) | undefined;
  let unheardTap: Destination | undefined;

  async function onEvent({ type, detail }: Event) {
    const destination = detail.notification?.data as Destination | undefined;
    if (type === EventType.PRESS && destination) {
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

    async setReminders(reminders) {
      await notifee.cancelTriggerNotifications();
      const channelId = await notifee.createChannel({
        id: 'reminders',
        name: 'Posts that are due',
      });
      for (const { at, destination, ...content } of reminders) {
        // Notifee throws for a time that has just passed.
        if (at > Date.now()) {
          await notifee.createTriggerNotification(
            {
              ...content,
              data: destination,
              android: { channelId, pressAction: { id: 'default' } },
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
      return () => {
        listener = undefined;
      };
    },
  };
}
