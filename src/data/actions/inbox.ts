import { MAX_BULK_ITEMS } from '../../domain/limits';
import { chunk } from '../../domain/lists';
import type { InboxItem, Moderation } from '../../domain/records/inboxItem';
import { plural } from '../../domain/text';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { call, patched } from '../outbox/action';

export async function markRead(
  copy: WorkspaceCopy,
  itemId: string,
): Promise<void> {
  const { user, workspaceId } = copy;
  if (copy.collection('items').get(itemId)?.state !== 'new') {
    return;
  }
  await user.outbox.add({
    id: `read-${itemId}`,
    workspaceId,
    // A key of its own, so that a reply never waits behind it.
    recordKey: `read/${itemId}`,
    operation: call('inbox.markRead', { workspaceId, itemId }),
    effects: [
      {
        ...patched('items', [itemId], { state: 'read' }),
        only: { state: 'new' },
      },
    ],
  });
}

export function setDone(
  { user, workspaceId }: WorkspaceCopy,
  ids: string[],
  done: boolean,
): Promise<void> {
  return user.outbox.add(
    ...chunk(ids, MAX_BULK_ITEMS).map(itemIds => ({
      workspaceId,
      // One key for all, so that Undo never overtakes what it undoes.
      recordKey: `done/${workspaceId}`,
      label: done
        ? `Mark ${plural(itemIds.length, 'message')} Done`
        : `Reopen ${plural(itemIds.length, 'message')}`,
      operation: call('inbox.setDone', { workspaceId, itemIds, done }),
      effects: [patched('items', itemIds, { done })],
    })),
  );
}

export function assign(
  { user, workspaceId }: WorkspaceCopy,
  { id: itemId, authorName }: InboxItem,
  assigneeId: string | null,
): Promise<void> {
  return user.outbox.add({
    workspaceId,
    recordKey: `assignee/${itemId}`,
    label: `${assigneeId ? 'Assign' : 'Unassign'} a message from ${authorName}`,
    operation: call('inbox.assign', { workspaceId, itemId, assigneeId }),
    effects: [patched('items', [itemId], { assigneeId })],
  });
}

export function moderate(
  { user, workspaceId }: WorkspaceCopy,
  { id: itemId, authorName }: InboxItem,
  moderation: Moderation,
): Promise<void> {
  return user.outbox.add({
    workspaceId,
    recordKey: `items/${itemId}`,
    label:
      moderation === 'banned'
        ? `Ban ${authorName}`
        : `Hide a comment by ${authorName}`,
    operation: call('inbox.moderate', { workspaceId, itemId, moderation }),
    effects: [
      patched('items', [itemId], { moderated: moderation, done: true }),
    ],
  });
}
