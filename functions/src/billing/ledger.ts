import { randomUUID } from 'node:crypto';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import type { Server } from '../server';
import type { GrantedPlan } from './derivePlan';
import { withStatement, type Purchase, type Statement } from './purchase';

type Database = Pick<Server, 'db'>;

/** A user's server-only billing record, under their id. */
export type Buyer = {
  accountToken?: string;
  granted?: GrantedPlan | null;
  /** When the running subscription ends, and the plan must be worked out again. */
  reviewAt?: number | null;
};

export function buyers({ db }: Database) {
  return db.collection('buyers');
}

function purchases({ db }: Database) {
  return db.collection('purchases');
}

export function purchasesOf(server: Database, userId: string) {
  return purchases(server).where('userId', '==', userId);
}

export function accountTokenOf(
  server: Database,
  userId: string,
): Promise<string> {
  const ref = buyers(server).doc(userId);
  return server.db.runTransaction(async transaction => {
    const accountToken: string =
      (await transaction.get(ref)).get('accountToken') ?? randomUUID();
    transaction.set(ref, { accountToken }, { merge: true });
    return accountToken;
  });
}

async function holderOf(
  server: Database,
  transaction: Transaction,
  accountToken?: string,
) {
  return accountToken
    ? (
        await transaction.get(
          buyers(server).where('accountToken', '==', accountToken),
        )
      ).docs[0]?.id
    : undefined;
}

/**
 * Enters a store's statement, and gives the users whose plans it bears on. A receipt verifies for
 * whoever presents it, so `presenterId` gets it only if it belongs to nobody else.
 */
export function enterStatement(
  server: Database,
  statement: Statement,
  presenterId?: string,
): Promise<string[]> {
  const { purchaseId, replacesId, accountToken, payment } = statement;
  const ref = purchases(server).doc(purchaseId);

  return server.db.runTransaction(async transaction => {
    const known: Partial<Purchase> = (await transaction.get(ref)).data() ?? {};
    const replaced = replacesId
      ? await transaction.get(purchases(server).doc(replacesId))
      : undefined;
    const payerId = await holderOf(server, transaction, accountToken);
    // Apple keeps one subscription per Apple ID, so a new period may be paid for by another user.
    const isNewPeriod = (known.payments ?? []).every(
      ({ sequence }) => sequence < payment.sequence,
    );
    const isFreeToClaim = !accountToken || known.isReleased;
    const userId: string | null =
      (isNewPeriod ? payerId ?? known.userId : known.userId ?? payerId) ??
      replaced?.get('userId') ??
      (isFreeToClaim ? presenterId : undefined) ??
      null;
    if (presenterId && presenterId !== userId) {
      throw new AppError(
        'conflict',
        'That purchase belongs to another Creator Inbox account. Sign in to that account to use it.',
      );
    }

    transaction.set(ref, withStatement(known, statement, userId));
    if (replaced) {
      transaction.set(replaced.ref, { isReplaced: true }, { merge: true });
    }
    return [...new Set([userId, known.userId, replaced?.get('userId')])].filter(
      Boolean,
    );
  });
}

/** Word of a refund may come before the purchase itself. Gives the users whose plans it bears on. */
export async function enterRefund(
  server: Database,
  purchaseId: string,
  paymentId: string,
): Promise<string[]> {
  const ref = purchases(server).doc(purchaseId);
  await ref.set(
    { refundedIds: FieldValue.arrayUnion(paymentId) },
    { merge: true },
  );
  return [(await ref.get()).get('userId')].filter(Boolean);
}

/** For a deleted account: its purchases can then be restored to a new one. Safe to repeat. */
export async function releasePurchases(
  server: Database,
  userId: string,
): Promise<void> {
  await server.db.runTransaction(async transaction => {
    const claimed = await transaction.get(purchasesOf(server, userId));
    claimed.forEach(({ ref }) =>
      transaction.update(ref, { userId: null, isReleased: true }),
    );
    transaction.delete(buyers(server).doc(userId));
  });
}
