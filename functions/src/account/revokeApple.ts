import { error as logError } from 'firebase-functions/logger';
import { importPKCS8, SignJWT } from 'jose';
import { MINUTE_MS } from '../../../src/domain/time';
import { callOut } from '../outbound/http';
import { isOk } from '../platforms/responses';
import type { Server } from '../server';
import type { AppleSignInSettings } from './appleSettings';

const APPLE = 'https://appleid.apple.com';

async function callApple(
  server: Server,
  { privateKey, keyId, teamId, bundleId }: AppleSignInSettings,
  path: string,
  fields: Record<string, string>,
): Promise<string> {
  const now = server.clock.now();
  const secret = await new SignJWT({})
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(bundleId)
    .setAudience(APPLE)
    .setIssuedAt(new Date(now))
    .setExpirationTime(new Date(now + 5 * MINUTE_MS))
    .sign(await importPKCS8(privateKey, 'ES256'));
  const response = await callOut(server, {
    method: 'POST',
    url: APPLE + path,
    body: new URLSearchParams({
      client_id: bundleId,
      client_secret: secret,
      ...fields,
    }),
  });
  if (!isOk(response)) {
    throw new Error(`${path} answered ${response.status}.`);
  }
  return response.text;
}

/** The phone has only a single-use code, which is traded for a token to revoke. A failure must not stop a deletion. */
export async function revokeAppleSignIn(
  server: Server,
  code: string,
): Promise<void> {
  const { appleSignIn } = server;
  if (!appleSignIn) {
    return;
  }
  try {
    const tokens = await callApple(server, appleSignIn, '/auth/token', {
      grant_type: 'authorization_code',
      code,
    });
    await callApple(server, appleSignIn, '/auth/revoke', {
      token: JSON.parse(tokens).refresh_token,
      token_type_hint: 'refresh_token',
    });
  } catch (error) {
    logError('Sign in with Apple was not revoked', {
      reason: (error as Error).message,
    });
  }
}
