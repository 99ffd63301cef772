import * as v from 'valibot';
import { chunk } from '../../../../src/domain/lists';
import type { StillThere } from '../contract';
import { readEach, UnreadableSchema } from '../responses';
import { StatusMissing, type MastodonClient, type Self } from './client';
import { messageOf, StatusSchema } from './status';

const STATUSES_PER_CALL = 20;

function nothingIfMissing(error: unknown): undefined {
  if (!(error instanceof StatusMissing)) {
    throw error;
  }
}

async function getStatuses(
  client: MastodonClient,
  ids: string[],
): Promise<unknown[]> {
  const together = await client('statuses', v.array(v.unknown()), {
    query: { 'id[]': ids },
  }).catch(nothingIfMissing);
  if (together) {
    return together;
  }
  // Servers before 4.3 give one status a call.
  const found = [];
  for (const id of ids) {
    found.push(
      await client(`statuses/${encodeURIComponent(id)}`, v.unknown()).catch(
        nothingIfMissing,
      ),
    );
  }
  return found.filter(Boolean);
}

export async function lookUpStatuses(
  client: MastodonClient,
  self: Self,
  externalIds: string[],
): Promise<StillThere[]> {
  const schema = v.union([
    v.pipe(
      StatusSchema,
      v.transform(status => messageOf(status, self)),
    ),
    UnreadableSchema,
  ]);
  const found: StillThere[] = [];
  for (const ids of chunk(externalIds, STATUSES_PER_CALL)) {
    found.push(...readEach(schema, await getStatuses(client, ids)));
  }
  return found;
}
