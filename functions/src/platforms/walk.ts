import { BACKFILL_MS } from '../../../src/domain/limits';
import { HOUR_MS } from '../../../src/domain/time';
import { hashId } from '../store/documents';
import { isKind } from './errors';

/** Listings lag and clocks differ, so each walk rereads this much. */
const OVERLAP_MS = HOUR_MS;
/** How often a walk rereads the whole backfill window, for edits and late arrivals. */
const REREAD_EVERY_MS = 8 * HOUR_MS;
/** A page that is always refused must not have the pages above it read over and over. */
const RESTART_GAP_MS = HOUR_MS;

type Run = {
  floor: number;
  startedAt: number;
  isReread: boolean;
  /** How many more pages to read once the floor is passed. */
  extraPages: number;
  pageToken?: string;
  restartedAt?: number;
};

export type Walk = {
  caughtUpAt?: number;
  rereadAt?: number;
  firstPage?: { hash: string; oldestAt?: number };
  unfinished?: Run;
};

export type Listing<Entry> = {
  entries: Entry[];
  oldestAt?: number;
  nextPageToken?: string;
};

type Step<Entry> = {
  entries: Entry[];
  /** The state to resume from once this page is stored. */
  walk: Walk;
  /** The whole listing is as the last walk left it. */
  isUnchanged: boolean;
  /** The token of the page before which a reread has just stopped. */
  unreadFrom?: string;
};

function newRun(walk: Walk, now: number, extraPages: number): Run {
  const sinceLastWalk = (walk.caughtUpAt ?? now) - OVERLAP_MS;
  return now - (walk.rereadAt ?? 0) >= REREAD_EVERY_MS
    ? {
        startedAt: now,
        isReread: true,
        floor: Math.min(sinceLastWalk, now - BACKFILL_MS),
        extraPages,
      }
    : { startedAt: now, isReread: false, floor: sinceLastWalk, extraPages: 0 };
}

/** Reads a newest-first listing that has no "since", back to where the last walk began. */
export async function* walkNewestFirst<Entry>(
  from: Walk,
  now: number,
  list: (pageToken?: string) => Promise<Listing<Entry>>,
  pagesPastBackfill = 0,
): AsyncGenerator<Step<Entry>> {
  let run: Run | undefined =
    from.unfinished ?? newRun(from, now, pagesPastBackfill);
  let { firstPage } = from;
  while (run) {
    let listing: Listing<Entry>;
    try {
      listing = await list(run.pageToken);
    } catch (error) {
      if (
        !run.pageToken ||
        !isKind(error, 'refused') ||
        now - (run.restartedAt ?? 0) < RESTART_GAP_MS
      ) {
        throw error;
      }
      // Page tokens expire. Starting again with the same floor skips nothing.
      run = { ...run, pageToken: undefined, restartedAt: now };
      firstPage = undefined;
      continue;
    }

    const { entries, oldestAt, nextPageToken } = listing;
    let isKnown = false;
    let hasMoved = true;
    if (!run.pageToken) {
      // A quiet account's first page is the same every time, and need not be compared with Firestore.
      const hash = hashId(JSON.stringify(entries));
      isKnown = !run.isReread && hash === firstPage?.hash;
      hasMoved =
        !isKnown || oldestAt === undefined || oldestAt !== firstPage?.oldestAt;
      firstPage = { hash, oldestAt };
    }

    const extraPages: number =
      run.extraPages - Number((oldestAt ?? Infinity) < run.floor);
    const walk: Walk =
      hasMoved &&
      extraPages >= 0 &&
      nextPageToken &&
      nextPageToken !== run.pageToken
        ? {
            ...from,
            firstPage,
            unfinished: { ...run, extraPages, pageToken: nextPageToken },
          }
        : {
            firstPage,
            caughtUpAt: run.startedAt,
            rereadAt: run.isReread ? run.startedAt : from.rereadAt,
          };
    yield {
      entries: isKnown ? [] : entries,
      walk,
      isUnchanged: isKnown && !walk.unfinished,
      unreadFrom: run.isReread && !walk.unfinished ? nextPageToken : undefined,
    };
    run = walk.unfinished;
  }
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
