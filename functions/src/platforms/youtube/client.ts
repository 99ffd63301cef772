import * as v from 'valibot';
import { nextMidnight } from '../../../../src/domain/time';
import {
  callOut,
  type OutboundResponse,
  type Params,
} from '../../outbound/http';
import type { Server } from '../../server';
import { refreshingCaller, type TokenEndpoint, type Tokens } from '../codeFlow';
import type { Keeper } from '../contract';
import { PlatformError, signInEnded } from '../errors';
import { failureOf, isOk, readBody, readEach, tryBody } from '../responses';

const API = 'https://youtube.googleapis.com/youtube/v3/';
const QUOTA_TIME_ZONE = 'America/Los_Angeles';

export const NO_CHANNEL =
  'There is no YouTube channel on this Google account. Choose the account that owns your channel.';

const REFUSALS = new Map([
  ['youtubeSignupRequired', NO_CHANNEL],
  ['parentCommentNotFound', 'That comment was deleted on YouTube.'],
  [
    'parentCommentIsPrivate',
    'That comment is private, so it cannot be answered.',
  ],
  ['operationNotSupported', 'Replies to that comment are closed.'],
  ['commentsDisabled', 'Comments on that video are turned off.'],
  ['commentTextTooLong', 'YouTube says that the reply is too long.'],
]);

const ErrorSchema = v.object({
  error: v.object({ errors: v.array(v.object({ reason: v.string() })) }),
});
const ListSchema = v.object({
  items: v.optional(v.array(v.unknown()), []),
  nextPageToken: v.optional(v.string()),
});

function reasonOf(response: OutboundResponse): string {
  return tryBody(ErrorSchema, response)?.error.errors[0]?.reason ?? '';
}

function youtubeFailure(
  response: OutboundResponse,
  method: string,
  now: number,
): PlatformError {
  const reason = reasonOf(response);
  const refusal = REFUSALS.get(reason);
  if (refusal) {
    return new PlatformError('refused', refusal);
  }
  if (reason === 'quotaExceeded') {
    return new PlatformError(
      'rateLimited',
      'YouTube’s daily quota is used up.',
      nextMidnight(now, QUOTA_TIME_ZONE),
    );
  }
  if (response.status === 401 || reason === 'insufficientPermissions') {
    return signInEnded('expired', 'YouTube');
  }
  return failureOf(response, { now, method, reason });
}

export function youtubeClient<Credentials extends Tokens>(
  server: Server,
  endpoint: TokenEndpoint,
  keeper: Keeper<Credentials>,
) {
  const withToken = refreshingCaller(server, endpoint, keeper);
  const call = (
    method: string,
    resource: string,
    query: Params,
    body?: object,
  ) =>
    withToken(authorization =>
      callOut(server, {
        method,
        url: API + resource,
        query,
        body,
        headers: { authorization },
      }),
    );

  return {
    async list<Schema extends v.GenericSchema>(
      resource: string,
      schema: Schema,
      query: Params,
    ): Promise<{ entries: v.InferOutput<Schema>[]; nextPageToken?: string }> {
      const response = await call('GET', resource, query);
      if (isOk(response)) {
        const { items, nextPageToken } = readBody(ListSchema, response);
        return { entries: readEach(schema, items), nextPageToken };
      }
      if (
        ['commentsDisabled', 'commentNotFound'].includes(reasonOf(response))
      ) {
        return { entries: [] };
      }
      throw youtubeFailure(response, 'GET', server.clock.now());
    },

    async post(
      resource: string,
      query: Params,
      body?: object,
    ): Promise<OutboundResponse> {
      const response = await call('POST', resource, query, body);
      if (!isOk(response)) {
        throw youtubeFailure(response, 'POST', server.clock.now());
      }
      return response;
    },
  };
}

export type YoutubeClient = ReturnType<typeof youtubeClient>;
