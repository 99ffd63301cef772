import { SECOND_MS } from '../../../src/domain/time';
import type { Lease } from '../connections/lease';
import type { PlatformInbox } from '../platforms/contract';
import type { Server } from '../server';
import { pageWriter } from './storePage';

/** A long sync gives up its lease this often, so a reply never waits behind a backfill. */
export const SLICE_MS = 8 * SECOND_MS;
/** More than a sync with nothing new reads, or one on a slow platform would never finish. */
const FEWEST_PAGES = 3;

/** Stores each page while the next is fetched, and moves `progress.cursor` past what is stored. */
export async function readPages(
  server: Server,
  lease: Lease,
  inbox: PlatformInbox,
  progress: { cursor: string | null },
): Promise<'unchanged' | 'caughtUp' | 'outOfTime'> {
  const deadline = server.clock.now() + SLICE_MS;
  const store = pageWriter(server, lease);
  let storing: Promise<unknown> | undefined;
  let count = 0;
  let hasMoved = false;
  try {
    for await (const page of inbox.fetchSince(progress.cursor)) {
      await storing;
      storing = store(page).then(() => (progress.cursor = page.cursor));
      // Its failure is met at the next await.
      storing.catch(() => {});
      hasMoved ||= !page.isUnchanged;
      if (++count >= FEWEST_PAGES && server.clock.now() > deadline) {
        return 'outOfTime';
      }
    }
    return hasMoved ? 'caughtUp' : 'unchanged';
  } finally {
    await storing;
  }
}
