import { error as logError } from 'firebase-functions/logger';
import { importPKCS8, SignJWT } from 'jose';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import { callOut, type OutboundResponse } from '../outbound/http';
import { requestTokens } from '../platforms/codeFlow';
import { PlatformError } from '../platforms/errors';
import { isOk } from '../platforms/responses';
import type { Server } from '../server';
import { cached } from '../store/cached';
import {
  storeClosed,
  storeUnreachable,
  unconfirmed,
  type PlaySettings,
} from './stores';

const API =
  'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFE_SECONDS = 3600;
/** The token is malformed, another app's, or long gone. */
const NO_SUCH_PURCHASE = [400, 404, 410];

export async function playSettings({ stores }: Server): Promise<PlaySettings> {
  if (!stores?.google) {
    throw storeClosed('google');
  }
  return stores.google();
}

const accessTokenOf = cached(45 * MINUTE_MS, async server => {
  const { clientEmail, privateKey } = await playSettings(server);
  const issuedAt = Math.floor(server.clock.now() / SECOND_MS);
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(TOKEN_URL)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + ASSERTION_LIFE_SECONDS)
    .sign(await importPKCS8(privateKey, 'RS256'));
  const { tokens } = await requestTokens(
    server,
    { platformName: 'Google Play', url: TOKEN_URL, fields: {} },
    { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion },
  );
  return tokens.accessToken;
});

/** A failure that is not the receipt's fault, our own credentials included, is worth trying again. */
export async function callPlay(
  server: Server,
  method: 'GET' | 'POST',
  path: string,
): Promise<OutboundResponse> {
  const { packageName } = await playSettings(server);
  try {
    const response = await callOut(server, {
      method,
      url: `${API}/${packageName}/purchases/${path}`,
      headers: { authorization: `Bearer ${await accessTokenOf(server)}` },
      body: method === 'POST' ? {} : undefined,
    });
    if (isOk(response)) {
      return response;
    }
    if (method === 'GET' && NO_SUCH_PURCHASE.includes(response.status)) {
      throw unconfirmed('google');
    }
    logError('Google Play failed', { status: response.status });
  } catch (error) {
    if (!(error instanceof PlatformError)) {
      throw error;
    }
    logError('Google Play failed', { reason: error.message });
  }
  throw storeUnreachable('google');
}
