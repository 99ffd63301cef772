import type { QuerySnapshot, Timestamp } from 'firebase-admin/firestore';
import type { Server } from '../server';
import { hashId, recordsOf } from '../store/documents';

/** It holds no secret: only the verified owner of `email` can use it. */
export type Invitation = {
  workspaceId: string;
  email: string;
  inviterName: string;
  createdAt: number;
  expireAt: Timestamp;
};

export function invitationsWith(
  { db }: Server,
  field: 'workspaceId' | 'email',
  value: string,
) {
  return db.collection('invitations').where(field, '==', value);
}

export function invitationRef(
  { db }: Server,
  workspaceId: string,
  email: string,
) {
  return db.collection('invitations').doc(hashId(workspaceId, email));
}

/** Oldest first. The TTL policy can take a day to remove an expired one. */
export function unexpired(
  { clock }: Server,
  { docs }: Pick<QuerySnapshot, 'docs'>,
): Invitation[] {
  return recordsOf<Invitation>(docs)
    .filter(({ expireAt }) => expireAt.toMillis() > clock.now())
    .sort((a, b) => a.createdAt - b.createdAt);
}
