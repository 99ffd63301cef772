import * as v from 'valibot';
import type { Params } from '../../outbound/http';
import { InstantSchema, readEach } from '../responses';
import type { MastodonClient, Self } from './client';

type Feed = { path: string; query: Params };

export type FeedPosition = {
  newestId?: string;
  /** Set until the first read has reached back to the horizon. */
  backfillBelowId?: string;
};

const PlaceSchema = v.object({
  id: v.string(),
  created_at: v.fallback(InstantSchema, Infinity),
});

export const NOTIFICATIONS: Feed = {
  path: 'notifications',
  // Direct messages from strangers are filtered unless asked for.
  query: { 'types[]': ['mention', 'quote'], include_filtered: true, limit: 80 },
};

export function ownStatuses(self: Self): Feed {
  return {
    path: `accounts/${encodeURIComponent(self.id)}/statuses`,
    query: { exclude_reblogs: true, limit: 40 },
  };
}

/** Reads a new feed back to `horizon`, newest first, and a known one forward from its position. */
export async function* readFeed(
  client: MastodonClient,
  feed: Feed,
  from: FeedPosition,
  horizon: number,
): AsyncGenerator<{ entries: unknown[]; position: FeedPosition }> {
  async function page(bound: Params) {
    const entries = await client(feed.path, v.array(v.unknown()), {
      query: { ...feed.query, ...bound },
    });
    const places = readEach(PlaceSchema, entries);
    return { entries, newest: places[0], oldest: places.at(-1) };
  }

  let { newestId, backfillBelowId } = from;
  while (newestId) {
    const { entries, newest } = await page({ min_id: newestId });
    // Some servers answer `min_id` with the newest page again.
    if (!newest || newest.id === newestId) {
      break;
    }
    newestId = newest.id;
    yield { entries, position: { newestId, backfillBelowId } };
  }

  while (!newestId || backfillBelowId) {
    const { entries, newest, oldest } = await page({ max_id: backfillBelowId });
    newestId ??= newest?.id;
    backfillBelowId =
      oldest && oldest.id !== backfillBelowId && oldest.created_at >= horizon
        ? oldest.id
        : undefined;
    yield { entries, position: { newestId, backfillBelowId } };
    if (!newest) {
      return;
    }
  }
}
