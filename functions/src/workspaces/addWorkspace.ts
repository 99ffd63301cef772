import type { Transaction } from 'firebase-admin/firestore';
import type { Member, Workspace } from '../../../src/domain/records/account';
import type { Server } from '../server';
import {
  collectionRef,
  stamped,
  workspaceRef,
  type Written,
} from '../store/documents';

export function addWorkspace(
  server: Server,
  transaction: Transaction,
  { id, ...fields }: Pick<Workspace, 'id' | 'name' | 'timeZone' | 'plan'>,
  owner: Pick<Member, 'userId' | 'name' | 'email'>,
): void {
  const createdAt = server.clock.now();
  transaction.create(workspaceRef(server, id), {
    ...fields,
    createdAt,
    ownerId: owner.userId,
    memberIds: [owner.userId],
    brandKit: { colors: [], voiceNotes: '' },
  } satisfies Written<Workspace>);
  transaction.create(
    collectionRef(server, id, 'members').doc(owner.userId),
    stamped<Written<Member>>({
      ...owner,
      workspaceId: id,
      role: 'owner',
      createdAt,
    }),
  );
}
