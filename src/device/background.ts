/** Work that the system wakes the app for, about every 15 minutes. */
export type Background = {
  /** Call it as the bundle loads: a background launch draws no screen. */
  define(work: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
};
