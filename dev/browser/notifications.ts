import type {
  Alert,
  Destination,
  Notifications,
  Reminder,
} from '../../src/device/notifications';

/** What the phone's system would hold. Tests and the console reach it as `notificationTray`. */
const tray = {
  reminders: [] as Reminder[],
  alerts: [] as Alert[],
  tap(_: Destination) {},
};
Object.assign(globalThis, { notificationTray: tray });

export const trayNotifications: Notifications = {
  requestPermission: async () => true,
  async show(alerts) {
    tray.alerts.push(...alerts);
  },
  async setReminders(reminders) {
    tray.reminders = reminders;
  },
  async clear() {
    tray.reminders = [];
    tray.alerts = [];
  },
  onTap(listener) {
    tray.tap = listener;
    return () => {
      tray.tap = () => {};
    };
  },
};
