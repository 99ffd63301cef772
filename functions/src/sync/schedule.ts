import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time';
import type { Grant } from '../connections/grants';

export type SyncCause = 'due' | 'opened' | 'manual';

const ACTIVE_INTERVAL_MS = 2 * MINUTE_MS;
export const QUIET_INTERVAL_MS = 15 * MINUTE_MS;
const ACTIVE_FOR_MS = HOUR_MS;
/** The sweep runs once a minute. Falling due a little early avoids missing one by a moment. */
const SWEEP_SLACK_MS = 30 * SECOND_MS;
const FRESH_ENOUGH_MS = 10 * SECOND_MS;
/** Where a quota holds syncs 15 minutes apart, asking by hand still works once a minute. */
const MANUAL_SHARE_OF_GAP = 1 / 15;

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
      return Math.max(grant.syncedAt, grant.manualSyncAt) <= askedAt;
  }
}

/** When a platform that wants `gapMs` between syncs can afford the next. */
export function affordableAt(
  syncedAt: number,
  cause: SyncCause,
  gapMs: number,
): number {
  return (
    syncedAt +
    (cause === 'manual' ? gapMs * MANUAL_SHARE_OF_GAP : gapMs - SWEEP_SLACK_MS)
  );
}

/** Two minutes while an account is active, doubling with each quiet hour up to fifteen. */
export function nextSyncTime(
  { lastActivityAt }: Pick<Grant, 'lastActivityAt'>,
  now: number,
  gapMs = 0,
): number {
  const quietHours = Math.floor(
    Math.max(0, now - lastActivityAt) / ACTIVE_FOR_MS,
  );
  const interval = Math.min(
    QUIET_INTERVAL_MS,
    ACTIVE_INTERVAL_MS * 2 ** quietHours,
  );
  return now + Math.max(interval, gapMs) - SWEEP_SLACK_MS;
}
