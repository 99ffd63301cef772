import type { Persistence } from 'firebase/auth';
import type { Notifications } from './notifications';
import type { AppSettings } from './settings';
import type { ConsentBrowser, ProviderSignIn } from './signIn';
import type { KeyValueStorage } from './storage';

/** Everything the app needs from the phone. An entry point hands it in. */
export type Device = {
  storage: KeyValueStorage;
  authPersistence: Persistence;
  watchConnectivity(listener: (isOnline: boolean) => void): void;
  providerSignIn: ProviderSignIn;
  consentBrowser: ConsentBrowser;
  notifications: Notifications;
};

export type AppSetup = { settings: AppSettings; device: Device };
