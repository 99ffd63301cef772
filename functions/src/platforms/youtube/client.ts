import * as v from 'valibot';

import {
  callOut,
  type OutboundResponse,
  type Params,
} from '../../outbound/http';
import type { Server } from '../../server';
import type { refreshingCaller } from '../codeFlow';
import { PlatformError, signInEnded } from '../errors';
import { failureOf, isOk, readBody, readEach, tryBody } from '../responses';
import type { Purpose, YoutubeQuota } from './quota';

const API = 'https://youtube.googleapis.com/youtube/v3/';
const READ_UNITS = 1;
const WRITE_UNITS = 50;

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
  if (/^(userR|r)ateLimitExceeded$/.test(reason)) {
    return failureOf({ ...response, status: 429 }, { now });
  }
  if (reason === 'processingFailure' && method === 'POST') {
    return failureOf({ ...response, status: 500 }, { now, method });
  }
  if (response.status === 401 || reason === 'insufficientPermissions') {
    return signInEnded('expired', 'YouTube');
  }
  return failureOf(response, { now, method, reason });
}

export function youtubeClient(
  server: Server,
  withToken: ReturnType<typeof refreshingCaller>,
  quota: YoutubeQuota,
  purpose: Purpose,
) {
  async function call(
    method: string,
    resource: string,
    query: Params,
    body?: object,
  ) {
    await quota.spend(method === 'GET' ? READ_UNITS : WRITE_UNITS, purpose);
    const response = await withToken(
      authorization =>
        callOut(server, {
          method,
          url: API + resource,
          query,
          body,
          headers: { authorization },
        }),
      { isRead: method === 'GET' },
    );
    if (!isOk(response) && reasonOf(response) === 'quotaExceeded') {
      throw await quota.markExhausted();
    }
    return response;
  }

  return {
    unitsSpent: quota.spent,

    async list<Schema extends v.GenericSchema>(
      resource: string,
      schema: Schema,
      query: Params,
    ): Promise<{
      entries: v.InferOutput<Schema>[];
      nextPageToken?: string;
      isMissing?: boolean;
    }> {
      const response = await call('GET', resource, query);
      if (isOk(response)) {
        const { items, nextPageToken } = readBody(ListSchema, response);
        return { entries: readEach(schema, items), nextPageToken };
      }
      if (
        ['commentsDisabled', 'commentNotFound'].includes(reasonOf(response))
      ) {
        return { entries: [], isMissing: true };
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
