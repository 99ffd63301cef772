import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { Workspace } from '../../../src/domain/records/account';
import {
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

/** Sized so that a page of the longest possible records fits in a function's answer. */
const PAGE_SIZES: Partial<Record<CollectionName, number>> = {
  content: 100,
  chats: 15,
};
const USUAL_PAGE_SIZE = 500;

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

export async function exportPage(
  server: Server,
  { user, workspace, input: { collection, after } }: Call<'account.exportPage'>,
) {
  const size = PAGE_SIZES[collection] ?? USUAL_PAGE_SIZE;
  let query: Query = collectionRef(server, workspace.id, collection)
    .orderBy(FieldPath.documentId())
    .limit(size);
  if (workspace.ownerId !== user.uid || traitsOf(collection).personal) {
    query = query.where(AUTHOR_FIELDS[collection] ?? 'ownerId', '==', user.uid);
  }
  const { docs } = await (after ? query.startAfter(after) : query).get();
  return {
    records: recordsOf<Fields>(docs).map(exportable),
    next: docs[size - 1]?.id,
  };
}
