import type { Transaction } from 'firebase-admin/firestore';
import type { Member, Workspace } from '../../../src/domain/records/account';
import type { Server } from '../server';
import {
  collectionRef,
  stamped,
  workspaceRef,
  type Written,
} from '../store/documents';

export function putMember(
  server: Server,
  transaction: Transaction,
  member: Omit<Written<Member>, 'createdAt'>,
): void {
  transaction.set(
    collectionRef(server, member.workspaceId, 'members').doc(member.userId),
    stamped<Written<Member>>({ ...member, createdAt: server.clock.now() }),
  );
}

export function addWorkspace(
  server: Server,
  transaction: Transaction,
  { id, ...fields }: Pick<Workspace, 'id' | 'name' | 'timeZone' | 'plan'>,
  owner: Pick<Member, 'userId' | 'name' | 'email'>,
): void {
  transaction.create(workspaceRef(server, id), {
    ...fields,
    createdAt: server.clock.now(),
    ownerId: owner.userId,
    memberIds: [owner.userId],
    brandKit: { colors: [], voiceNotes: '' },
  } satisfies Written<Workspace>);
  putMember(server, transaction, { ...owner, workspaceId: id, role: 'owner' });
}
