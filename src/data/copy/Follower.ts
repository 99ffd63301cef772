import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import { traitsOf } from '../../domain/records/collections';
import { MINUTE_MS } from '../../domain/time';
import type { Run } from '../whileOnline';
import type { Dated } from './Collection';
import { readRecord } from './readRecord';
import type { Replica } from './Replica';

/** Timestamps are not commit order, so each listener starts this far back. */
export const WATERMARK_MARGIN_MS = MINUTE_MS;
const FIRST_PAGE = 50;
const LATER_PAGE = 1000;

export type Source = {
  db: Firestore;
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

const timeOf = (doc: QueryDocumentSnapshot): number =>
  doc.get('updatedAt').toMillis();

/**
 * Firestore holds a listener's whole result and may send it all again, so a long one is left behind.
 * Recent changes then have to be reread, which only a full page of them is worth.
 */
function endOfLongResult({ size, docs }: QuerySnapshot) {
  const last = docs.at(-1);
  const isRecent = last && timeOf(last) > Date.now() - WATERMARK_MARGIN_MS;
  return size >= (isRecent ? LATER_PAGE : FIRST_PAGE) ? last : undefined;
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
    const { keep } = traitsOf(this.replica.name);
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
    this.listen(keep && from > 0 ? await this.readBacklog(changed) : changed);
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

  private moveBeyond(last: QueryDocumentSnapshot, changed: Query): Query {
    this.edges.push(timeOf(last));
    return query(changed, startAfter(last));
  }

  /** A listener delivers all or nothing, so a long backlog is read in pages. Gives the query for the rest. */
  private async readBacklog(changed: Query): Promise<Query> {
    let rest = changed;
    while (this.run.isCurrent()) {
      const page = query(rest, limit(LATER_PAGE));
      if ((await getCountFromServer(page)).data().count < LATER_PAGE) {
        break;
      }
      const { docs } = await getDocsFromServer(page);
      const last = docs.at(-1);
      if (!last || !this.run.isCurrent()) {
        break;
      }
      this.take(docs);
      rest = this.moveBeyond(last, rest);
    }
    return rest;
  }

  /** Draws the newest page first and fills in behind it. True if that one page was everything. */
  private async fill(keep: number): Promise<boolean> {
    const newest = query(
      recordsQuery(this.source, this.replica),
      orderBy('createdAt', 'desc'),
    );
    let last: QueryDocumentSnapshot | undefined;
    for (let count = 0; count < keep; ) {
      const size = last ? Math.min(LATER_PAGE, keep - count) : FIRST_PAGE;
      const { docs } = await getDocsFromServer(
        query(newest, ...(last ? [startAfter(last)] : []), limit(size)),
      );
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

  private take(docs: QueryDocumentSnapshot[], removedIds: string[] = []): void {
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
