// Firestore's full client indexes, sorts and tracks every document for listeners. A page needs none of that.
import {
  collection,
  documentId,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type { CollectionName } from '../../domain/records/collections';
import { MINUTE_MS } from '../../domain/time';
import { within } from '../../utils/waiting';
import type { Fetched } from './readRecord';

export const SHORT_PAGE = 50;
export const FULL_PAGE = 1000;
/** The lite client would wait for ever on a dead connection. */
const PAGE_TIMEOUT_MS = 2 * MINUTE_MS;

export type PagedDocument = QueryDocumentSnapshot;

/** A document's place among changes. Each client accepts only its own class of time. */
export function cursorOf(doc: Fetched, Time: typeof Timestamp): unknown[] {
  const { seconds, nanoseconds } = doc.get('updatedAt');
  return [new Time(seconds, nanoseconds), doc.id];
}

async function read(page: Query): Promise<PagedDocument[]> {
  return (await within(PAGE_TIMEOUT_MS, getDocs(page))).docs;
}

/** One of a workspace's collections, a page at a time. */
export function pagesOf(
  { pagesDb, workspaceId }: { pagesDb: Firestore; workspaceId: string },
  name: CollectionName,
) {
  const all = collection(pagesDb, 'workspaces', workspaceId, name);

  return {
    /** Newest first. Without `last`, it starts at `createdAt`. */
    newest: (
      size: number,
      last?: PagedDocument,
      createdAt = Number.MAX_SAFE_INTEGER,
    ) =>
      read(
        query(
          all,
          orderBy('createdAt', 'desc'),
          last ? startAfter(last) : startAt(createdAt),
          limit(size),
        ),
      ),

    /** Oldest change first. Empty if too few are waiting to be worth a request. */
    async changedSince(time: number, last?: Fetched) {
      const page = query(
        all,
        where('updatedAt', '>', Timestamp.fromMillis(time)),
        orderBy('updatedAt'),
        orderBy(documentId()),
        ...(last ? [startAfter(...cursorOf(last, Timestamp))] : []),
        limit(FULL_PAGE),
      );
      const { count } = (await within(PAGE_TIMEOUT_MS, getCount(page))).data();
      return count < SHORT_PAGE ? [] : read(page);
    },
  };
}
