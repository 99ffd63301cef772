import * as v from 'valibot';
import type {
  IncomingItem,
  Message,
} from '../../../../src/domain/records/inboxItem';
import { readEach } from '../responses';
import type { MastodonClient, Self } from './client';
import { messageOf, StatusSchema } from './status';

const ContextSchema = v.object({
  ancestors: v.array(v.unknown()),
  descendants: v.array(v.unknown()),
});

export async function conversationOf(
  client: MastodonClient,
  self: Self,
  item: IncomingItem,
): Promise<Message[]> {
  const { ancestors, descendants } = await client(
    `statuses/${encodeURIComponent(item.externalId)}/context`,
    ContextSchema,
  );
  return readEach(StatusSchema, [...ancestors, ...descendants]).map(status =>
    messageOf(status, self),
  );
}
