import type { Transaction } from 'firebase-admin/firestore';
import {
  ACCOUNT_LIMITS,
  isPaidFor,
  isWithinLimit,
} from '../../../src/domain/plans';
import type {
  Entitlement,
  Workspace,
} from '../../../src/domain/records/account';
import type { Connection } from '../../../src/domain/records/connection';
import { grants } from '../connections/grants';
import type { Server } from '../server';
import {
  collectionRef,
  recordOf,
  recordsOf,
  workspaceRef,
} from '../store/documents';
import { ownedWorkspaces, profileRef } from '../workspaces/queries';
import { derivePlan, type GrantedPlan } from './derivePlan';
import { buyers, purchasesOf, type Buyer } from './ledger';
import type { Purchase } from './purchase';

type Books = Pick<Server, 'db' | 'reviewerIds'>;

export function entitlementRef({ db }: Pick<Server, 'db'>, userId: string) {
  return db.collection('entitlements').doc(userId);
}

async function putEntitlement(
  { db }: Pick<Server, 'db'>,
  transaction: Transaction,
  userId: string,
  plan: Entitlement,
): Promise<void> {
  const profile = await transaction.get(profileRef({ db }, userId));
  const owned = await transaction.get(ownedWorkspaces({ db }, userId));
  transaction.set(entitlementRef({ db }, userId), plan);
  if (profile.exists) {
    transaction.update(profile.ref, { tier: plan.tier });
  }
  owned.forEach(workspace => transaction.update(workspace.ref, { plan }));
}

/** Also copies it to the profile and to owned workspaces, where members and the guard read it. */
export function writeEntitlement(
  server: Pick<Server, 'db'>,
  userId: string,
  plan: Entitlement,
): Promise<void> {
  return server.db.runTransaction(transaction =>
    putEntitlement(server, transaction, userId, plan),
  );
}

/** Anyone can make sandbox purchases for free, so they count only for the stores' reviewers. */
export function countsFor(
  { reviewerIds }: Books,
  userId: string,
  { isTest }: Pick<Purchase, 'isTest'>,
): boolean {
  return !isTest || !!reviewerIds?.includes(userId);
}

/** Works the entitlement out from the ledger and writes it. */
export function settlePlan(
  books: Books,
  userId: string,
  now: number,
): Promise<Entitlement> {
  const buyerRef = buyers(books).doc(userId);
  return books.db.runTransaction(async transaction => {
    const { granted = null }: Buyer =
      (await transaction.get(buyerRef)).data() ?? {};
    const bought = recordsOf<Purchase>(
      (await transaction.get(purchasesOf(books, userId))).docs,
    );
    const plan = derivePlan(
      bought.filter(purchase => countsFor(books, userId, purchase)),
      granted,
      now,
    );
    await putEntitlement(books, transaction, userId, plan);
    transaction.set(
      buyerRef,
      {
        reviewAt: plan.subscriptionActive ? plan.expiresAt : null,
      } satisfies Buyer,
      { merge: true },
    );
    return plan;
  });
}

/** Replaces the operator's gift to this user. Null takes it back; purchases are untouched. */
export async function grantPlan(
  books: Books,
  userId: string,
  granted: GrantedPlan | null,
  now: number,
): Promise<Entitlement> {
  await buyers(books)
    .doc(userId)
    .set({ granted } satisfies Buyer, { merge: true });
  return settlePlan(books, userId, now);
}

/** Whether the owner's plan pays for syncing this account. */
export async function isCovered(
  server: Server,
  connection: Connection,
): Promise<boolean> {
  const { workspaceId } = connection;
  const workspace = recordOf<Workspace>(
    await workspaceRef(server, workspaceId).get(),
  );
  if (!workspace || !isPaidFor(workspace, server.clock.now())) {
    return false;
  }
  // A count costs one read, and settles it for everyone who has not downgraded.
  const limit = ACCOUNT_LIMITS[workspace.plan.tier];
  const counting = grants(server)
    .where('workspaceId', '==', workspaceId)
    .count();
  if (limit === Infinity || (await counting.get()).data().count <= limit) {
    return true;
  }
  const { docs } = await collectionRef(
    server,
    workspaceId,
    'connections',
  ).get();
  return isWithinLimit(
    workspace.plan.tier,
    connection,
    recordsOf<Connection>(docs),
  );
}
