import { warn } from 'firebase-functions/logger';
import { AppError } from '../../../../src/domain/errors';
import { DEFAULT_BACKOFF_MS } from '../../../../src/domain/limits';
import { plural } from '../../../../src/domain/text';
import { SECOND_MS } from '../../../../src/domain/time';
import { retryAfter } from '../../outbound/retryAfter';

export const timedOut = () =>
  new AppError('unavailable', 'The AI took too long to answer. Try again.');
export const unreachableModel = () =>
  new AppError(
    'unavailable',
    'The AI is not answering right now. Try again in a moment.',
  );
export const cutOff = () =>
  new AppError(
    'unavailable',
    'The AI’s answer was cut off before it finished. Try again.',
  );
export const malformed = () =>
  new AppError(
    'unavailable',
    'The AI gave an answer that could not be read. Try again.',
  );
export const declined = () =>
  new AppError('refused', 'The AI declined to answer this.');

/** Error bodies differ between servers, and a proxy may answer in HTML, so they are matched as text. */
export function modelFailure(
  status: number,
  headers: Partial<Record<string, string>>,
  body: string,
  now: number,
): AppError {
  if (status === 429 && !body.includes('insufficient_quota')) {
    const waitMs =
      [Number(headers['retry-after-ms']), retryAfter(headers, now) - now].find(
        ms => ms > 0,
      ) ?? DEFAULT_BACKOFF_MS;
    return new AppError(
      'rateLimited',
      `The AI is busy. Try again in ${plural(
        Math.ceil(waitMs / SECOND_MS),
        'second',
      )}.`,
      waitMs,
    );
  }
  if (/context[_ ](length|size)/i.test(body)) {
    return new AppError(
      'refused',
      'That is more text than the AI can read at once. Start a new chat, or shorten your brand rules.',
    );
  }
  // The body can quote the prompt, so only the status is logged.
  warn('The model server refused a request', { status });
  return status >= 500
    ? unreachableModel()
    : new AppError(
        'unavailable',
        'The AI service refused this app’s request. Its operator needs to check the AI settings.',
      );
}
