import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AppleSignInSettings } from './account/appleSettings';
import type { BillingSettings } from './billing/stores';
import type { AiSettings } from './copilot/settings';
import type { Mailer } from './mail/mailer';
import type { OutboundPolicy } from './outbound/policy';
import type { AdapterLoader } from './platforms/contract';
import type { Task } from './tasks';

export type Clock = { now(): number; sleep(ms: number): Promise<void> };
export type OAuthClient = { clientId: string; clientSecret: string };

/** What an entry point decides: addresses, secrets, time and which hosts may be called. */
export type ServerSettings = BillingSettings & {
  /** Where the `pages` function is served, without a final slash. */
  publicUrl: string;
  /** Addresses at which the app takes a finished platform sign-in. */
  appReturnUrls: string[];
  /** 32 bytes that encrypt platform tokens. */
  tokenKey: Uint8Array;
  clock: Clock;
  outbound: OutboundPolicy;
  ai?: AiSettings;
  mailer?: Mailer;
  appleSignIn?: AppleSignInSettings;
  /** Where someone without the app can ask for their account to be deleted. */
  supportEmail?: string;
  oauthClients: Partial<Record<string, OAuthClient>>;
  /** The Cloud project's daily YouTube quota, which all users share. */
  youtubeDailyUnits: number;
  bluesky?: {
    /** An ES256 private key in PKCS#8 PEM. */
    signingKey: string;
    handleResolver?: string;
    plcDirectoryUrl?: string;
  };
  /** Adds platforms, or replaces built-in ones. */
  adapters?: Record<string, AdapterLoader>;
};

export type Server = ServerSettings & {
  db: Firestore;
  auth: Auth;
  enqueue(task: Task): Promise<void>;
};
