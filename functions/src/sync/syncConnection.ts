import { setTimeout as pause } from 'node:timers/promises';
import { DEFAULT_BACKOFF_MS } from '../../../src/domain/limits';
import type { Connection } from '../../../src/domain/records/connection';
import { HOUR_MS, SECOND_MS } from '../../../src/domain/time';
import { takeDailySnapshot } from '../analytics/snapshots';
import { isCovered } from '../billing/entitlements';
import type { Grant } from '../connections/grants';
import { LEASE_POLL_MS, withLease, type Lease } from '../connections/lease';
import type { PlatformInbox } from '../platforms/contract';
import { isKind } from '../platforms/errors';
import { currentPlatform } from '../platforms/registry';
import type { Server } from '../server';
import { stamped } from '../store/documents';
import {
  nextSyncTime,
  QUIET_INTERVAL_MS,
  wantsSync,
  type SyncCause,
} from './schedule';
import { pageWriter } from './storePage';

/** A long sync gives up its lease this often, so a reply never waits behind a backfill. */
const SLICE_MS = 8 * SECOND_MS;
const RECHECK_PAUSED_MS = HOUR_MS;

async function syncableInbox(
  server: Server,
  lease: Lease,
): Promise<PlatformInbox | undefined> {
  const [platform, isPaidFor] = await Promise.all([
    currentPlatform(server, lease.grant.platformKey),
    isCovered(server, lease.connection),
  ]);
  return platform.status === 'live' && isPaidFor
    ? (await lease.account()).inbox
    : undefined;
}

/** True if there is more to read. */
async function syncSlice(
  server: Server,
  lease: Lease,
  cause: SyncCause,
): Promise<boolean> {
  const startedAt = server.clock.now();
  const finish = (shown: Partial<Connection>, schedule: Partial<Grant>) =>
    lease.release(
      server.db
        .batch()
        .update(
          lease.connectionRef,
          stamped({ problem: null, resumesAt: null, ...shown }),
        ),
      {
        ...schedule,
        ...(cause === 'manual' && { manualSyncAt: startedAt }),
      },
    );

  const { resumesAt } = lease.connection;
  const isRateLimited = !!resumesAt && resumesAt > startedAt;
  const inbox = isRateLimited ? undefined : await syncableInbox(server, lease);
  if (!inbox) {
    await lease.release(undefined, {
      nextSyncAt: isRateLimited ? resumesAt : startedAt + RECHECK_PAUSED_MS,
    });
    return false;
  }

  const store = pageWriter(server, lease);
  let { cursor } = lease.connection;
  try {
    for await (const page of inbox.fetchSince(cursor)) {
      await store(page);
      cursor = page.cursor;
      if (server.clock.now() > startedAt + SLICE_MS) {
        await finish({ cursor }, { nextSyncAt: startedAt });
        return true;
      }
    }
    await takeDailySnapshot(server, lease);
    await finish(
      { cursor, status: 'active', lastSyncAt: server.clock.now() },
      { syncedAt: startedAt, nextSyncAt: nextSyncTime(lease.grant, startedAt) },
    );
  } catch (error) {
    const now = server.clock.now();
    if (isKind(error, 'rateLimited', 'unavailable', 'outcomeUnknown')) {
      await finish(
        { cursor, problem: error.message, resumesAt: error.until ?? null },
        { nextSyncAt: error.until ?? now + DEFAULT_BACKOFF_MS },
      );
    } else if (isKind(error, 'refused')) {
      await finish(
        { cursor, status: 'error', problem: error.message },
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
