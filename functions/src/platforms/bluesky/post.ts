import * as v from 'valibot';
import { chunk } from '../../../../src/domain/lists';
import type { Message } from '../../../../src/domain/records/inboxItem';
import { InstantSchema, readEach, WebUrlSchema } from '../responses';
import type { BlueskyClient } from './client';

export const POST_COLLECTION = 'app.bsky.feed.post';
const POSTS_PER_CALL = 25;

export const ActorSchema = v.object({
  did: v.string(),
  handle: v.string(),
  displayName: v.optional(v.string()),
  avatar: WebUrlSchema,
});

const StrongRefSchema = v.object({ uri: v.string(), cid: v.string() });
const ImagesSchema = v.optional(
  v.array(
    v.object({
      alt: v.string(),
      image: v.object({ ref: v.object({ $link: v.string() }) }),
    }),
  ),
);

export const RecordSchema = v.object({
  text: v.string(),
  reply: v.optional(
    v.object({ root: StrongRefSchema, parent: StrongRefSchema }),
  ),
  embed: v.fallback(
    v.optional(
      v.object({
        images: ImagesSchema,
        media: v.optional(v.object({ images: ImagesSchema })),
      }),
    ),
    undefined,
  ),
});

export const PostSchema = v.object({
  ...StrongRefSchema.entries,
  author: ActorSchema,
  record: RecordSchema,
  // Authors set `createdAt` freely. This is the time that listings sort by.
  indexedAt: InstantSchema,
  viewer: v.optional(v.object({ replyDisabled: v.optional(v.boolean()) })),
});
type Post = v.InferOutput<typeof PostSchema>;

export function webUrlOf(uri: string): string {
  const [did, , key] = uri.replace('at://', '').split('/');
  return `https://bsky.app/profile/${did}/post/${key}`;
}

export function messageOf({ uri, author, record, indexedAt }: Post): Message {
  return {
    externalId: uri,
    authorId: author.did,
    authorHandle: `@${author.handle}`,
    authorName: author.displayName || author.handle,
    authorAvatar: author.avatar,
    text: record.text,
    media: (record.embed?.images ?? record.embed?.media?.images)?.map(
      ({ alt, image }) => ({
        alt,
        url: `https://cdn.bsky.app/img/feed_thumbnail/plain/${
          author.did
        }/${encodeURIComponent(image.ref.$link)}@jpeg`,
      }),
    ),
    createdAt: indexedAt,
  };
}

/** Deleted and blocked posts are left out. */
export async function getPosts(
  client: BlueskyClient,
  wanted: string[],
): Promise<Post[]> {
  const found: Post[] = [];
  for (const uris of chunk(wanted, POSTS_PER_CALL)) {
    const { posts } = await client.get(
      'app.bsky.feed.getPosts',
      v.object({ posts: v.array(v.unknown()) }),
      { uris },
    );
    found.push(...readEach(PostSchema, posts));
  }
  return found;
}
