import { AppError } from '../../../src/domain/errors';
import type { Call } from '../api/handler';
import { PlatformError } from '../platforms/errors';
import type { Server } from '../server';
import { collectionRef, readAll, stamped } from '../store/documents';
import { askPlatform } from './askPlatform';
import { readItem } from './items';

export async function setDone(
  server: Server,
  { input: { workspaceId, itemIds, done } }: Call<'inbox.setDone'>,
): Promise<void> {
  const items = collectionRef(server, workspaceId, 'items');
  const batch = server.db.batch();
  for (const item of await readAll(
    server.db,
    [...new Set(itemIds)].map(id => items.doc(id)),
  )) {
    if (
      item.exists &&
      item.get('done') !== done &&
      !item.get('deletedAtSource')
    ) {
      batch.update(item.ref, stamped({ done }));
    }
  }
  await batch.commit();
}

export async function assign(
  server: Server,
  { workspace, input: { itemId, assigneeId } }: Call<'inbox.assign'>,
): Promise<void> {
  if (assigneeId && !workspace.memberIds.includes(assigneeId)) {
    throw new AppError('refused', 'They are not a member of this workspace.');
  }
  const ref = collectionRef(server, workspace.id, 'items').doc(itemId);
  await readItem(server, workspace.id, itemId);
  await ref.update(stamped({ assigneeId }));
}

export async function moderate(
  server: Server,
  { input: { workspaceId, itemId, moderation } }: Call<'inbox.moderate'>,
): Promise<void> {
  const ref = collectionRef(server, workspaceId, 'items').doc(itemId);
  const item = await readItem(server, workspaceId, itemId);
  if (item.moderated === moderation) {
    return;
  }
  await askPlatform(server, item.connectionId, async inbox => {
    if (!inbox.moderate) {
      throw new PlatformError(
        'refused',
        'This platform cannot be moderated from here.',
      );
    }
    await inbox.moderate(item, moderation);
  });
  await ref.update(stamped({ moderated: moderation, done: true }));
}
