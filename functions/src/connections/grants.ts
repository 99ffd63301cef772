import type { Server } from '../server';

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
};

export function grants({ db }: Server) {
  return db.collection('grants');
}
