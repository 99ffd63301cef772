import * as v from 'valibot';
import { DAY_MS } from '../../../../src/domain/time';
import type { SyncPage } from '../contract';
import { readEach } from '../responses';
import { openCursor, walkNewestFirst, type Walk } from '../walk';
import type { YoutubeClient } from './client';
import { allReplies, CommentSchema, PLAIN_PAGES } from './comments';
import { takeTurn, withNewTurn, type Rotation } from './rotation';
import { addThread } from './thread';
import { learnVideos, videoSubject, type Videos } from './videos';

/** A new reply does not lift its thread, so rereads go this far into threads from before the backfill. */
const OLDER_THREAD_PAGES = 5;
const REMEMBER_MS = 3 * DAY_MS;

const ThreadSchema = v.object({
  id: v.string(),
  snippet: v.object({
    videoId: v.optional(v.string()),
    canReply: v.optional(v.boolean(), true),
    totalReplyCount: v.optional(v.number(), 0),
    topLevelComment: CommentSchema,
  }),
  replies: v.optional(v.object({ comments: v.array(v.unknown()) })),
});

type Cursor = {
  horizon: number;
  walk: Walk;
  rotation: Rotation;
  /** Titles and reply counts are remembered because every lookup costs quota. */
  videos: Videos;
  longThreads: Partial<Record<string, number>>;
  rememberedSince: number;
};

async function listThreads(
  client: YoutubeClient,
  channelId: string,
  pageToken?: string,
) {
  const page = await client.list('commentThreads', ThreadSchema, {
    part: 'snippet,replies',
    allThreadsRelatedToChannelId: channelId,
    order: 'time',
    pageToken,
    ...PLAIN_PAGES,
  });
  return {
    ...page,
    oldestAt: page.entries.at(-1)?.snippet.topLevelComment.createdAt,
  };
}

/** Fetches the replies and titles that a listing leaves out, and notes them in the cursor. */
async function pageOf(
  client: YoutubeClient,
  channelId: string,
  { horizon, videos, longThreads }: Cursor,
  listed: v.InferOutput<typeof ThreadSchema>[],
) {
  const threads = [];
  const counts: Cursor['longThreads'] = {};
  for (const { id, snippet, replies: inline } of listed) {
    const {
      topLevelComment: top,
      totalReplyCount,
      canReply,
      videoId,
    } = snippet;
    let replies = readEach(CommentSchema, inline?.comments ?? []);
    if (replies.length < totalReplyCount) {
      replies =
        longThreads[id] === totalReplyCount ? [] : await allReplies(client, id);
      counts[id] = totalReplyCount;
    }
    if ([top, ...replies].some(({ createdAt }) => createdAt >= horizon)) {
      threads.push({ top, replies, canReply, videoId });
    }
  }
  await learnVideos(
    client,
    videos,
    threads.flatMap(thread => thread.videoId ?? []),
  );
  // Only now, or a refusal on the way would leave unstored replies counted as read.
  Object.assign(longThreads, counts);

  const page: Omit<SyncPage, 'cursor'> = { items: [], ownReplies: [] };
  for (const thread of threads) {
    addThread(page, channelId, thread, videoSubject(videos, thread.videoId));
  }
  return {
    ...page,
    items: page.items.filter(item => item.createdAt >= horizon),
  };
}

export async function* fetchComments(
  client: YoutubeClient,
  channelId: string,
  stored: string | null,
  now: number,
): AsyncGenerator<SyncPage> {
  const cursor: Cursor = openCursor(stored, now, {
    walk: {},
    rotation: { units: 0 },
    videos: {},
    longThreads: {},
    rememberedSince: now,
  });
  // Titles change, and a deleted reply can hide a new one behind the same count.
  if (now - cursor.rememberedSince >= REMEMBER_MS) {
    Object.assign(cursor, {
      videos: {},
      longThreads: {},
      rememberedSince: now,
    });
  }

  for await (const {
    entries,
    walk,
    isUnchanged,
    unreadFrom,
  } of walkNewestFirst(
    cursor.walk,
    now,
    pageToken => listThreads(client, channelId, pageToken),
    OLDER_THREAD_PAGES,
  )) {
    const page = await pageOf(client, channelId, cursor, entries);
    cursor.walk = walk;
    if (unreadFrom) {
      cursor.rotation = withNewTurn(cursor.rotation, unreadFrom);
    }
    yield { isUnchanged, cursor: JSON.stringify(cursor), ...page };
  }

  async function readOlder(pageToken: string) {
    const spentBefore = client.unitsSpent();
    const { entries, nextPageToken } = await listThreads(
      client,
      channelId,
      pageToken,
    );
    const page = await pageOf(client, channelId, cursor, entries);
    return { page, nextPageToken, cost: client.unitsSpent() - spentBefore };
  }

  for await (const { page, rotation } of takeTurn(cursor.rotation, readOlder)) {
    cursor.rotation = rotation;
    yield {
      items: [],
      ownReplies: [],
      cursor: JSON.stringify(cursor),
      ...page,
    };
  }
}
