import * as v from 'valibot';
import {
  callOut,
  type OutboundRequest,
  type OutboundResponse,
} from '../../outbound/http';
import type { OAuthClient, Server } from '../../server';
import { PlatformError, signInEnded } from '../errors';
import { failureOf, isOk, readBody, tryBody } from '../responses';

/** `host` serves the API, and `domain` is what its handles end in. */
export type Instance = { host: string; domain: string };
export type Self = Instance & { id: string };
export type Credentials = Self & { accessToken: string; app: OAuthClient };

export class StatusMissing extends PlatformError {
  constructor() {
    super('refused', 'That post was deleted, or is hidden from you.');
  }
}

export function mastodonFailure(
  server: Server,
  response: OutboundResponse,
  method?: string,
): PlatformError {
  return failureOf(response, {
    now: server.clock.now(),
    method,
    resetsAt: Date.parse(response.headers['x-ratelimit-reset'] ?? ''),
    reason: tryBody(v.object({ error: v.string() }), response)?.error,
  });
}

export function mastodonClient(
  server: Server,
  { host, accessToken }: Pick<Credentials, 'host' | 'accessToken'>,
) {
  return async <Schema extends v.GenericSchema>(
    path: string,
    schema: Schema,
    request: Omit<OutboundRequest, 'url'> = {},
  ): Promise<v.InferOutput<Schema>> => {
    const response = await callOut(server, {
      ...request,
      url: `https://${host}/api/v1/${path}`,
      headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
    });
    if (isOk(response)) {
      return readBody(schema, response);
    }
    // Mastodon's tokens never expire, so a refused one was revoked.
    if (response.status === 401) {
      throw signInEnded('revoked', 'Mastodon');
    }
    if (response.status === 404 && path.startsWith('statuses')) {
      throw new StatusMissing();
    }
    throw mastodonFailure(server, response, request.method);
  };
}

export type MastodonClient = ReturnType<typeof mastodonClient>;
