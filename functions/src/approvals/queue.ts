import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { FORMER_MEMBER, isOutdated } from '../../../src/domain/approvals';
import type { QueuedDraft } from '../../../src/domain/contract/approvals';
import { MAX_LISTED_DRAFTS } from '../../../src/domain/limits';
import type {
  CollectionName,
  RecordOf,
} from '../../../src/domain/records/collections';
import { isUnanswered } from '../../../src/domain/records/inboxItem';
import type { Reply } from '../../../src/domain/records/reply';
import type { Call } from '../api/handler';
import type { Server } from '../server';
import {
  collectionRef,
  readAll,
  recordOf,
  recordsOf,
} from '../store/documents';
import { joinedWorkspaces } from '../workspaces/queries';

/** Reads the records that these replies point to, and gives a way to look each one up. */
async function readRelated<Name extends CollectionName>(
  server: Server,
  workspaceId: string,
  replies: Reply[],
  name: Name,
  field: 'contentId' | 'inboxItemId' | 'connectionId' | 'authorUserId',
) {
  const ids = new Set(replies.flatMap(reply => reply[field] ?? []));
  const snapshots = await readAll(
    server.db,
    [...ids].map(id => collectionRef(server, workspaceId, name).doc(id)),
  );
  const byId = new Map(
    snapshots.map(snapshot => [
      snapshot.id,
      recordOf<RecordOf<Name>>(snapshot),
    ]),
  );
  return (reply: Reply) => byId.get(reply[field] ?? '');
}

/** Reads them all: voided ones stay stored, and could fill any limit. */
async function readCurrent(server: Server, workspaceId: string, query: Query) {
  const found = recordsOf<Reply>((await query.get()).docs).sort(
    (a, b) => a.createdAt - b.createdAt,
  );
  const contentOf = await readRelated(
    server,
    workspaceId,
    found,
    'content',
    'contentId',
  );
  return {
    replies: found.filter(reply => !isOutdated(reply, contentOf(reply))),
    contentOf,
  };
}

export function readWaiting(server: Server, workspaceId: string) {
  return readCurrent(
    server,
    workspaceId,
    collectionRef(server, workspaceId, 'replies').where(
      'state',
      '==',
      'pending_approval',
    ),
  );
}

function readSubmittedBy(server: Server, workspaceId: string, userId: string) {
  return readCurrent(
    server,
    workspaceId,
    collectionRef(server, workspaceId, 'replies')
      .where('authorUserId', '==', userId)
      .where('state', 'in', ['pending_approval', 'rejected']),
  );
}

async function withContext(
  server: Server,
  workspaceId: string,
  { replies, contentOf }: Awaited<ReturnType<typeof readCurrent>>,
): Promise<QueuedDraft[]> {
  const [itemOf, connectionOf, writerOf] = await Promise.all([
    readRelated(server, workspaceId, replies, 'items', 'inboxItemId'),
    readRelated(server, workspaceId, replies, 'connections', 'connectionId'),
    readRelated(server, workspaceId, replies, 'members', 'authorUserId'),
  ]);
  return replies.flatMap(reply => {
    const item = itemOf(reply);
    const content = contentOf(reply);
    const connection = connectionOf(reply);
    const isOpen = item ? isUnanswered(item) : content?.stage !== 'published';
    if (
      !connection ||
      !(item || content) ||
      (reply.state === 'rejected' && !isOpen)
    ) {
      return [];
    }
    return {
      workspaceId,
      item,
      reply: { ...reply, sourceBody: undefined },
      connection: { ...connection, cursor: null },
      writerName: writerOf(reply)?.name ?? FORMER_MEMBER,
      post: content && {
        id: content.id,
        title: content.title,
        scheduledAt: content.scheduledAt,
      },
    };
  });
}

export async function listDrafts(
  server: Server,
  { user: { uid } }: Call<'approvals.list'>,
) {
  const { docs } = await joinedWorkspaces(server, uid).select('ownerId').get();
  const drafts = await pMap(
    docs,
    async workspace =>
      withContext(
        server,
        workspace.id,
        await (workspace.get('ownerId') === uid
          ? readWaiting(server, workspace.id)
          : readSubmittedBy(server, workspace.id, uid)),
      ),
    { concurrency: 10 },
  );
  return { drafts: drafts.flatMap(queue => queue.slice(0, MAX_LISTED_DRAFTS)) };
}
