import { setTimeout as sleep } from 'node:timers/promises';
import * as v from 'valibot';
import { readAppleSignIn } from './account/appleSettings';
import { readBillingSettings } from './billing/readBillingSettings';
import { readAiSettings } from './copilot/settings';
import { readMailer } from './mail/mailer';
import { PUBLIC_HOSTS_ONLY } from './outbound/policy';
import {
  PrivateKeySchema,
  readCount,
  readOptionalSetting,
  readSetting,
  type Environment,
} from './readSetting';
import type { ServerSettings } from './server';

export const SECRET_NAMES = [
  'TOKEN_KEY',
  'AI_API_KEY',
  'OAUTH_CLIENTS',
  'PLAY_SERVICE_ACCOUNT',
  'BLUESKY_SIGNING_KEY',
  'SMTP_URL',
  'APPLE_SIGN_IN_KEY',
];

const PublicUrlSchema = v.pipe(
  v.string(),
  v.url(),
  v.startsWith('https://'),
  v.transform(url => url.replace(/\/+$/, '')),
);
const TokenKeySchema = v.pipe(
  v.string(),
  v.transform(key => Buffer.from(key, 'base64')),
  v.length(32),
);
const OAuthClientsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(
    v.string(),
    v.object({ clientId: v.string(), clientSecret: v.string() }),
  ),
);

export function releaseSettings(env: Environment): ServerSettings {
  const signingKey = readOptionalSetting(
    env,
    'BLUESKY_SIGNING_KEY',
    PrivateKeySchema,
    'a P-256 private key in PKCS#8 PEM',
  );
  return {
    ...readBillingSettings(env),
    publicUrl: readSetting(
      env,
      'PUBLIC_URL',
      PublicUrlSchema,
      'the https address of the pages function',
    ),
    appReturnUrls: ['creatorinbox://connected'],
    tokenKey: readSetting(
      env,
      'TOKEN_KEY',
      TokenKeySchema,
      '32 random bytes in base64',
    ),
    clock: { now: Date.now, sleep },
    outbound: PUBLIC_HOSTS_ONLY,
    ai: readAiSettings(env),
    mailer: readMailer(env),
    appleSignIn: readAppleSignIn(env),
    supportEmail: readOptionalSetting(
      env,
      'SUPPORT_EMAIL',
      v.pipe(v.string(), v.email()),
      'an email address',
    ),
    oauthClients:
      readOptionalSetting(
        env,
        'OAUTH_CLIENTS',
        OAuthClientsSchema,
        'JSON that maps platform keys to a clientId and clientSecret',
      ) ?? {},
    youtubeDailyUnits: readCount(env, 'YOUTUBE_DAILY_UNITS', 10_000),
    bluesky: signingKey ? { signingKey } : undefined,
  };
}
