import * as v from 'valibot';
import {
  PrivateKeySchema,
  readOptionalSetting,
  readSetting,
  type Environment,
} from '../readSetting';

export type AppleSignInSettings = {
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
};

export function readAppleSignIn(
  env: Environment,
): AppleSignInSettings | undefined {
  const privateKey = readOptionalSetting(
    env,
    'APPLE_SIGN_IN_KEY',
    PrivateKeySchema,
    'the contents of a Sign in with Apple .p8 key',
  );
  return privateKey
    ? {
        privateKey,
        keyId: readSetting(
          env,
          'APPLE_SIGN_IN_KEY_ID',
          v.string(),
          'the id of the Sign in with Apple key',
        ),
        teamId: readSetting(
          env,
          'APPLE_TEAM_ID',
          v.string(),
          'the Apple developer team’s id',
        ),
        bundleId: readSetting(
          env,
          'APPLE_BUNDLE_ID',
          v.string(),
          'the iOS app’s bundle id',
        ),
      }
    : undefined;
}
