import * as v from 'valibot';
import type {
  IncomingItem,
  Message,
} from '../../../../src/domain/records/inboxItem';
import type { Outgoing, Posted } from '../contract';
import { PlatformError } from '../errors';
import { readBody } from '../responses';
import { couldBe } from '../sameText';
import type { YoutubeClient } from './client';
import { allReplies, CommentSchema, watchUrl } from './comments';

/** YouTube threads are flat: every reply hangs from the top-level comment. */
function threadIdOf(item: IncomingItem | undefined): string {
  if (!item) {
    throw new PlatformError(
      'refused',
      'YouTube takes replies, not text posts.',
    );
  }
  return item.parentUri ?? item.externalId;
}

function postedUnder({ parent }: Outgoing, externalId: string): Posted {
  return {
    externalId,
    url: parent?.subject && watchUrl(parent.subject.id, externalId),
  };
}

export async function conversationOf(
  client: YoutubeClient,
  item: IncomingItem,
): Promise<Message[]> {
  const threadId = threadIdOf(item);
  const { entries } = await client.list('comments', CommentSchema, {
    part: 'snippet',
    id: threadId,
    textFormat: 'plainText',
  });
  return [...entries, ...(await allReplies(client, threadId))];
}

export async function postReply(
  client: YoutubeClient,
  outgoing: Outgoing,
): Promise<Posted> {
  const snippet = {
    parentId: threadIdOf(outgoing.parent),
    textOriginal: outgoing.body,
  };
  const response = await client.post(
    'comments',
    { part: 'snippet' },
    { snippet },
  );
  return postedUnder(
    outgoing,
    readBody(v.object({ id: v.string() }), response).id,
  );
}

export async function findReplies(
  client: YoutubeClient,
  channelId: string,
  outgoing: Outgoing,
): Promise<Posted[]> {
  const replies = await allReplies(client, threadIdOf(outgoing.parent));
  return replies
    .filter(reply => reply.authorId === channelId && couldBe(outgoing, reply))
    .map(reply => postedUnder(outgoing, reply.externalId));
}
