import { stamped } from '../../functions/src/store/documents';
import type { OwnedCollectionName } from '../../src/domain/records/collections';
import type { Backend } from '../actors';

/** Writes documents as their owner's phone would have, and gives their ids. */
export async function seedOwned(
  { db }: Pick<Backend, 'db'>,
  owner: { id: string; workspaceId: string },
  collection: OwnedCollectionName,
  documents: object[],
): Promise<string[]> {
  const { id: ownerId, workspaceId } = owner;
  const batch = db.batch();
  const now = Date.now();
  const ids = documents.map((fields, index) => {
    const ref = db.collection(`workspaces/${workspaceId}/${collection}`).doc();
    batch.set(
      ref,
      stamped({
        workspaceId,
        ownerId,
        rev: 1,
        lastActionId: ref.id,
        createdAt: now - index,
        ...fields,
      }),
    );
    return ref.id;
  });
  await batch.commit();
  return ids;
}
