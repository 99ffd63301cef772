import type { ErrorCode, Problem } from '../../../src/domain/errors';

const CODES = {
  expired: 'reconnect',
  revoked: 'reconnect',
  rateLimited: 'rateLimited',
  /** The platform said no, and would again. */
  refused: 'refused',
  /** Nothing happened, and trying later may work. */
  unavailable: 'unavailable',
  /** The request may have taken effect. */
  outcomeUnknown: 'unavailable',
} satisfies Record<string, ErrorCode>;

type PlatformErrorKind = keyof typeof CODES;

/** All that code outside `platforms/` learns of a failure. */
export class PlatformError extends Error {
  constructor(
    readonly kind: PlatformErrorKind,
    message: string,
    /** When a rate limit ends. */
    readonly until?: number,
  ) {
    super(message);
  }

  toProblem(now: number): Problem {
    return {
      code: CODES[this.kind],
      message: this.message,
      retryAfterMs: this.until && this.until - now,
    };
  }
}

/** A shared quota is low. Syncing waits, and replies still go. */
export class ReadingPaused extends PlatformError {
  constructor(message: string, until: number) {
    super('rateLimited', message, until);
  }
}

export function isKind(
  error: unknown,
  ...kinds: PlatformErrorKind[]
): error is PlatformError {
  return error instanceof PlatformError && kinds.includes(error.kind);
}

export function signInEnded(
  kind: 'expired' | 'revoked',
  platformName: string,
): PlatformError {
  return new PlatformError(
    kind,
    `Access to ${platformName} ${
      kind === 'expired' ? 'has expired' : 'was revoked'
    }. Reconnect the account.`,
  );
}
