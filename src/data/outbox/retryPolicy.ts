import type { ErrorCode, Problem } from '../../domain/errors';
import {
  CONFIRMATION_LIFE_MS,
  DEFAULT_BACKOFF_MS,
  RETRY_DELAYS_MS,
} from '../../domain/limits';
import { backoffMs } from '../../utils/waiting';
import type { Action } from './action';

const PASSING: ErrorCode[] = ['offline', 'unavailable', 'signedOut'];

export type Verdict = Pick<Action, 'failures' | 'problem'> & {
  waitMs?: number;
};

/** What becomes of an action whose try has failed. Time offline and rate limits use no retry. */
export function verdictOn(
  action: Action,
  problem: Problem,
  wasOffline: boolean,
): Verdict {
  const { failures } = action;
  if (problem.code === 'rateLimited') {
    return { failures, waitMs: problem.retryAfterMs ?? DEFAULT_BACKOFF_MS };
  }
  const isPassing = PASSING.includes(problem.code);
  if (!isPassing && problem.code !== 'internal') {
    return { failures, problem };
  }
  if (wasOffline) {
    return { failures };
  }
  // An edit is worth saving however long the network stays bad.
  const waitMs =
    isPassing && !action.isSend
      ? backoffMs(failures)
      : RETRY_DELAYS_MS[failures];
  return waitMs === undefined
    ? {
        failures,
        problem: {
          ...problem,
          message: `Failed after 3 retries. ${problem.message}`,
        },
      }
    : { failures: failures + 1, waitMs };
}

export function lapsedConfirmation(
  action: Action,
  now: number,
): Problem | undefined {
  return action.isSend && now - action.confirmedAt > CONFIRMATION_LIFE_MS
    ? {
        code: 'confirmAgain',
        message: 'This waited more than a day. Review it before sending.',
      }
    : undefined;
}
