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
