import { warn } from 'firebase-functions/logger';
import * as v from 'valibot';
import { DEFAULT_BACKOFF_MS } from '../../../src/domain/limits';
import { DAY_MS } from '../../../src/domain/time';
import type { OutboundResponse } from '../outbound/http';
import { retryAfter } from '../outbound/retryAfter';
import { PlatformError } from './errors';

export const InstantSchema = v.pipe(
  v.string(),
  v.transform(Date.parse),
  v.number(),
);

/** An address that the app may load or open. Anything else is left out. */
export const WebUrlSchema = v.fallback(
  v.optional(v.pipe(v.string(), v.regex(/^https?:\/\//), v.maxLength(2000))),
  undefined,
);

/** The last choice of a union, so that a malformed post is not taken for a deleted one. */
export const UnreadableSchema = v.pipe(
  v.object({ id: v.string() }),
  v.transform(({ id }) => ({ externalId: id })),
);

export function isOk({ status }: OutboundResponse): boolean {
  return status >= 200 && status < 300;
}

export function tryBody<Schema extends v.GenericSchema>(
  schema: Schema,
  { text }: OutboundResponse,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema),
    text,
  );
  return result.success ? result.output : undefined;
}

export function readBody<Schema extends v.GenericSchema>(
  schema: Schema,
  response: OutboundResponse,
): v.InferOutput<Schema> {
  const body = tryBody(schema, response);
  if (body === undefined) {
    throw new PlatformError(
      'outcomeUnknown',
      `${response.host} sent an answer that could not be read.`,
    );
  }
  return body;
}

/** Keeps the entries that fit, so one malformed entry never blocks its page. */
export function readEach<Schema extends v.GenericSchema>(
  schema: Schema,
  entries: unknown[],
): v.InferOutput<Schema>[] {
  return entries.flatMap(entry => {
    const result = v.safeParse(schema, entry);
    if (!result.success) {
      warn('Skipped a malformed entry', {
        field: v.getDotPath(result.issues[0]),
      });
    }
    return result.success ? [result.output] : [];
  });
}

type Circumstances = {
  now: number;
  method?: string;
  /** When the platform's own header says that its rate limit ends. */
  resetsAt?: number;
  reason?: string;
};

/** The meaning of a failed response, where the platform gives its status no special one. */
export function failureOf(
  response: OutboundResponse,
  { now, method = 'GET', resetsAt = NaN, reason }: Circumstances,
): PlatformError {
  const { status, host } = response;
  if (status === 429) {
    const until =
      [resetsAt, retryAfter(response.headers, now)].find(time => time > now) ??
      now + DEFAULT_BACKOFF_MS;
    return new PlatformError(
      'rateLimited',
      `${host} asked for a pause.`,
      Math.min(until, now + DAY_MS),
    );
  }
  if (status >= 500 || status === 408) {
    return new PlatformError(
      method === 'GET' ? 'unavailable' : 'outcomeUnknown',
      `${host} is having trouble.`,
    );
  }
  return new PlatformError(
    'refused',
    reason
      ? `${host} refused: ${reason.slice(0, 300)}`
      : `${host} refused the request.`,
  );
}
