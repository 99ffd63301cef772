import type { Transaction } from 'firebase-admin/firestore';
import type { Entitlement } from '../../../src/domain/records/account';
import type { Server } from '../server';
import { recordsOf } from '../store/documents';
import { ownedWorkspaces, profileRef } from '../workspaces/queries';
import { derivePlan, type GrantedPlan } from './derivePlan';
import { buyers, purchasesOf, type Buyer } from './ledger';
import type { Purchase } from './purchase';

type Books = Pick<Server, 'db' | 'reviewerIds'>;

export function entitlementRef({ db }: Pick<Server, 'db'>, userId: string) {
  return db.collection('entitlements').doc(userId);
}

/** Also copies it to the profile and to owned workspaces, where members and the guard read it. */
export async function putEntitlement(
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
