import { error as logError } from 'firebase-functions/logger';
import pMap from 'p-map';
import { AppError } from '../../../src/domain/errors';
import { isSubscribed, NO_PLAN } from '../../../src/domain/plans';
import type { Receipt } from '../../../src/domain/products';
import type { Entitlement } from '../../../src/domain/records/account';
import { grants } from '../connections/grants';
import type { Server } from '../server';
import { idsOf, recordsOf } from '../store/documents';
import { unseal } from '../store/vault';
import { queueSyncs } from '../sync/queue';
import { countsFor, entitlementRef, settlePlan } from './entitlements';
import { buyers, enterStatement, purchasesOf } from './ledger';
import type { PlayReceipt } from './playStore';
import type { Purchase, Statement } from './purchase';

const REVIEWS_PER_SWEEP = 200;

export async function planOf(
  server: Server,
  userId: string,
): Promise<Entitlement> {
  return (
    ((await entitlementRef(server, userId).get()).data() as
      | Entitlement
      | undefined) ?? NO_PLAN
  );
}

/** Rewrites these users' plans, and wakes the accounts that a lapse or a lower tier had paused. */
export async function updatePlans(
  server: Server,
  userIds: string[],
): Promise<void> {
  const now = server.clock.now();
  for (const userId of userIds) {
    const before = await planOf(server, userId);
    const plan = await settlePlan(server, userId, now);
    if (
      isSubscribed(plan, now) &&
      (!isSubscribed(before, now) || before.tier !== plan.tier)
    ) {
      const owned = grants(server).where('ownerId', '==', userId);
      await queueSyncs(server, await idsOf(owned), 'opened');
    }
  }
}

export async function applyStatement(
  server: Server,
  statement: Statement,
  presenterId?: string,
): Promise<string[]> {
  if (presenterId && !countsFor(server, presenterId, statement)) {
    throw new AppError(
      'refused',
      'Test purchases do not count for this account.',
    );
  }
  const userIds = await enterStatement(server, statement, presenterId);
  await updatePlans(server, userIds);
  return userIds;
}

export async function applyPlayReceipt(
  server: Server,
  receipt: PlayReceipt,
  presenterId?: string,
): Promise<void> {
  const { readReceipt } = await import('./playStore');
  const { statement, acknowledge } = await readReceipt(server, receipt);
  // A purchase that reached nobody is left for Google to refund.
  if ((await applyStatement(server, statement, presenterId)).length > 0) {
    await acknowledge();
  }
}

export async function applyReceipt(
  server: Server,
  receipt: Receipt,
  presenterId: string,
): Promise<void> {
  if (receipt.store === 'google') {
    await applyPlayReceipt(server, receipt, presenterId);
  } else {
    const { readReceipt } = await import('./appStore');
    await applyStatement(
      server,
      await readReceipt(server, receipt),
      presenterId,
    );
  }
}

/** Google is asked first, in case word of a renewal went missing. */
async function reviewPlan(server: Server, userId: string): Promise<void> {
  const bought = recordsOf<Purchase & { id: string }>(
    (await purchasesOf(server, userId).get()).docs,
  );
  for (const { id, sealedReceipt, renewal, isReplaced } of bought) {
    if (sealedReceipt && renewal?.willRenew && !isReplaced) {
      await applyPlayReceipt(server, unseal(server, id, sealedReceipt)).catch(
        error => logError('A renewal could not be checked', error, { userId }),
      );
    }
  }
  await updatePlans(server, [userId]);
}

/** When a subscription or a grant runs out, another may be left to take over. */
export async function reviewEndedPlans(server: Server): Promise<void> {
  const ended = buyers(server)
    .where('reviewAt', '<=', server.clock.now())
    .limit(REVIEWS_PER_SWEEP);
  await pMap(await idsOf(ended), id => reviewPlan(server, id), {
    concurrency: 10,
    stopOnError: false,
  });
}
