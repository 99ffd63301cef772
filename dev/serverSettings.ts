import { createHash } from 'node:crypto';
import { PROVIDERS } from '../functions/src/platforms/connectOnly/providers';
import { readAiSettings } from '../functions/src/copilot/settings';
import { smtpMailer } from '../functions/src/mail/mailer';
import type { Clock, ServerSettings } from '../functions/src/server';
import { APP_RETURN_URL } from '../native/releaseSettings';
import { HOST } from './ports';

/** Bluesky wants a client id on a public-looking https host. `.alt` can never resolve. */
export const PUBLIC_URL = 'https://creator-inbox.alt';
export const STAND_IN_CLIENT = {
  clientId: 'demo-client',
  clientSecret: 'demo-secret',
};

/** The app as the stand-in stores know it. */
export const STAND_IN_APP = {
  id: 'test.creatorinbox',
  appleId: 1234567890,
  serviceAccount: 'billing@demo.test',
};

type Addresses = { standInsUrl: string; pagesUrl: string };

/** Every outside host is served by the stand-ins, under its own name, so nothing leaves this machine. */
export function locator({ standInsUrl, pagesUrl }: Addresses) {
  return (url: URL): URL =>
    new URL(
      (url.origin === PUBLIC_URL ? pagesUrl : `${standInsUrl}/${url.host}`) +
        url.pathname +
        url.search,
    );
}

/** The real verifiers, trusting the keys that the stand-in stores generate. */
function standInStores({ standInsUrl }: Addresses): ServerSettings['stores'] {
  const fetchKey = async (name: string) =>
    (await fetch(`${standInsUrl}/stores/${name}`)).text();
  return {
    apple: async () => ({
      bundleId: STAND_IN_APP.id,
      appAppleId: STAND_IN_APP.appleId,
      roots: [Buffer.from(await fetchKey('apple-root'), 'base64')],
      checksOnline: false,
    }),
    google: async () => ({
      packageName: STAND_IN_APP.id,
      clientEmail: STAND_IN_APP.serviceAccount,
      privateKey: await fetchKey('play-key'),
    }),
  };
}

export function devServerSettings(
  parts: Addresses & {
    clock: Clock;
    signingKey: string;
    browserReturnUrl: string;
    mailPort?: number;
  },
): ServerSettings {
  return {
    publicUrl: PUBLIC_URL,
    appReturnUrls: [APP_RETURN_URL, parts.browserReturnUrl],
    tokenKey: createHash('sha256').update('development only').digest(),
    clock: parts.clock,
    ai:
      readAiSettings(process.env) ??
      readAiSettings({
        AI_BASE_URL: `${parts.standInsUrl}/model.example/v1`,
        AI_MODEL: 'demo',
        AI_PROVIDER_NAME: 'Demo model',
      }),
    outbound: { locate: locator(parts), allowPrivate: true },
    oauthClients: Object.fromEntries(
      ['youtube', ...Object.keys(PROVIDERS)].map(key => [key, STAND_IN_CLIENT]),
    ),
    stores: standInStores(parts),
    mailer: parts.mailPort
      ? smtpMailer(
          { host: HOST, port: parts.mailPort },
          'Creator Inbox <hello@demo.test>',
        )
      : undefined,
    appleSignIn: {
      privateKey: parts.signingKey,
      keyId: 'DEMOKEY',
      teamId: 'DEMOTEAM',
      bundleId: STAND_IN_APP.id,
    },
    supportEmail: 'support@demo.test',
    youtubeDailyUnits: 10_000,
    bluesky: {
      signingKey: parts.signingKey,
      handleResolver: 'https://bsky.social',
    },
  };
}
