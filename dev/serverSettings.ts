import { createHash } from 'node:crypto';
import type { Clock, ServerSettings } from '../functions/src/server';

/** Bluesky wants a client id on a public-looking https host. `.alt` can never resolve. */
export const PUBLIC_URL = 'https://creator-inbox.alt';
export const STAND_IN_CLIENT = {
  clientId: 'demo-client',
  clientSecret: 'demo-secret',
};

export type Addresses = { standInsUrl: string; pagesUrl: string };

/** Every outside host is served by the stand-ins, under its own name, so nothing leaves this machine. */
export function locator({ standInsUrl, pagesUrl }: Addresses) {
  return (url: URL): URL =>
    new URL(
      (url.origin === PUBLIC_URL ? pagesUrl : `${standInsUrl}/${url.host}`) +
        url.pathname +
        url.search,
    );
}

export function devServerSettings(
  parts: Addresses & {
    clock: Clock;
    signingKey: string;
    browserReturnUrl: string;
  },
): ServerSettings {
  return {
    publicUrl: PUBLIC_URL,
    appReturnUrls: ['creatorinbox://connected', parts.browserReturnUrl],
    tokenKey: createHash('sha256').update('development only').digest(),
    clock: parts.clock,
    outbound: { locate: locator(parts), allowPrivate: true },
    oauthClients: { youtube: STAND_IN_CLIENT },
    youtubeDailyUnits: 10_000,
    bluesky: {
      signingKey: parts.signingKey,
      handleResolver: 'https://bsky.social',
    },
  };
}
