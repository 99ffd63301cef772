import * as v from 'valibot';
import { chunk } from '../../../../src/domain/lists';
import type { Message } from '../../../../src/domain/records/inboxItem';
import type { StillThere } from '../contract';
import { InstantSchema, UnreadableSchema, WebUrlSchema } from '../responses';
import type { YoutubeClient } from './client';

const COMMENTS_PER_CALL = 50;

export const PLAIN_PAGES = { maxResults: 100, textFormat: 'plainText' };

export const CommentSchema = v.pipe(
  v.object({
    id: v.string(),
    snippet: v.object({
      authorDisplayName: v.optional(v.string(), ''),
      authorProfileImageUrl: WebUrlSchema,
      authorChannelId: v.optional(v.object({ value: v.string() })),
      textDisplay: v.string(),
      textOriginal: v.optional(v.string()),
      publishedAt: InstantSchema,
    }),
  }),
  v.transform(
    ({ id, snippet }): Message => ({
      externalId: id,
      authorId: snippet.authorChannelId?.value ?? id,
      authorHandle: snippet.authorDisplayName,
      authorName: snippet.authorDisplayName || 'A viewer',
      authorAvatar: snippet.authorProfileImageUrl,
      text: snippet.textOriginal ?? snippet.textDisplay,
      createdAt: snippet.publishedAt,
    }),
  ),
);

export function watchUrl(videoId: string, commentId?: string): string {
  return `https://www.youtube.com/watch?${new URLSearchParams({
    v: videoId,
    ...(commentId && { lc: commentId }),
  })}`;
}

export async function allReplies(
  client: YoutubeClient,
  threadId: string,
): Promise<Message[]> {
  const replies: Message[] = [];
  let pageToken: string | undefined;
  do {
    const page = await client.list('comments', CommentSchema, {
      part: 'snippet',
      parentId: threadId,
      pageToken,
      ...PLAIN_PAGES,
    });
    replies.push(...page.entries);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return replies;
}

export async function lookUpComments(
  client: YoutubeClient,
  externalIds: string[],
  perCall = COMMENTS_PER_CALL,
): Promise<StillThere[]> {
  const found: StillThere[] = [];
  for (const ids of chunk(externalIds, perCall)) {
    const { entries, isMissing } = await client.list(
      'comments',
      v.union([CommentSchema, UnreadableSchema]),
      { part: 'snippet', id: ids.join(','), textFormat: 'plainText' },
    );
    // One missing comment may have the whole call refused, which says nothing of the others.
    found.push(
      ...(isMissing && ids.length > 1
        ? await lookUpComments(client, ids, Math.ceil(ids.length / 2))
        : entries),
    );
  }
  return found;
}
