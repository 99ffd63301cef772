import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { ExportPlace } from '../../../src/domain/contract/account';
import type { Workspace } from '../../../src/domain/records/account';
import {
  COLLECTION_NAMES,
  traitsOf,
  type CollectionName,
} from '../../../src/domain/records/collections';
import type { Call } from '../api/handler';
import { purchasesOf } from '../billing/ledger';
import { planOf } from '../billing/receipts';
import type { Server } from '../server';
import { collectionRef, recordOf, recordsOf } from '../store/documents';
import { joinedWorkspaces, profileRef } from '../workspaces/queries';

type Fields = Record<string, unknown>;

/** Sized so that a part with the longest possible records fits in a function's answer. */
const PART_SIZES: Partial<Record<CollectionName, number>> = {
  content: 100,
  chats: 15,
};
const USUAL_PART_SIZE = 500;
const FULL_PAGE_CHARACTERS = 1_000_000;

/** From someone else's workspace, a user takes only the records that name them in this field. */
const AUTHOR_FIELDS: Partial<Record<CollectionName, string>> = {
  members: 'userId',
  replies: 'authorUserId',
};

const NEVER_EXPORTED = ['tokenRef', 'cursor', 'sealedReceipt', 'accountToken'];

function exportable(record: Fields): Fields {
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => !NEVER_EXPORTED.includes(field)),
  );
}

export async function exportAccount(
  server: Server,
  { user: { uid } }: Call<'account.export'>,
) {
  const [profile, plan, purchases, reports, joined] = await Promise.all([
    profileRef(server, uid).get(),
    planOf(server, uid),
    purchasesOf(server, uid).get(),
    server.db.collection('aiReports').where('userId', '==', uid).get(),
    joinedWorkspaces(server, uid).get(),
  ]);
  return {
    account: {
      profile: recordOf(profile),
      plan,
      purchases: recordsOf<Fields>(purchases.docs).map(exportable),
      aiReports: recordsOf(reports.docs),
    },
    workspaces: recordsOf<Workspace>(joined.docs).map(
      ({ id, name, ownerId, timeZone, createdAt, brandKit }) =>
        ownerId === uid
          ? { id, name, role: 'owner', timeZone, createdAt, brandKit }
          : { id, name, role: 'member' },
    ),
  };
}

async function readPart(
  server: Server,
  { user, workspace }: Call<'account.exportPage'>,
  { collection, after }: ExportPlace,
): Promise<{ records: Fields[]; next?: ExportPlace }> {
  const size = PART_SIZES[collection] ?? USUAL_PART_SIZE;
  let query: Query = collectionRef(server, workspace.id, collection)
    .orderBy(FieldPath.documentId())
    .limit(size);
  if (workspace.ownerId !== user.uid || traitsOf(collection).personal) {
    query = query.where(AUTHOR_FIELDS[collection] ?? 'ownerId', '==', user.uid);
  }
  const { docs } = await (after ? query.startAfter(after) : query).get();
  const last = docs[size - 1];
  const following = COLLECTION_NAMES[COLLECTION_NAMES.indexOf(collection) + 1];
  return {
    records: recordsOf<Fields>(docs).map(exportable),
    next: last
      ? { collection, after: last.id }
      : following && { collection: following },
  };
}

/** A page runs on into the next collections, so a small workspace takes one call. */
export async function exportPage(
  server: Server,
  call: Call<'account.exportPage'>,
) {
  const parts = [];
  let place: ExportPlace | undefined = call.input.from ?? {
    collection: COLLECTION_NAMES[0] as CollectionName,
  };
  for (let size = 0; place && size < FULL_PAGE_CHARACTERS; ) {
    const { records, next } = await readPart(server, call, place);
    parts.push({ collection: place.collection, records });
    size += JSON.stringify(records).length;
    place = next;
  }
  return { parts, next: place };
}
