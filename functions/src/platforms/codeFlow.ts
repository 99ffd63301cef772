import { createHash, randomBytes } from 'node:crypto';
import * as v from 'valibot';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import {
  callOut,
  encodeParams,
  REFRESH_TIMEOUT_MS,
  type OutboundResponse,
  type Params,
} from '../outbound/http';
import type { Server } from '../server';
import type { Keeper } from './contract';
import { PlatformError, signInEnded } from './errors';
import { RETURN_PATH } from './publicPaths';
import { failureOf, isOk, readBody, tryBody } from './responses';

export type Tokens = {
  accessToken: string;
  refreshToken?: string;
  expiresAt?: number;
};

const TokenReplySchema = v.object({
  access_token: v.string(),
  refresh_token: v.nullish(v.string()),
  expires_in: v.nullish(v.number()),
  // Twitch lists scopes, and LinkedIn separates them with commas.
  scope: v.nullish(
    v.union([
      v.array(v.string()),
      v.pipe(
        v.string(),
        v.transform(scope => scope.split(/[ ,]/)),
      ),
    ]),
    [],
  ),
  // Tumblr sends `false`.
  id_token: v.fallback(v.optional(v.string()), undefined),
});
const OAuthErrorSchema = v.object({ error: v.string() });

export function redirectUri({ publicUrl }: Pick<Server, 'publicUrl'>): string {
  return publicUrl + RETURN_PATH;
}

/** Fresh secrets for one sign-in, and the parameters that carry them to the consent page. */
export function startCodeFlow(server: Server) {
  const state = randomBytes(24).toString('base64url');
  const verifier = randomBytes(32).toString('base64url');
  return {
    state,
    verifier,
    query: { response_type: 'code', redirect_uri: redirectUri(server), state },
    challenge: {
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      code_challenge_method: 'S256',
    },
  };
}

export function codeGrant(
  server: Server,
  returned: URLSearchParams,
  verifier?: string,
): Params {
  return {
    grant_type: 'authorization_code',
    code: returned.get('code') ?? '',
    redirect_uri: redirectUri(server),
    code_verifier: verifier,
  };
}

export type TokenEndpoint = {
  platformName: string;
  url: string;
  /** How the client names itself: form fields, headers or both. */
  fields: Params;
  headers?: Record<string, string>;
  /** Matches a refused code or refresh token, where the platform does not say `invalid_grant`. */
  deadGrant?: RegExp;
};

export async function requestTokens(
  server: Server,
  endpoint: TokenEndpoint,
  grant: Params,
): Promise<{ tokens: Tokens; scopes: string[]; idToken?: string }> {
  const now = server.clock.now();
  const response = await callOut(server, {
    method: 'POST',
    url: endpoint.url,
    headers: endpoint.headers,
    body: encodeParams({ ...endpoint.fields, ...grant }),
    timeoutMs: grant.refresh_token ? REFRESH_TIMEOUT_MS : undefined,
  });
  if (!isOk(response)) {
    const reason = tryBody(OAuthErrorSchema, response)?.error;
    if (
      reason !== 'invalid_grant' &&
      !endpoint.deadGrant?.test(response.text)
    ) {
      throw failureOf(response, { now, reason });
    }
    throw grant.refresh_token
      ? signInEnded('expired', endpoint.platformName)
      : new PlatformError(
          'refused',
          `${endpoint.platformName} did not accept the sign-in. Try connecting again.`,
        );
  }
  const reply = readBody(TokenReplySchema, response);
  return {
    tokens: {
      accessToken: reply.access_token,
      refreshToken: reply.refresh_token ?? undefined,
      expiresAt: reply.expires_in
        ? now + reply.expires_in * SECOND_MS
        : undefined,
    },
    scopes: reply.scope.filter(Boolean),
    idToken: reply.id_token,
  };
}

export function checkRevoked(server: Server, response: OutboundResponse): void {
  // 400 means that the token is dead already.
  if (!isOk(response) && response.status !== 400) {
    throw failureOf(response, { now: server.clock.now() });
  }
}

/** Makes calls with the access token, refreshing it when it is about to lapse or is refused once. */
export function refreshingCaller<Credentials extends Tokens>(
  server: Server,
  endpoint: TokenEndpoint,
  keeper: Keeper<Credentials>,
) {
  let { credentials } = keeper;

  async function refresh(isRead: boolean) {
    const { refreshToken } = credentials;
    if (!refreshToken) {
      throw signInEnded('expired', endpoint.platformName);
    }
    const { tokens } = await requestTokens(server, endpoint, {
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    credentials = {
      ...credentials,
      ...tokens,
      refreshToken: tokens.refreshToken ?? refreshToken,
    };
    // Saving fails once the lease is lost, which keeps a post from following a slow refresh.
    if (
      isRead &&
      keeper.saveLater &&
      credentials.refreshToken === refreshToken
    ) {
      keeper.saveLater(credentials);
    } else {
      await keeper.save(credentials);
    }
  }

  return async (
    call: (authorization: string) => Promise<OutboundResponse>,
    { isRead = false } = {},
  ): Promise<OutboundResponse> => {
    if ((credentials.expiresAt ?? Infinity) > server.clock.now() + MINUTE_MS) {
      const response = await call(`Bearer ${credentials.accessToken}`);
      if (response.status !== 401) {
        return response;
      }
    }
    await refresh(isRead);
    return call(`Bearer ${credentials.accessToken}`);
  };
}
