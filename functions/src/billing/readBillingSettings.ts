import { X509Certificate } from 'node:crypto';
import * as v from 'valibot';
import {
  PrivateKeySchema,
  readOptionalSetting,
  readSetting,
  type Environment,
} from '../readSetting';
import type { AppStoreSettings, BillingSettings, PlaySettings } from './stores';

function isCertificate(der: Buffer): boolean {
  try {
    return new X509Certificate(der).ca;
  } catch {
    return false;
  }
}

const ListSchema = v.pipe(
  v.string(),
  v.transform(list =>
    list
      .split(',')
      .map(entry => entry.trim())
      .filter(Boolean),
  ),
);
const AppNameSchema = v.pipe(v.string(), v.regex(/^[\w-]+(\.[\w-]+)+$/));
const RootsSchema = v.pipe(
  ListSchema,
  v.mapItems(root => Buffer.from(root, 'base64')),
  v.everyItem(root => isCertificate(root)),
);
const ServiceAccountSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ client_email: v.string(), private_key: PrivateKeySchema }),
);

function readAppStore(env: Environment): AppStoreSettings | undefined {
  const bundleId = readOptionalSetting(
    env,
    'APPLE_BUNDLE_ID',
    AppNameSchema,
    'the iOS app’s bundle id',
  );
  if (!bundleId) {
    return undefined;
  }
  return {
    bundleId,
    appAppleId: Number(
      readSetting(
        env,
        'APPLE_APP_ID',
        v.pipe(v.string(), v.digits()),
        'the app’s numeric Apple ID',
      ),
    ),
    roots: readSetting(
      env,
      'APPLE_ROOT_CERTIFICATES',
      RootsSchema,
      'Apple’s root certificates in base64, separated by commas',
    ),
    checksOnline: true,
  };
}

function readPlay(env: Environment): PlaySettings | undefined {
  const packageName = readOptionalSetting(
    env,
    'PLAY_PACKAGE_NAME',
    AppNameSchema,
    'the Android app’s package name',
  );
  if (!packageName) {
    return undefined;
  }
  const account = readSetting(
    env,
    'PLAY_SERVICE_ACCOUNT',
    ServiceAccountSchema,
    'a service account’s JSON key',
  );
  return {
    packageName,
    clientEmail: account.client_email,
    privateKey: account.private_key,
  };
}

export function readReviewerIds(env: Environment): string[] | undefined {
  return readOptionalSetting(
    env,
    'REVIEWER_USER_IDS',
    ListSchema,
    'user ids, separated by commas',
  );
}

export function readBillingSettings(env: Environment): BillingSettings {
  const apple = readAppStore(env);
  const google = readPlay(env);
  return {
    stores: {
      apple: apple && (async () => apple),
      google: google && (async () => google),
    },
    reviewerIds: readReviewerIds(env),
  };
}
