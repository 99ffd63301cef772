import {
  collection,
  documentId,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { traitsOf } from '../../domain/records/collections';
import { MINUTE_MS } from '../../domain/time';
import { pause } from '../../utils/waiting';
import type { Runtime } from '../runtime';
import type { Run } from '../whileOnline';
import type { Dated } from './Collection';
import {
  cursorOf,
  FULL_PAGE,
  pagesOf,
  SHORT_PAGE,
  type PagedDocument,
} from './pages';
import { readRecord, type Fetched } from './readRecord';
import type { Replica } from './Replica';

/** Timestamps are not commit order, so each listener starts this far back. */
export const WATERMARK_MARGIN_MS = MINUTE_MS;
/** A burst is over when it adds less than a short page in this time. */
const BURST_GAP_MS = 2_000;

export type Source = Pick<Runtime, 'db' | 'pagesDb'> & {
  userId: string;
  workspaceId: string;
  receive(replica: Replica, records: Dated[], removedIds: string[]): void;
};

function recordsQuery(
  { db, userId, workspaceId }: Source,
  { name }: Replica,
): Query {
  const all = collection(db, 'workspaces', workspaceId, name);
  return traitsOf(name).personal
    ? query(all, where('ownerId', '==', userId))
    : all;
}

const timeOf = (doc: Fetched): number => doc.get('updatedAt').toMillis();

/** Brings one replica up to date and keeps it so, for as long as one connection lasts. */
export class Follower {
  isCaughtUp = false;
  /** The latest server time seen on any document. */
  latestUpdate = 0;
  /** The times, in order, behind which it has stopped looking. A write can still commit behind a recent one. */
  readonly edges: number[] = [];
  /** Changes are wanted from this time on, or from behind `last` once there is one. */
  private from = 0;
  private last?: Fetched;
  private unsubscribe?: () => void;
  /** In a full load, the records held from before that the server has not mentioned yet. */
  private readonly unconfirmedIds: Set<string>;

  constructor(
    private readonly source: Source,
    readonly replica: Replica,
    private readonly run: Run,
  ) {
    this.unconfirmedIds = new Set(
      replica.watermark === 0 ? replica.collection.confirmed.keys() : [],
    );
  }

  /** `startedAt` resolves to the server's time when this connection began. */
  async start(startedAt: Promise<number | undefined>): Promise<void> {
    const { keep } = traitsOf(this.replica.name);
    this.from = this.replica.watermark;
    if (this.from === 0 && keep && !(await this.fill(keep))) {
      this.from = ((await startedAt) ?? 0) - WATERMARK_MARGIN_MS;
    }
    await this.readBacklog();
    this.listen();
  }

  stop = (): void => this.unsubscribe?.();

  private listen(): void {
    if (this.run.isCurrent()) {
      this.unsubscribe = onSnapshot(
        query(
          recordsQuery(this.source, this.replica),
          where('updatedAt', '>', Timestamp.fromMillis(this.from)),
          orderBy('updatedAt'),
          orderBy(documentId()),
          ...(this.last ? [startAfter(...cursorOf(this.last, Timestamp))] : []),
        ),
        { includeMetadataChanges: true },
        snapshot => this.onSnapshot(snapshot),
        this.run.restart,
      );
    }
  }

  private moveBeyond(docs: Fetched[]): void {
    const last = docs.at(-1);
    if (last) {
      this.last = last;
      this.edges.push(timeOf(last));
    }
  }

  /** False if too little was waiting to be read in pages. */
  private async readBacklog(): Promise<boolean> {
    const { name } = this.replica;
    const before = this.last;
    let hasMore = !!traitsOf(name).comesInBulk;
    while (hasMore && this.run.isCurrent()) {
      const docs = await pagesOf(this.source, name).changedSince(
        this.from,
        this.last,
      );
      if (this.run.isCurrent()) {
        this.take(docs);
        this.moveBeyond(docs);
      }
      hasMore = docs.length === FULL_PAGE;
    }
    return this.last !== before;
  }

  private async sitOutBurst(): Promise<void> {
    do {
      await pause(BURST_GAP_MS);
    } while (await this.readBacklog());
    this.listen();
  }

  /** Draws the newest page first and fills in behind it. True if that one page was everything. */
  private async fill(keep: number): Promise<boolean> {
    const pages = pagesOf(this.source, this.replica.name);
    let last: PagedDocument | undefined;
    for (let count = 0; count < keep; ) {
      const size = last ? Math.min(FULL_PAGE, keep - count) : SHORT_PAGE;
      const docs = await pages.newest(size, last);
      if (!this.run.isCurrent()) {
        break;
      }
      this.take(docs);
      const { loadState } = this.replica.collection;
      if (docs.length > 0 && loadState.get() === 'loading') {
        loadState.set('partial');
      }
      if (docs.length < size) {
        return !last;
      }
      count += size;
      last = docs.at(-1);
    }
    return false;
  }

  private take(docs: Fetched[], removedIds: string[] = []): void {
    const records: Dated[] = [];
    for (const snapshot of docs) {
      const record = readRecord(this.replica.schema, snapshot);
      if (record) {
        records.push(record);
      } else if (snapshot.get('deleted')) {
        removedIds.push(snapshot.id);
      }
      this.unconfirmedIds.delete(snapshot.id);
    }
    this.source.receive(this.replica, records, removedIds);
  }

  private onSnapshot(snapshot: QuerySnapshot): void {
    if (snapshot.metadata.fromCache) {
      // Firestore would bill the old query again in full, so listen anew from the watermark.
      if (this.isCaughtUp && !snapshot.empty) {
        this.run.restart();
      }
      this.isCaughtUp = false;
      return;
    }
    const changes = this.isCaughtUp
      ? snapshot.docChanges()
      : snapshot.docs.map(doc => ({ type: 'added', doc }));
    const present = changes
      .filter(change => change.type !== 'removed')
      .map(change => change.doc);
    this.take(
      present,
      changes
        .filter(change => change.type === 'removed')
        .map(change => change.doc.id),
    );
    this.source.receive(this.replica, [], [...this.unconfirmedIds]);
    this.unconfirmedIds.clear();
    this.latestUpdate = present.reduce(
      (latest, doc) => Math.max(latest, timeOf(doc)),
      this.latestUpdate,
    );
    this.isCaughtUp = snapshot.size < SHORT_PAGE;
    this.replica.collection.loadState.set('ready');
    // Firestore holds a listener's whole result and may send it all again, so a long one is left behind.
    if (!this.isCaughtUp) {
      this.stop();
      this.moveBeyond(snapshot.docs);
      this.sitOutBurst().catch(this.run.restart);
    }
  }
}
