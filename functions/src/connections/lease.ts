import { setTimeout as pause } from 'node:timers/promises';
import type {
  DocumentReference,
  Timestamp,
  WriteBatch,
  WriteResult,
} from 'firebase-admin/firestore';
import type { Connection } from '../../../src/domain/records/connection';
import { MINUTE_MS } from '../../../src/domain/time';
import type { Allowance, PlatformAccount } from '../platforms/contract';
import { isKind, ReadingPaused, type PlatformError } from '../platforms/errors';
import { loadAdapter } from '../platforms/registry';
import type { Server } from '../server';
import {
  collectionRef,
  ignoreLostRace,
  recordOf,
  stamped,
} from '../store/documents';
import { seal, unseal } from '../store/vault';
import { grants, type Grant } from './grants';

/** Longer than the slowest step between two commits: a token refresh and a few calls. */
export const LEASE_MS = 4 * MINUTE_MS;
export const LEASE_POLL_MS = 100;

/**
 * The sole right to act for one connection. Syncs, sends and token refreshes therefore never
 * overlap, and a holder's writes fail once the account is disconnected or the lease is taken over.
 */
export class Lease {
  private isReleased = false;
  private opened?: PlatformAccount;
  private lastCommit: Promise<unknown> = Promise.resolve();
  private refreshed?: Pick<Grant, 'sealed'>;
  private readonly allowance: Allowance;

  constructor(
    private readonly server: Server,
    readonly grant: Grant,
    readonly connection: Connection,
    private version: Timestamp,
  ) {
    this.allowance = { day: '', units: 0, ...grant.allowance };
  }

  get connectionRef(): DocumentReference {
    return collectionRef(
      this.server,
      this.grant.workspaceId,
      'connections',
    ).doc(this.connection.id);
  }

  async account(): Promise<PlatformAccount> {
    const { server, grant, connection } = this;
    const saveLater = (credentials: unknown) => {
      this.refreshed = { sealed: seal(server, connection.id, credentials) };
    };
    return (this.opened ??= (await loadAdapter(server, grant.platformKey)).open(
      {
        credentials: unseal(server, connection.id, grant.sealed),
        allowance: this.allowance,
        saveLater,
        save: async credentials => {
          saveLater(credentials);
          await this.commit(server.db.batch());
        },
      },
    ));
  }

  /** Commits only while the lease is still held, and renews it. */
  commit(
    batch: WriteBatch,
    changes: Partial<Grant> = {},
  ): Promise<WriteResult[]> {
    // A token can be refreshed while a page is being stored, and each commit needs the last one's version.
    const committed = this.lastCommit.then(() => this.write(batch, changes));
    this.lastCommit = committed.catch(() => {});
    return committed;
  }

  private async write(
    batch: WriteBatch,
    changes: Partial<Grant>,
  ): Promise<WriteResult[]> {
    const fields = {
      ...(this.allowance.day && { allowance: { ...this.allowance } }),
      ...this.refreshed,
      leaseUntil: this.server.clock.now() + LEASE_MS,
      ...changes,
    };
    const results = await batch
      .update(grants(this.server).doc(this.connection.id), fields, {
        lastUpdateTime: this.version,
      })
      .commit();
    this.version = results.pop()?.writeTime ?? this.version;
    Object.assign(this.grant, fields);
    return results;
  }

  async release(
    batch = this.server.db.batch(),
    changes: Partial<Grant> = {},
  ): Promise<void> {
    if (!this.isReleased) {
      await this.commit(batch, { ...changes, leaseUntil: 0 });
      this.isReleased = true;
    }
  }
}

/** What a rate limit changes on the grant, so that the account's other calls wait too. */
export function pauseFor(error: PlatformError): Partial<Grant> {
  return error.until && !(error instanceof ReadingPaused)
    ? { pausedUntil: error.until }
    : {};
}

type Terms = {
  waitMs?: number;
  /** Asked before each try, so work that someone else has just done costs no write. */
  isNeeded?(grant: Grant): boolean;
};

async function acquire(
  server: Server,
  connectionId: string,
  { waitMs = 0, isNeeded }: Terms,
): Promise<Lease | undefined> {
  for (let waited = 0; waited <= waitMs; waited += LEASE_POLL_MS) {
    if (waited > 0) {
      await pause(LEASE_POLL_MS);
    }
    const snapshot = await grants(server).doc(connectionId).get();
    const grant = snapshot.data() as Grant | undefined;
    if (!grant || isNeeded?.(grant) === false) {
      return undefined;
    }
    const now = server.clock.now();
    const claim =
      grant.leaseUntil <= now &&
      (await snapshot.ref
        .update(
          { leaseUntil: now + LEASE_MS },
          { lastUpdateTime: snapshot.updateTime },
        )
        .catch(ignoreLostRace));
    if (claim) {
      const connection = recordOf<Connection>(
        await collectionRef(server, grant.workspaceId, 'connections')
          .doc(connectionId)
          .get(),
      );
      return (
        connection && new Lease(server, grant, connection, claim.writeTime)
      );
    }
  }
}

/**
 * Runs `work` under the connection's lease, and marks the connection if its sign-in has ended.
 * Undefined means that the connection was busy or is gone.
 */
export async function withLease<Result>(
  server: Server,
  connectionId: string,
  terms: Terms,
  work: (lease: Lease) => Promise<Result>,
): Promise<Result | undefined> {
  const lease = await acquire(server, connectionId, terms);
  if (!lease) {
    return undefined;
  }
  try {
    return await work(lease);
  } catch (error) {
    if (isKind(error, 'expired', 'revoked')) {
      const batch = server.db.batch().update(
        lease.connectionRef,
        stamped({
          status: error.kind,
          problem: error.message,
          resumesAt: null,
        }),
      );
      await lease.release(batch, { nextSyncAt: null }).catch(ignoreLostRace);
    } else if (isKind(error, 'rateLimited')) {
      await lease.release(undefined, pauseFor(error)).catch(ignoreLostRace);
    }
    return ignoreLostRace(error);
  } finally {
    await lease.release().catch(ignoreLostRace);
  }
}
