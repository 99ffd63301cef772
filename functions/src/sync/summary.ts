import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { WorkspaceSummary } from '../../../src/domain/contract/sync';
import type { Workspace } from '../../../src/domain/records/account';
import type { Connection } from '../../../src/domain/records/connection';
import type { Reply } from '../../../src/domain/records/reply';
import { isMorePublic } from '../../../src/domain/replyText';
import { DAY_MS } from '../../../src/domain/time';
import type { Call } from '../api/handler';
import { readWaiting } from '../approvals/queue';
import type { StoredItem } from '../inbox/items';
import type { Server } from '../server';
import { collectionRef, recordsOf } from '../store/documents';
import { joinedWorkspaces } from '../workspaces/queries';

const MAX_LISTED = 100;
const PREVIEW_CHARACTERS = 140;

const count = async (query: Query) => (await query.count().get()).data().count;
const list = async <Record>(query: Query) =>
  recordsOf<Record>((await query.limit(MAX_LISTED).get()).docs);

/** Private words, and those behind a content warning, never reach a notification. */
function previewOf({
  audience,
  warning,
  text,
}: StoredItem): string | undefined {
  return isMorePublic(audience, 'followers') && !warning
    ? Array.from(text).slice(0, PREVIEW_CHARACTERS).join('')
    : undefined;
}

async function summarize(
  server: Server,
  workspace: Workspace,
  userId: string,
  since: number | undefined,
): Promise<WorkspaceSummary> {
  const items = collectionRef(server, workspace.id, 'items');
  const replies = collectionRef(server, workspace.id, 'replies');
  const [unanswered, waiting, dead, failed, high] = await Promise.all([
    count(items.where('done', '==', false).where('state', '!=', 'answered')),
    readWaiting(server, workspace.id),
    list<Connection>(
      collectionRef(server, workspace.id, 'connections').where('status', 'in', [
        'expired',
        'revoked',
      ]),
    ),
    list<Reply>(replies.where('state', '==', 'failed')),
    since === undefined
      ? []
      : list<StoredItem>(
          items.where('alertAt', '>', since).orderBy('alertAt', 'desc'),
        ),
  ]);
  return {
    workspaceId: workspace.id,
    name: workspace.name,
    isOwner: workspace.ownerId === userId,
    unanswered,
    pendingApproval: waiting.replies.length,
    pendingApprovalIds: waiting.replies.map(({ id }) => id),
    deadConnections: dead.map(({ id, handle }) => ({ id, handle })),
    failedSends: failed.map(({ id, updatedAt }) => ({
      id,
      failedAt: updatedAt,
    })),
    newHighItems: high
      .filter(item => item.state === 'new' && !item.done)
      .map(item => ({
        id: item.id,
        authorName: item.authorName,
        preview: previewOf(item),
      })),
  };
}

export async function summarizeWorkspaces(
  server: Server,
  { user, input }: Call<'sync.summary'>,
) {
  const serverTime = server.clock.now();
  const since =
    input.since === undefined
      ? undefined
      : Math.max(input.since, serverTime - DAY_MS);
  const { docs } = await joinedWorkspaces(server, user.uid).get();
  const workspaces = await pMap(
    recordsOf<Workspace>(docs).sort((a, b) => a.createdAt - b.createdAt),
    workspace => summarize(server, workspace, user.uid, since),
    { concurrency: 10 },
  );
  return { serverTime, workspaces };
}
