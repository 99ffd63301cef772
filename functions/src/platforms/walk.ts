import { BACKFILL_MS } from '../../../src/domain/limits';
import { HOUR_MS } from '../../../src/domain/time';
import { hashId } from '../store/documents';

/** Listings lag and clocks differ, so each walk rereads this much. */
const OVERLAP_MS = HOUR_MS;
/** How often a walk rereads the whole backfill window, for edits and late arrivals. */
const REREAD_EVERY_MS = 8 * HOUR_MS;

export type Walk = {
  caughtUpAt?: number;
  rereadAt?: number;
  firstPageHash?: string;
  unfinished?: {
    pageToken: string;
    floor: number;
    startedAt: number;
    isReread: boolean;
  };
};

export type Listing<Entry> = {
  entries: Entry[];
  oldestAt?: number;
  nextPageToken?: string;
};

export function startsReread(walk: Walk, now: number): boolean {
  return !walk.unfinished && now - (walk.rereadAt ?? 0) >= REREAD_EVERY_MS;
}

/**
 * Reads a newest-first listing that has no "since", back to where the last walk began.
 * Each page comes with the state to resume from once that page is stored.
 */
export async function* walkNewestFirst<Entry>(
  from: Walk,
  now: number,
  list: (pageToken?: string) => Promise<Listing<Entry>>,
): AsyncGenerator<{ entries: Entry[]; walk: Walk }> {
  const sinceLastWalk = (from.caughtUpAt ?? now) - OVERLAP_MS;
  const isReread = startsReread(from, now);
  const run = from.unfinished ?? {
    floor: isReread
      ? Math.min(sinceLastWalk, now - BACKFILL_MS)
      : sinceLastWalk,
    startedAt: now,
    isReread,
  };

  let walk = from;
  do {
    const isFirstPage = !walk.unfinished;
    const {
      entries,
      oldestAt = Infinity,
      nextPageToken,
    } = await list(walk.unfinished?.pageToken);
    const firstPageHash = isFirstPage
      ? hashId(JSON.stringify(entries))
      : walk.firstPageHash;
    // A quiet account's first page is the same every time, and need not be compared with Firestore.
    const isUnchanged =
      isFirstPage && !run.isReread && firstPageHash === walk.firstPageHash;
    walk =
      nextPageToken && oldestAt >= run.floor
        ? {
            ...walk,
            firstPageHash,
            unfinished: { ...run, pageToken: nextPageToken },
          }
        : {
            firstPageHash,
            caughtUpAt: run.startedAt,
            rereadAt: run.isReread ? run.startedAt : walk.rereadAt,
          };
    yield { entries: isUnchanged ? [] : entries, walk };
  } while (walk.unfinished);
}

/** Opens a stored cursor. `horizon` is the oldest time that the inbox takes items from. */
export function openCursor<Cursor extends object>(
  stored: string | null,
  now: number,
  initial: Cursor,
): Cursor & { horizon: number } {
  return {
    ...initial,
    horizon: now - BACKFILL_MS,
    ...JSON.parse(stored ?? '{}'),
  };
}
