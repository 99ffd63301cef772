import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { Grant } from '../connections/grants';

export type SyncCause = 'due' | 'opened' | 'manual';

const ACTIVE_INTERVAL_MS = 2 * MINUTE_MS;
export const QUIET_INTERVAL_MS = 15 * MINUTE_MS;
const ACTIVE_FOR_MS = HOUR_MS;
/** The sweep runs once a minute. Falling due a little early avoids missing one by a moment. */
const SWEEP_SLACK_MS = 30 * SECOND_MS;
const FRESH_ENOUGH_MS = 10 * SECOND_MS;

export function wantsSync(
  grant: Grant,
  cause: SyncCause,
  askedAt: number,
): boolean {
  if (grant.nextSyncAt === null) {
    return false;
  }
  switch (cause) {
    case 'due':
      return grant.nextSyncAt <= askedAt;
    case 'opened':
      return grant.syncedAt <= askedAt - FRESH_ENOUGH_MS;
    case 'manual':
      return grant.syncedAt <= askedAt;
  }
}

/** Two minutes while an account is active, doubling with each quiet hour up to fifteen. */
export function nextSyncTime(
  { platformKey, lastActivityAt }: Grant,
  now: number,
): number {
  const quietHours = Math.floor(
    Math.max(0, now - lastActivityAt) / ACTIVE_FOR_MS,
  );
  // All users share YouTube's daily quota.
  const interval =
    platformKey === 'youtube'
      ? QUIET_INTERVAL_MS
      : Math.min(QUIET_INTERVAL_MS, ACTIVE_INTERVAL_MS * 2 ** quietHours);
  return now + interval - SWEEP_SLACK_MS;
}
