import * as v from 'valibot';

export const ERROR_STATUS = {
  invalid: 400,
  cancelled: 400,
  signedOut: 401,
  planRequired: 402,
  eliteRequired: 402,
  accountLimit: 402,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  reconnect: 409,
  /** The user must look at it and confirm once more. */
  confirmAgain: 409,
  refused: 422,
  rateLimited: 429,
  internal: 500,
  unavailable: 503,
  offline: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const ProblemSchema = v.object({
  // A newer server may know codes that this build does not.
  code: v.fallback(
    v.picklist(Object.keys(ERROR_STATUS) as ErrorCode[]),
    'refused',
  ),
  message: v.string(),
  retryAfterMs: v.optional(v.number()),
});
export type Problem = v.InferOutput<typeof ProblemSchema>;

/** A failure whose message is a sentence fit to show. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}

export function problemOf(error: unknown): Problem {
  return error instanceof AppError
    ? {
        code: error.code,
        message: error.message,
        retryAfterMs: error.retryAfterMs,
      }
    : { code: 'internal', message: 'Something went wrong. Try again.' };
}
