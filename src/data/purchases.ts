import isEqual from 'fast-deep-equal';
import type { Billing, Product, StorePurchase } from '../device/billing';
import { AppError, ERROR_STATUS } from '../domain/errors';
import { isSubscribed, NO_PLAN } from '../domain/plans';
import type { Entitlement } from '../domain/records/account';
import { storedWorkspace, workspaceOnce } from './account';
import type { UserData } from './UserData';

export type PurchaseOutcome = 'bought' | 'cancelled' | 'pending';

export function ownPlan({ local, userId }: UserData): Entitlement {
  return storedWorkspace(local, userId)?.plan ?? NO_PLAN;
}

/** The store is told last, so a purchase that fails on the way is offered again. */
async function redeem(
  { runtime, local, userId }: UserData,
  purchase: StorePurchase,
): Promise<void> {
  const { plan } = await runtime.api('billing.verify', purchase.receipt);
  if (!purchase.isFinished) {
    await purchase.finish();
  }
  await workspaceOnce(local, userId, workspace =>
    isEqual(workspace.plan, plan),
  );
}

/** One refused receipt does not hold the others back. Gives the failures. */
async function redeemEach(
  data: UserData,
  purchases: StorePurchase[],
): Promise<unknown[]> {
  const failures: unknown[] = [];
  for (const purchase of purchases) {
    await redeem(data, purchase).catch(error => failures.push(error));
  }
  return failures;
}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof AppError &&
    ERROR_STATUS[error.code] < ERROR_STATUS.internal
  );
}

/** Buys each product in turn, and stops at the first that is not paid for. */
export async function buy(
  data: UserData,
  billing: Billing,
  products: Product[],
): Promise<PurchaseOutcome> {
  for (const { id, store } of products) {
    const { accountToken } = await data.runtime.api('billing.prepare', {
      store,
    });
    const outcome = await billing.purchase(id, accountToken);
    if (typeof outcome === 'string') {
      return outcome;
    }
    await redeem(data, outcome).catch(error => {
      throw isRefusal(error)
        ? error
        : new AppError(
            'unavailable',
            'Your payment is safe, but we could not confirm it yet. Tap Restore, or it will finish when you next open the app.',
          );
    });
  }
  return 'bought';
}

/** False if the store account owns nothing. */
export async function restorePurchases(
  data: UserData,
  billing: Billing,
): Promise<boolean> {
  const purchases = await billing.restore();
  const failures = await redeemEach(data, purchases);
  if (failures.length > 0) {
    throw failures[0];
  }
  return purchases.length > 0;
}

/** Finishes interrupted purchases, and finds a renewal that the server has not heard of. Rejects if worth repeating. */
export async function catchUpOnPurchases(
  data: UserData,
  billing: Billing,
): Promise<void> {
  const owned = await billing.currentEntitlement();
  const isActive = isSubscribed(ownPlan(data), Date.now());
  const failures = await redeemEach(
    data,
    owned.filter(purchase => !purchase.isFinished || !isActive),
  );
  const passing = failures.find(failure => !isRefusal(failure));
  if (passing) {
    throw passing;
  }
}
