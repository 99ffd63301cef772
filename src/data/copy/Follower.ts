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
import type { Runtime } from '../runtime';
import type { Run } from '../whileOnline';
import type { Dated } from './Collection';
import { FULL_PAGE, pagesOf, SHORT_PAGE, type PagedDocument } from './pages';
import { readRecord, type Fetched } from './readRecord';
import type { Replica } from './Replica';

/** Timestamps are not commit order, so each listener starts this far back. */
export const WATERMARK_MARGIN_MS = MINUTE_MS;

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

const isRecent = (doc: Fetched) =>
  timeOf(doc) > Date.now() - WATERMARK_MARGIN_MS;

/**
 * Firestore holds a listener's whole result and may send it all again, so a long one is left behind.
 * Recent changes then have to be reread, which only a full page of them is worth.
 */
function endOfLongResult({ size, docs }: QuerySnapshot) {
  const last = docs.at(-1);
  return last && size >= (isRecent(last) ? FULL_PAGE : SHORT_PAGE)
    ? last
    : undefined;
}

/** Brings one replica up to date and keeps it so, for as long as one connection lasts. */
export class Follower {
  isCaughtUp = false;
  /** The latest server time seen on any document. */
  latestUpdate = 0;
  /** The times, in order, behind which it has stopped looking. A write can still commit behind a recent one. */
  readonly edges: number[] = [];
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
    const { keep, personal } = traitsOf(this.replica.name);
    let from = this.replica.watermark;
    if (from === 0 && keep && !(await this.fill(keep))) {
      from = ((await startedAt) ?? 0) - WATERMARK_MARGIN_MS;
    }
    const changed = query(
      recordsQuery(this.source, this.replica),
      where('updatedAt', '>', Timestamp.fromMillis(from)),
      orderBy('updatedAt'),
      orderBy(documentId()),
    );
    // Looking for a backlog costs a read, so a collection that changes little does it only in a full load.
    const mayHaveBacklog = keep ? from > 0 : from === 0 && !personal;
    this.listen(
      mayHaveBacklog ? await this.readBacklog(from, changed) : changed,
    );
  }

  stop = (): void => this.unsubscribe?.();

  private listen(changed: Query): void {
    if (this.run.isCurrent()) {
      this.unsubscribe = onSnapshot(
        changed,
        { includeMetadataChanges: true },
        snapshot => this.onSnapshot(snapshot),
        this.run.restart,
      );
    }
  }

  private moveBeyond(last: Fetched, changed: Query): Query {
    this.edges.push(timeOf(last));
    const { seconds, nanoseconds } = last.get('updatedAt');
    return query(
      changed,
      startAfter(new Timestamp(seconds, nanoseconds), last.id),
    );
  }

  /** A listener delivers all or nothing, so a long backlog is read in pages. Gives the query for the rest. */
  private async readBacklog(from: number, changed: Query): Promise<Query> {
    const pages = pagesOf(this.source, this.replica.name);
    let rest = changed;
    let last: PagedDocument | undefined;
    for (let isFull = true; isFull; ) {
      const docs = await pages.changedSince(from, last);
      if (!this.run.isCurrent()) {
        break;
      }
      this.take(docs);
      isFull = docs.length === FULL_PAGE;
      last = docs.filter(doc => isFull || !isRecent(doc)).at(-1);
      rest = last ? this.moveBeyond(last, rest) : rest;
    }
    return rest;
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
    const last = endOfLongResult(snapshot);
    this.isCaughtUp = !last;
    this.replica.collection.loadState.set('ready');
    if (last) {
      this.stop();
      this.listen(this.moveBeyond(last, snapshot.query));
    }
  }
}
