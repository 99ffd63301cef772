import type {
  NodeSavedSession,
  OAuthSession,
} from '@atproto/oauth-client-node';
import * as v from 'valibot';
import { SECOND_MS } from '../../../../src/domain/time';
import {
  encodeParams,
  type OutboundResponse,
  type Params,
} from '../../outbound/http';
import type { ServerSettings } from '../../server';
import type { Keeper } from '../contract';
import { PlatformError, signInEnded } from '../errors';
import { failureOf, isOk, readBody, tryBody } from '../responses';
import { oauthClient, platformErrorWithin } from './oauth';

const ErrorSchema = v.object({
  error: v.string(),
  message: v.optional(v.string()),
});
const NOT_THERE: unknown[] = ['NotFound', 'RecordNotFound'];

export function blueskyClient(
  settings: ServerSettings,
  keeper: Keeper<NodeSavedSession>,
) {
  const did = keeper.credentials.tokenSet.sub;
  let saved: NodeSavedSession | undefined = keeper.credentials;
  let restored: OAuthSession | undefined;
  /** Why the session ended. The library tells only its hook, and only the first reason is true. */
  let ended: unknown;

  async function restore(): Promise<OAuthSession> {
    const client = await oauthClient(settings, {
      sessionStore: {
        get: () => saved,
        async set(_, session) {
          saved = session;
          await keeper.save(session).catch(error => {
            ended ??= error;
            throw error;
          });
        },
        del() {
          saved = undefined;
        },
      },
      onDelete(_, cause) {
        const wasRevoked =
          cause instanceof Error && cause.message === 'Invalid refresh token';
        ended ??= signInEnded(wasRevoked ? 'revoked' : 'expired', 'Bluesky');
      },
    });
    return client.restore(did, false);
  }

  async function withSession<Result>(
    work: (session: OAuthSession) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await work((restored ??= await restore()));
    } catch (error) {
      throw (
        ended ??
        platformErrorWithin(error) ??
        new PlatformError('outcomeUnknown', 'Bluesky is having trouble.')
      );
    }
  }

  function call(path: string, init?: RequestInit): Promise<OutboundResponse> {
    return withSession(async session => {
      async function once() {
        const response = await session.fetchHandler(`/xrpc/${path}`, init);
        return {
          host: 'Bluesky',
          status: response.status,
          headers: Object.fromEntries(response.headers),
          text: await response.text(),
        };
      }
      const response = await once();
      // The library refreshes on 401 only, but some servers say this with 400.
      if (
        response.status !== 400 ||
        tryBody(ErrorSchema, response)?.error !== 'ExpiredToken'
      ) {
        return response;
      }
      await session.getTokenInfo(true);
      return once();
    });
  }

  function read<Schema extends v.GenericSchema>(
    schema: Schema,
    response: OutboundResponse,
    method?: string,
  ): v.InferOutput<Schema> {
    if (isOk(response)) {
      return readBody(schema, response);
    }
    const { error, message } = tryBody(ErrorSchema, response) ?? {};
    if (ended) {
      throw ended;
    }
    if (error === 'ScopeMissingError') {
      throw signInEnded('expired', 'Bluesky');
    }
    if (error === 'invalid_token' || error === 'use_dpop_nonce') {
      // The session survived, so the refresh met an outage.
      throw new PlatformError(
        'unavailable',
        'Bluesky could not renew the sign-in just now.',
      );
    }
    throw failureOf(response, {
      now: settings.clock.now(),
      method,
      resetsAt: Number(response.headers['ratelimit-reset']) * SECOND_MS,
      reason: message ?? error,
    });
  }

  const query = (name: string, params: Params) =>
    call(`${name}?${encodeParams(params)}`);

  return {
    did,
    async get<Schema extends v.GenericSchema>(
      name: string,
      schema: Schema,
      params: Params,
    ) {
      return read(schema, await query(name, params));
    },
    /** Like `get`, but undefined where the thing does not exist. */
    async find<Schema extends v.GenericSchema>(
      name: string,
      schema: Schema,
      params: Params,
    ) {
      const response = await query(name, params);
      const isAbsent =
        response.status === 400 &&
        NOT_THERE.includes(tryBody(ErrorSchema, response)?.error);
      return isAbsent ? undefined : read(schema, response);
    },
    async post<Schema extends v.GenericSchema>(
      name: string,
      schema: Schema,
      body: object,
    ) {
      return read(
        schema,
        await call(name, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
        }),
        'POST',
      );
    },
    signOut: () => withSession(session => session.signOut()),
  };
}

export type BlueskyClient = ReturnType<typeof blueskyClient>;
