import { setTimeout as pause } from 'node:timers/promises';
import { DEFAULT_BACKOFF_MS } from '../../../src/domain/limits';
import type { Connection } from '../../../src/domain/records/connection';
import { HOUR_MS } from '../../../src/domain/time';
import { takeDailySnapshot } from '../analytics/snapshots';
import { isCovered } from '../connections/accountLimit';
import type { Grant } from '../connections/grants';
import {
  LEASE_POLL_MS,
  pauseFor,
  withLease,
  type Lease,
} from '../connections/lease';
import { isKind } from '../platforms/errors';
import { currentPlatform } from '../platforms/registry';
import type { Server } from '../server';
import { stamped } from '../store/documents';
import { readPages, SLICE_MS } from './readPages';
import { recheckItems } from './recheck';
import {
  affordableAt,
  nextSyncTime,
  QUIET_INTERVAL_MS,
  wantsSync,
  type SyncCause,
} from './schedule';

const RECHECK_PAUSED_MS = HOUR_MS;

/** True if there is more to read. */
async function syncSlice(
  server: Server,
  lease: Lease,
  cause: SyncCause,
): Promise<boolean> {
  const startedAt = server.clock.now();
  const { resumesAt, cursor, lastSyncAt, problem } = lease.connection;
  const progress = { cursor };
  const putOff = (nextSyncAt: number) =>
    lease.release(undefined, { nextSyncAt }).then(() => false);
  const finish = (shown: Partial<Connection>, schedule: Partial<Grant>) =>
    lease.release(
      server.db
        .batch()
        .update(
          lease.connectionRef,
          stamped({ problem: null, resumesAt: null, ...progress, ...shown }),
        ),
      { ...schedule, ...(cause === 'manual' && { manualSyncAt: startedAt }) },
    );

  if (resumesAt && resumesAt > startedAt) {
    return putOff(resumesAt);
  }
  const [platform, isPaidFor] = await Promise.all([
    currentPlatform(server, lease.grant.platformKey),
    isCovered(server, lease.connection),
  ]);
  if (!isPaidFor || platform.status === 'coming_soon') {
    return putOff(startedAt + RECHECK_PAUSED_MS);
  }
  const account = await lease.account();
  const inbox = platform.status === 'live' ? account.inbox : undefined;
  const { syncedAt } = lease.grant;
  const gapMs = await inbox?.shortestGap?.();
  if (gapMs && startedAt < affordableAt(syncedAt, cause, gapMs)) {
    return putOff(affordableAt(syncedAt, 'due', gapMs));
  }

  try {
    if (!inbox) {
      await account.checkToken?.();
      await takeDailySnapshot(server, lease);
      await finish(
        { status: 'active' },
        { nextSyncAt: startedAt + RECHECK_PAUSED_MS },
      );
      return false;
    }
    const outcome = await readPages(server, lease, inbox, progress);
    if (outcome === 'outOfTime') {
      await finish({}, { nextSyncAt: startedAt });
      return true;
    }
    await takeDailySnapshot(server, lease);
    const schedule = {
      recheck: await recheckItems(server, lease, inbox, cause),
      syncedAt: startedAt,
      nextSyncAt: nextSyncTime(lease.grant, startedAt, gapMs),
    };
    const hasOnlyTimeToShow =
      cause === 'due' && outcome === 'unchanged' && lastSyncAt && !problem;
    // An idle sync has one write besides its lease. If the ledger took it, the next sync shows the time.
    await (hasOnlyTimeToShow && inbox.hasDrawnQuota?.()
      ? lease.release(undefined, schedule)
      : finish({ status: 'active', lastSyncAt: server.clock.now() }, schedule));
  } catch (error) {
    const now = server.clock.now();
    if (isKind(error, 'rateLimited', 'unavailable', 'outcomeUnknown')) {
      await finish(
        { problem: error.message, resumesAt: error.until ?? null },
        {
          nextSyncAt: error.until ?? now + DEFAULT_BACKOFF_MS,
          ...pauseFor(error),
        },
      );
    } else if (isKind(error, 'refused')) {
      await finish(
        { status: 'error', problem: error.message },
        { nextSyncAt: now + QUIET_INTERVAL_MS },
      );
    } else {
      throw error;
    }
  }
  return false;
}

export async function syncConnection(
  server: Server,
  connectionId: string,
  cause: SyncCause,
  askedAt: number,
): Promise<void> {
  const terms = {
    waitMs: cause === 'manual' ? SLICE_MS : 0,
    isNeeded: (grant: Grant) => wantsSync(grant, cause, askedAt),
  };
  try {
    if (
      await withLease(server, connectionId, terms, lease =>
        syncSlice(server, lease, cause),
      )
    ) {
      await pause(2 * LEASE_POLL_MS);
      await server.enqueue({
        kind: 'sync',
        connectionIds: [connectionId],
        cause: 'due',
      });
    }
  } catch (error) {
    // The connection now shows "Reconnect", which is all there is to do.
    if (!isKind(error, 'expired', 'revoked')) {
      throw error;
    }
  }
}
