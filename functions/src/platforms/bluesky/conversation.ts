import * as v from 'valibot';
import type {
  IncomingItem,
  Message,
} from '../../../../src/domain/records/inboxItem';
import { readEach } from '../responses';
import type { BlueskyClient } from './client';
import { messageOf, PostSchema } from './post';

type ThreadNode = {
  post?: unknown;
  parent?: ThreadNode;
  replies?: ThreadNode[];
};
const ThreadNodeSchema: v.GenericSchema<ThreadNode> = v.object({
  post: v.optional(v.unknown()),
  parent: v.optional(v.lazy(() => ThreadNodeSchema)),
  replies: v.optional(v.array(v.lazy(() => ThreadNodeSchema))),
});

function postsIn({ parent, post, replies = [] }: ThreadNode): unknown[] {
  return [
    ...(parent ? postsIn(parent) : []),
    ...(post ? [post] : []),
    ...replies.flatMap(postsIn),
  ];
}

export async function conversationOf(
  client: BlueskyClient,
  item: IncomingItem,
): Promise<Message[]> {
  const found = await client.find(
    'app.bsky.feed.getPostThread',
    v.object({ thread: ThreadNodeSchema }),
    { uri: item.externalId },
  );
  return readEach(PostSchema, postsIn(found?.thread ?? {})).map(messageOf);
}
