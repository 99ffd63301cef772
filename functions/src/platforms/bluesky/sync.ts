import * as v from 'valibot';
import type { FetchedItem, OwnReply, SyncPage } from '../contract';
import { postSubject } from '../postSubject';
import { InstantSchema, readEach } from '../responses';
import { openCursor, walkNewestFirst, type Listing, type Walk } from '../walk';
import type { BlueskyClient } from './client';
import {
  getPosts,
  messageOf,
  POST_COLLECTION,
  PostSchema,
  RecordSchema,
  webUrlOf,
} from './post';

const PAGE_SIZE = 100;

const TimeCursorSchema = v.pipe(v.string(), v.isoTimestamp());
const ReasonSchema = v.object({
  reason: v.picklist(['mention', 'reply', 'quote']),
});
const NotificationSchema = v.object({
  ...PostSchema.entries,
  ...ReasonSchema.entries,
  reasonSubject: v.optional(v.string()),
});
type Notification = v.InferOutput<typeof NotificationSchema>;

const OwnPostSchema = v.object({
  uri: v.string(),
  value: v.object({ ...RecordSchema.entries, createdAt: InstantSchema }),
});

/**
 * The cursor is the last entry's time, and the next page starts strictly before it. Asking from a
 * millisecond later brings the entries that tie with it, unless a whole page of them has just come.
 */
function cursorKeepingTies(
  cursor?: string,
  asked?: string,
): string | undefined {
  if (cursor === asked || !v.is(TimeCursorSchema, cursor)) {
    return cursor;
  }
  const justAfter = new Date(Date.parse(cursor) + 1).toISOString();
  return justAfter === asked ? cursor : justAfter;
}

/** Likes and follows are listed too: filtered pages can be empty, with no time to stop paging by. */
async function listNotifications(
  client: BlueskyClient,
  pageToken?: string,
): Promise<Listing<Notification>> {
  const { notifications, cursor } = await client.get(
    'app.bsky.notification.listNotifications',
    v.object({
      notifications: v.array(v.unknown()),
      cursor: v.optional(v.string()),
    }),
    { limit: PAGE_SIZE, priority: false, cursor: pageToken },
  );
  return {
    entries: readEach(
      NotificationSchema,
      notifications.filter(entry => v.is(ReasonSchema, entry)),
    ),
    oldestAt: readEach(
      v.object({ indexedAt: InstantSchema }),
      notifications.slice(-1),
    )[0]?.indexedAt,
    nextPageToken: cursorKeepingTies(cursor, pageToken),
  };
}

async function listOwnReplies(
  client: BlueskyClient,
  pageToken?: string,
): Promise<Listing<OwnReply>> {
  const { records, cursor } = await client.get(
    'com.atproto.repo.listRecords',
    v.object({ records: v.array(v.unknown()), cursor: v.optional(v.string()) }),
    {
      repo: client.did,
      collection: POST_COLLECTION,
      limit: PAGE_SIZE,
      cursor: pageToken,
    },
  );
  const posts = readEach(OwnPostSchema, records);
  return {
    entries: posts.flatMap(({ uri, value: { text, createdAt, reply } }) =>
      reply
        ? {
            externalId: uri,
            url: webUrlOf(uri),
            text,
            createdAt,
            answers: [reply.parent.uri],
          }
        : [],
    ),
    oldestAt: posts.at(-1)?.value.createdAt,
    nextPageToken: records.length < PAGE_SIZE ? undefined : cursor,
  };
}

function itemMaker(client: BlueskyClient) {
  const ownTexts = new Map<string, string>();
  const isOwn = (uri?: string) => !!uri?.startsWith(`at://${client.did}/`);
  const subjectUriOf = ({ record, reasonSubject }: Notification) =>
    [record.reply?.root.uri, reasonSubject].find(isOwn);

  return async (notifications: Notification[]): Promise<FetchedItem[]> => {
    const unseen = [
      ...new Set(notifications.flatMap(entry => subjectUriOf(entry) ?? [])),
    ].filter(uri => !ownTexts.has(uri));
    unseen.forEach(uri => ownTexts.set(uri, ''));
    for (const post of await getPosts(client, unseen)) {
      ownTexts.set(post.uri, post.record.text);
    }

    return notifications.map(notification => {
      const { reason, record, uri } = notification;
      const parentUri = record.reply?.parent.uri;
      const subjectUri = subjectUriOf(notification);
      return {
        ...messageOf(notification),
        // A reply that names the creator is listed as a mention.
        type: reason === 'mention' && isOwn(parentUri) ? 'reply' : reason,
        url: webUrlOf(uri),
        parentUri,
        subject: subjectUri
          ? postSubject(
              subjectUri,
              ownTexts.get(subjectUri) ?? '',
              webUrlOf(subjectUri),
            )
          : undefined,
        audience: 'public',
        isAside: reason === 'reply' && !isOwn(parentUri),
      };
    });
  };
}

export async function* fetchNotifications(
  client: BlueskyClient,
  stored: string | null,
  now: number,
): AsyncGenerator<SyncPage> {
  const cursor = openCursor<{ notifications: Walk; ownPosts: Walk }>(
    stored,
    now,
    { notifications: {}, ownPosts: {} },
  );
  const itemsOf = itemMaker(client);
  // Pages overlap by the entries that tie at their edge.
  let previousPage = new Set<string>();

  for await (const { entries, walk } of walkNewestFirst(
    cursor.notifications,
    now,
    pageToken => listNotifications(client, pageToken),
  )) {
    const items = await itemsOf(
      entries.filter(
        ({ author, indexedAt, uri }) =>
          author.did !== client.did &&
          indexedAt >= cursor.horizon &&
          !previousPage.has(uri),
      ),
    );
    previousPage = new Set(entries.map(({ uri }) => uri));
    cursor.notifications = walk;
    if (items.length > 0) {
      // An answer may have been listed before the item that it answers.
      cursor.ownPosts.firstPage = undefined;
    }
    yield { items, ownReplies: [], cursor: JSON.stringify(cursor) };
  }

  for await (const { entries, walk } of walkNewestFirst(
    cursor.ownPosts,
    now,
    pageToken => listOwnReplies(client, pageToken),
  )) {
    cursor.ownPosts = walk;
    yield { items: [], ownReplies: entries, cursor: JSON.stringify(cursor) };
  }
}
