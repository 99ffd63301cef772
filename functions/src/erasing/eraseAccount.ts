import { entitlementRef } from '../billing/entitlements';
import { releasePurchases } from '../billing/ledger';
import type { Server } from '../server';
import { deleteAll, stamped } from '../store/documents';
import { unseal } from '../store/vault';
import { invitationsWith } from '../workspaces/invitations';
import { closeWorkspace, endMembership } from '../workspaces/membership';
import { joinedWorkspaces, profileRef } from '../workspaces/queries';
import { SETTLING_MS, type Target } from './erasures';
import { updateAll } from './updateAll';

/** Not null, which would say that the reply was written in the platform's own app. */
const DELETED_AUTHOR = 'deleted';

export async function deleteLogin(
  { auth }: Server,
  userId: string,
): Promise<void> {
  await auth
    .deleteUser(userId)
    .catch(
      error => error.code === 'auth/user-not-found' || Promise.reject(error),
    );
}

export async function eraseAccount(
  server: Server,
  { userId, email, sealedAppleCode }: Extract<Target, { kind: 'account' }>,
  askedAt: number,
): Promise<void> {
  const { db } = server;
  await deleteLogin(server, userId);
  for (const workspace of (
    await joinedWorkspaces(server, userId).select('ownerId').get()
  ).docs) {
    await (workspace.get('ownerId') === userId
      ? closeWorkspace(server, workspace.id)
      : endMembership(server, workspace.id, userId));
  }
  // Before the entitlement goes, or a store's notification could write it again.
  await releasePurchases(server, userId);
  const invitations = await invitationsWith(server, 'email', email).get();
  await Promise.all([
    profileRef(server, userId).delete(),
    entitlementRef(server, userId).delete(),
    deleteAll(db.collection('aiReports').where('userId', '==', userId)),
    updateAll(
      db.collectionGroup('replies').where('authorUserId', '==', userId),
      () => stamped({ authorUserId: DELETED_AUTHOR }),
    ),
    // A later invitation is for whoever signs up with the address next.
    ...invitations.docs
      .filter(invitation => invitation.get('createdAt') <= askedAt)
      .map(({ ref }) => ref.delete()),
  ]);
  // By a later pass, Apple's code has expired.
  if (sealedAppleCode && server.clock.now() < askedAt + SETTLING_MS) {
    const { revokeAppleSignIn } = await import('../account/revokeApple');
    await revokeAppleSignIn(server, unseal(server, userId, sealedAppleCode));
  }
}
