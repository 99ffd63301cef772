import type { Connection } from '../../domain/records/connection';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { call, removed } from '../outbox/action';
import { retryIdOf } from './replies';

export async function disconnect(
  copy: WorkspaceCopy,
  { id: connectionId, handle }: Connection,
): Promise<void> {
  const {
    user: { outbox },
    workspaceId,
  } = copy;
  const idsIn = (records: readonly { id: string; connectionId: string }[]) =>
    records
      .filter(record => record.connectionId === connectionId)
      .map(record => record.id);
  const unsentIds = idsIn(copy.collection('replies').list())
    .flatMap(id => [id, retryIdOf({ id })])
    .filter(id => outbox.find(id));

  await outbox.add({
    workspaceId,
    recordKey: `connections/${connectionId}`,
    label: `Disconnect ${handle}`,
    operation: call('connections.disconnect', { workspaceId, connectionId }),
    effects: [
      removed('connections', [connectionId]),
      ...(['items', 'replies', 'snapshots'] as const).map(name =>
        removed(name, idsIn(copy.collection(name).list())),
      ),
    ],
  });
  await Promise.all(unsentIds.map(id => outbox.remove(id)));
}
