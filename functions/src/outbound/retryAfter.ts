import { SECOND_MS } from '../../../src/domain/time';

/** The time that a `Retry-After` header names, in seconds or as a date. NaN without one. */
export function retryAfter(
  headers: Partial<Record<string, string>>,
  now: number,
): number {
  const stated = headers['retry-after'] ?? '';
  return /^[\d.]+$/.test(stated)
    ? now + Number(stated) * SECOND_MS
    : Date.parse(stated);
}
