import type { Allowance } from '../platforms/contract';
import type { Server } from '../server';

/** When the newest items, and all of them, were last looked up at their source. */
export type Recheck = {
  newestAt: number;
  allAt: number;
  /** The last item reached by a pass over all of them, until that pass ends. */
  passedUpTo?: [createdAt: number, id: string];
};

/** A connection's server-only half, under the same id: its tokens, lease and schedule. */
export type Grant = {
  workspaceId: string;
  ownerId: string;
  platformKey: string;
  accountId: string;
  /** The platform's credentials, encrypted. */
  sealed: string;
  leaseUntil: number;
  /** Null while the account needs reconnecting. */
  nextSyncAt: number | null;
  /** When the last complete sync began. */
  syncedAt: number;
  manualSyncAt: number;
  lastActivityAt: number;
  nextSnapshotAt: number;
  /** When the platform's rate limit lets replies go again. */
  pausedUntil?: number;
  allowance?: Allowance;
  recheck?: Recheck;
};

export function grants({ db }: Server) {
  return db.collection('grants');
}
