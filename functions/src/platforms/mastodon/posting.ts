import * as v from 'valibot';
import type { Outgoing, Posted } from '../contract';
import { readEach, WebUrlSchema } from '../responses';
import { couldBe, earliestPostTime } from '../sameText';
import type { MastodonClient, Self } from './client';
import { ownStatuses, readFeed } from './feed';
import { messageOf, StatusSchema, VISIBILITIES } from './status';

export async function postStatus(
  client: MastodonClient,
  outgoing: Outgoing,
): Promise<Posted> {
  const { id, url } = await client(
    'statuses',
    v.object({ id: v.string(), url: WebUrlSchema }),
    {
      method: 'POST',
      headers: { 'idempotency-key': outgoing.id },
      // Nothing is inherited from the parent, and an omitted visibility may mean public.
      body: {
        status: outgoing.body,
        in_reply_to_id: outgoing.parent?.externalId,
        visibility: VISIBILITIES[outgoing.audience],
        spoiler_text: outgoing.warning,
      },
    },
  );
  return { externalId: id, url };
}

/** The idempotency key lapses after an hour, and some servers ignore it. */
export async function findStatuses(
  client: MastodonClient,
  self: Self,
  outgoing: Outgoing,
): Promise<Posted[]> {
  const found: Posted[] = [];
  for await (const { entries } of readFeed(
    client,
    ownStatuses(self),
    {},
    earliestPostTime(outgoing),
  )) {
    for (const status of readEach(StatusSchema, entries)) {
      if (
        (status.in_reply_to_id ?? undefined) === outgoing.parent?.externalId &&
        couldBe(outgoing, messageOf(status, self))
      ) {
        found.push({ externalId: status.id, url: status.url });
      }
    }
  }
  return found;
}
