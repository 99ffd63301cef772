import { onSnapshotsInSync } from 'firebase/firestore';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '../../domain/records/collections';
import { keepTrying } from '../../utils/waiting';
import type { Effect } from '../outbox/action';
import { copyPrefix, STORAGE_DAMAGED, STORAGE_FULL } from '../storage';
import type { UserData } from '../UserData';
import { whileOnline, type Run } from '../whileOnline';
import type { Collection, Dated } from './Collection';
import { Follower, type Source } from './Follower';
import { Replica } from './Replica';
import { expectEffects, showOutbox } from './showOutbox';
import { Watermarks } from './Watermarks';

const SAVE_DELAY_MS = 300;

const connectionIdOf = (record: Dated) =>
  (record as { connectionId?: string }).connectionId ?? '';

/** The phone's copy of one workspace: read from storage, drawn, then kept current. */
export class WorkspaceCopy {
  /** Resolves once storage has been read. */
  readonly loaded: Promise<void>;
  private readonly replicas: Record<CollectionName, Replica>;
  private readonly vanishedConnections = new Set<string>();
  private readonly closers: (() => void)[];
  private followers: Follower[] = [];
  private saveTimer?: ReturnType<typeof setTimeout>;
  private saving = Promise.resolve();
  private state: 'open' | 'following' | 'closed' = 'open';

  constructor(readonly user: UserData, readonly workspaceId: string) {
    const { storage } = user.runtime.device;
    const replicas = COLLECTION_NAMES.map(
      name => new Replica(name, storage, copyPrefix(user.userId, workspaceId)),
    );
    this.replicas = Object.fromEntries(
      replicas.map(replica => [replica.name, replica]),
    ) as Record<CollectionName, Replica>;
    this.loaded = Promise.all(replicas.map(replica => replica.load())).then(
      wereIntact => {
        if (wereIntact.includes(false)) {
          user.storageProblem.set(STORAGE_DAMAGED);
        }
        this.settleAcceptedSends();
      },
    );
    this.closers = showOutbox(user.outbox, this.source, this.replicas);
  }

  collection<Name extends CollectionName>(
    name: Name,
  ): Collection<RecordOf<Name>> {
    return this.replicas[name].collection as unknown as Collection<
      RecordOf<Name>
    >;
  }

  /** Starts listening. Call it once the workspace is known to exist. */
  async follow(): Promise<void> {
    await this.loaded;
    if (this.state === 'open') {
      this.state = 'following';
      this.closers.push(
        whileOnline(this.user.runtime.online, run => this.connect(run)),
      );
    }
  }

  /** Whether every collection has been heard from since the phone last connected. */
  isCaughtUp(): boolean {
    return (
      this.followers.length > 0 &&
      this.followers.every(follower => follower.isCaughtUp)
    );
  }

  /** For a call made outside the outbox: what this returns shows `effects` once the call has succeeded. */
  expect(effects: Effect[]): () => void {
    return expectEffects(this.source, this.replicas, effects);
  }

  close(): Promise<void> {
    this.closers.splice(0).forEach(close => close());
    const saved = this.save();
    this.state = 'closed';
    return saved;
  }

  private get source(): Source {
    const { user, workspaceId } = this;
    return {
      db: user.runtime.db,
      pagesDb: user.runtime.pagesDb,
      userId: user.userId,
      workspaceId,
      receive: (...received) => this.receive(...received),
    };
  }

  private connect(run: Run): (() => void)[] {
    const { db, api } = this.user.runtime;
    const followers = Object.values(this.replicas).map(
      replica => new Follower(this.source, replica, run),
    );
    this.followers = followers;
    const watermarks = new Watermarks(followers, run);
    const beganAt = Date.now();
    const advance = () => {
      watermarks.advance();
      this.saveSoon();
    };
    const startedAt = keepTrying(async () => {
      const { serverTime } = await api('sync.open', {
        workspaceId: this.workspaceId,
      });
      watermarks.startedAt = serverTime - Math.max(0, Date.now() - beganAt);
      advance();
      return watermarks.startedAt;
    }, run.isCurrent);

    followers.forEach(follower => follower.start(startedAt).catch(run.restart));
    return [
      onSnapshotsInSync(db, () => {
        advance();
        this.settleAcceptedSends();
      }),
      watermarks.stop,
      ...followers.map(follower => follower.stop),
    ];
  }

  private receive(
    replica: Replica,
    records: Dated[],
    removedIds: string[],
  ): void {
    const isOrphan = (record: Dated) =>
      this.vanishedConnections.has(connectionIdOf(record));
    replica.receive(
      records.filter(record => !isOrphan(record)),
      removedIds,
    );
    if (replica.name === 'connections' && removedIds.length > 0) {
      // The server deletes a connection's records outright. Its own tombstone speaks for them all.
      for (const connectionId of removedIds) {
        this.vanishedConnections.add(connectionId);
        void this.user.local.clearUnder(`${this.workspaceId}/${connectionId}/`);
      }
      for (const other of Object.values(this.replicas)) {
        other.receive(
          [],
          [...other.collection.confirmed.values()]
            .filter(isOrphan)
            .map(record => record.id),
        );
      }
    }
    this.saveSoon();
  }

  /** A send whose reply has come from the server was accepted, even if every answer to the call was lost. */
  private settleAcceptedSends(): void {
    const { outbox } = this.user;
    for (const { id } of outbox.actions.get()) {
      if (this.collection('replies').confirmed.has(id)) {
        void outbox.remove(id);
      }
    }
  }

  private saveSoon(): void {
    this.saveTimer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
  }

  /** One write for all collections, so a watermark is never stored without its records. */
  save(): Promise<void> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    if (this.state === 'closed') {
      return this.saving;
    }
    const replicas = Object.values(this.replicas);
    this.saving = this.saving.then(async () => {
      const writes = replicas.flatMap(replica => replica.takeWrites());
      try {
        if (writes.length > 0) {
          await this.user.runtime.device.storage.multiSet(writes);
        }
      } catch {
        this.user.storageProblem.set(STORAGE_FULL);
        await Promise.all(replicas.map(replica => replica.forgetStorage()));
      }
    });
    return this.saving;
  }
}
