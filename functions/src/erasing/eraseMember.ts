import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Workspace } from '../../../src/domain/records/account';
import {
  COLLECTION_NAMES,
  traitsOf,
  type CollectionName,
} from '../../../src/domain/records/collections';
import type { Reply } from '../../../src/domain/records/reply';
import { discardDraft } from '../copilot/storedDrafts';
import type { Server } from '../server';
import {
  collectionRef,
  deleteAll,
  recordOf,
  recordsOf,
  stamped,
  workspaceRef,
} from '../store/documents';
import { updateAll } from './updateAll';

/** Passes a former member's shared work to the owner, and deletes what was theirs alone. */
export async function eraseMember(
  server: Server,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const workspace = recordOf<Workspace>(
    await workspaceRef(server, workspaceId).get(),
  );
  if (!workspace || workspace.memberIds.includes(userId)) {
    return;
  }
  const theirs = (name: CollectionName, field = 'ownerId') =>
    collectionRef(server, workspaceId, name).where(field, '==', userId);
  const toOwner = () => stamped({ ownerId: workspace.ownerId });
  const drafts = await theirs('replies', 'authorUserId')
    .where('state', '==', 'draft')
    .get();

  await Promise.all([
    updateAll(theirs('content'), toOwner),
    updateAll(theirs('knowledge'), toOwner),
    updateAll(theirs('items', 'assigneeId'), () =>
      stamped({ assigneeId: FieldValue.delete() }),
    ),
    ...COLLECTION_NAMES.filter(name => traitsOf(name).personal).map(name =>
      deleteAll(theirs(name)),
    ),
  ]);
  await pMap(
    recordsOf<Reply>(drafts.docs),
    async ({ inboxItemId: itemId, createdAt }) =>
      itemId &&
      discardDraft(server, userId, { workspaceId, itemId, createdAt }),
    { concurrency: 5 },
  );
}
