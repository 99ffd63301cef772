import type { ComponentType } from 'react';

export type ProviderToken = {
  idToken: string;
  rawNonce?: string;
  name?: string;
  /** Apple's single-use code, with which the server can revoke the sign-in. */
  authorizationCode?: string;
};

/** Sign in with Apple on iOS, or with Google on Android. */
export type ProviderSignIn = {
  provider: 'apple' | 'google';
  /** Null if the user backs out. */
  requestToken(): Promise<ProviderToken | null>;
};

export type ConsentViewProps = {
  url: string;
  returnUrl: string;
  onNavigate(url: string): void;
  onReturn(url: string): void;
};

/** The two places where a platform's own consent page can be shown. */
export type ConsentBrowser = {
  /** An embedded page that shares no cookies. */
  View: ComponentType<ConsentViewProps>;
  /** The system's browser sheet. Resolves to the address it returned to, or null if it was closed. */
  openSystemSheet(url: string, returnUrl: string): Promise<string | null>;
};
