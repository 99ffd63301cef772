import type {
  Destination,
  Notifications,
  Reminder,
} from '../../src/device/notifications';

/** What the phone's system would hold. Tests and the console reach it as `notificationTray`. */
const tray = { reminders: [] as Reminder[], tap(_: Destination) {} };
Object.assign(globalThis, { notificationTray: tray });

export const trayNotifications: Notifications = {
  requestPermission: async () => true,
  async setReminders(reminders) {
    tray.reminders = reminders;
  },
  async clear() {
    tray.reminders = [];
  },
  onTap(listener) {
    tray.tap = listener;
    return () => {
      tray.tap = () => {};
    };
  },
};
