import { NO_PLAN } from '../../../src/domain/plans';
import type { Entitlement, User } from '../../../src/domain/records/account';
import type { Call } from '../api/handler';
import { entitlementRef } from '../billing/entitlements';
import type { Server } from '../server';
import type { Written } from '../store/documents';
import { addWorkspace } from '../workspaces/addWorkspace';
import { profileRef } from '../workspaces/queries';

export async function setUpAccount(
  server: Server,
  { user, input }: Call<'account.setUp'>,
): Promise<void> {
  const ref = profileRef(server, user.uid);
  const email = user.email ?? '';
  const name: string =
    input.name ?? user.name ?? (email.split('@')[0] || 'Creator');

  await server.db.runTransaction(async transaction => {
    const [profile, entitlement] = await transaction.getAll(
      ref,
      entitlementRef(server, user.uid),
    );
    if (profile?.exists) {
      return;
    }
    const plan = (entitlement?.data() as Entitlement | undefined) ?? NO_PLAN;
    transaction.create(ref, {
      email,
      name,
      createdAt: server.clock.now(),
      tier: plan.tier,
      activeWorkspaceId: user.uid,
    } satisfies Written<User>);
    // The personal workspace shares the user's id, so the phone can open it before this answers.
    addWorkspace(
      server,
      transaction,
      { id: user.uid, name, timeZone: input.timeZone, plan },
      { userId: user.uid, name, email },
    );
  });
}
