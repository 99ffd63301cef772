import type { Persistence } from 'firebase/auth';
import type { Background } from './background';
import type { BillingPart } from './billing';
import type { DateTimePicker } from './dateTimePicker';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { AppSettings } from './settings';
import type { ConsentBrowser, ProviderSignIn } from './signIn';
import type { KeyValueStorage } from './storage';

/** Everything the app needs from the phone. An entry point hands it in. */
export type Device = BillingPart & {
  storage: KeyValueStorage;
  authPersistence: Persistence;
  watchConnectivity(listener: (isOnline: boolean) => void): void;
  providerSignIn: ProviderSignIn;
  consentBrowser: ConsentBrowser;
  notifications: Notifications;
  background: Background;
  dateTimePicker: DateTimePicker;
  files: Files;
};

export type AppSetup = { settings: AppSettings; device: Device };
