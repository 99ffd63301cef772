import type { Background } from '../../src/device/background';

let work: (() => Promise<void>) | undefined;

/** The system's scheduler. Tests and the console wake the app with `backgroundTask.run()`. */
const task = {
  isEnabled: false,
  async run() {
    if (task.isEnabled) {
      await work?.();
    }
  },
};
Object.assign(globalThis, { backgroundTask: task });

export const manualBackground: Background = {
  define(defined) {
    work = defined;
  },
  async setEnabled(isEnabled) {
    task.isEnabled = isEnabled;
  },
};
