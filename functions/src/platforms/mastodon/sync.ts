import * as v from 'valibot';
import type {
  IncomingItem,
  Subject,
} from '../../../../src/domain/records/inboxItem';
import type { SyncPage } from '../contract';
import { isKind } from '../errors';
import { postSubject } from '../postSubject';
import { readEach } from '../responses';
import { openCursor } from '../walk';
import type { MastodonClient, Self } from './client';
import {
  NOTIFICATIONS,
  ownStatuses,
  readFeed,
  type FeedPosition,
} from './feed';
import { plainText } from './plainText';
import {
  audienceOf,
  BriefStatusSchema,
  itemOf,
  StatusSchema,
  subjectOf,
  type Status,
} from './status';

/** Titles are a nicety, and must not spend the rate limit that a burst of items needs. */
const MAX_TITLE_LOOKUPS = 40;

const NotificationSchema = v.object({
  type: v.string(),
  status: v.nullish(StatusSchema),
});

type Cursor = { notifications: FeedPosition; ownStatuses: FeedPosition };

function subjectFinder(client: MastodonClient, self: Self) {
  const known = new Map<string, Subject>();

  async function lookUp(id: string): Promise<Subject | undefined> {
    try {
      return subjectOf(
        await client(`statuses/${encodeURIComponent(id)}`, BriefStatusSchema),
      );
    } catch (error) {
      if (!isKind(error, 'refused')) {
        throw error;
      }
    }
  }

  return async (
    status: Status,
    isQuote: boolean,
  ): Promise<Subject | undefined> => {
    const { in_reply_to_id: id, quote } = status;
    if (isQuote && quote?.quoted_status) {
      return subjectOf(quote.quoted_status);
    }
    if (
      !id ||
      status.in_reply_to_account_id !== self.id ||
      status.visibility === 'direct'
    ) {
      return undefined;
    }
    if (!known.has(id)) {
      known.set(
        id,
        (known.size < MAX_TITLE_LOOKUPS && (await lookUp(id))) ||
          postSubject(id, ''),
      );
    }
    return known.get(id);
  };
}

export async function* fetchNotifications(
  client: MastodonClient,
  self: Self,
  stored: string | null,
  now: number,
): AsyncGenerator<SyncPage> {
  const cursor = openCursor<Cursor>(stored, now, {
    notifications: {},
    ownStatuses: {},
  });
  const findSubject = subjectFinder(client, self);

  for await (const { entries, position } of readFeed(
    client,
    NOTIFICATIONS,
    cursor.notifications,
    cursor.horizon,
  )) {
    const items = new Map<string, IncomingItem>();
    for (const { type, status } of readEach(NotificationSchema, entries)) {
      const isQuote = type === 'quote';
      // One post can raise both a quote and a mention. The quote says more.
      if (
        status &&
        status.created_at >= cursor.horizon &&
        status.account.id !== self.id &&
        (isQuote || (type === 'mention' && !items.has(status.id)))
      ) {
        items.set(status.id, {
          ...itemOf(status, self, isQuote),
          subject: await findSubject(status, isQuote),
        });
      }
    }
    cursor.notifications = position;
    yield {
      items: [...items.values()],
      ownReplies: [],
      cursor: JSON.stringify(cursor),
    };
  }

  for await (const { entries, position } of readFeed(
    client,
    ownStatuses(self),
    cursor.ownStatuses,
    cursor.horizon,
  )) {
    const ownReplies = readEach(StatusSchema, entries).flatMap(status =>
      status.in_reply_to_id
        ? {
            externalId: status.id,
            url: status.url,
            text: plainText(status.content),
            createdAt: status.created_at,
            audience: audienceOf(status),
            answers: [status.in_reply_to_id],
          }
        : [],
    );
    cursor.ownStatuses = position;
    yield { items: [], ownReplies, cursor: JSON.stringify(cursor) };
  }
}
