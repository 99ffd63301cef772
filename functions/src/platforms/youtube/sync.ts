import * as v from 'valibot';
import { chunk } from '../../../../src/domain/lists';
import { DAY_MS } from '../../../../src/domain/time';
import type { SyncPage } from '../contract';
import { readEach, WebUrlSchema } from '../responses';
import { openCursor, walkNewestFirst, type Walk } from '../walk';
import type { YoutubeClient } from './client';
import { allReplies, CommentSchema, PLAIN_PAGES, watchUrl } from './comments';
import { addThread } from './thread';

const VIDEOS_PER_CALL = 50;
/** A new reply does not lift its thread, so rereads go this far into threads from before the backfill. */
const OLDER_THREAD_PAGES = 10;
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

const VideoSchema = v.object({
  id: v.string(),
  snippet: v.object({
    title: v.string(),
    thumbnails: v.optional(
      v.object({ medium: v.optional(v.object({ url: WebUrlSchema })) }),
    ),
  }),
});

type Videos = Partial<Record<string, { title: string; image?: string }>>;
type Cursor = {
  walk: Walk;
  /** Titles and reply counts are remembered because every lookup costs quota. */
  videos: Videos;
  longThreads: Partial<Record<string, number>>;
  rememberedSince: number;
};

async function learnVideos(
  client: YoutubeClient,
  videos: Videos,
  videoIds: string[],
): Promise<void> {
  for (const ids of chunk(
    [...new Set(videoIds)].filter(id => !videos[id]),
    VIDEOS_PER_CALL,
  )) {
    const { entries } = await client.list('videos', VideoSchema, {
      part: 'snippet',
      id: ids.join(','),
    });
    for (const id of ids) {
      const snippet = entries.find(video => video.id === id)?.snippet;
      videos[id] = {
        title: snippet?.title ?? 'Unavailable video',
        image: snippet?.thumbnails?.medium?.url,
      };
    }
  }
}

export async function* fetchComments(
  client: YoutubeClient,
  channelId: string,
  stored: string | null,
  now: number,
): AsyncGenerator<SyncPage> {
  const cursor = openCursor<Cursor>(stored, now, {
    walk: {},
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

  async function listThreads(pageToken?: string) {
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

  for await (const { entries, walk } of walkNewestFirst(
    cursor.walk,
    now,
    listThreads,
    OLDER_THREAD_PAGES,
  )) {
    await learnVideos(
      client,
      cursor.videos,
      entries.flatMap(thread => thread.snippet.videoId ?? []),
    );
    const page: Omit<SyncPage, 'cursor'> = { items: [], ownReplies: [] };
    for (const { id, snippet, replies: inline } of entries) {
      let replies = readEach(CommentSchema, inline?.comments ?? []);
      if (replies.length < snippet.totalReplyCount) {
        replies =
          cursor.longThreads[id] === snippet.totalReplyCount
            ? []
            : await allReplies(client, id);
        cursor.longThreads[id] = snippet.totalReplyCount;
      }
      const { videoId = '' } = snippet;
      const video = cursor.videos[videoId];
      addThread(page, channelId, {
        top: snippet.topLevelComment,
        replies,
        canReply: snippet.canReply,
        subject: video && {
          id: videoId,
          kind: 'video',
          url: watchUrl(videoId),
          ...video,
        },
      });
    }
    yield {
      ...page,
      items: page.items.filter(item => item.createdAt >= cursor.horizon),
      cursor: JSON.stringify({ ...cursor, walk }),
    };
  }
}
