import { useCallback, useState } from 'react';
import { showToast } from '../../components/Toast';
import { useUserData } from '../../context/UserContext';
import { buy, ownPlan, restorePurchases } from '../../data/purchases';
import type { Billing, Product } from '../../device/billing';
import { isAtLeast, isSubscribed, TIER_NAMES } from '../../domain/plans';
import { productIdOf, type Charge, type PaidTier } from '../../domain/products';
import { useCatchUp } from '../../hooks/useCatchUp';
import { useTask } from '../../hooks/useTask';

export type Prices = Record<Charge, Product>;
type Activity = 'buying' | 'restoring';

/** Undefined while loading. It is empty while the store cannot be reached, and asked again. */
function useProducts(billing?: Billing): Product[] | undefined {
  const [products, setProducts] = useState<Product[]>();
  useCatchUp(
    useCallback(async () => {
      try {
        setProducts(await billing?.getProducts());
      } catch (error) {
        setProducts(known => known ?? []);
        throw error;
      }
    }, [billing]),
  );
  return products;
}

/** Buying and restoring. `onSatisfied` is called once either leaves the user with at least the `needed` tier. */
export function useShop(needed: PaidTier, onSatisfied: () => void) {
  const data = useUserData();
  const { billing } = data.runtime.device;
  const products = useProducts(billing);
  const [activity, setActivity] = useState<Activity>();
  const [notice, setNotice] = useState<string>();
  const task = useTask(
    async (next: Activity, work: (store: Billing) => Promise<void>) => {
      setActivity(next);
      setNotice(undefined);
      await (billing && work(billing));
    },
  );

  function conclude(message: string) {
    const plan = ownPlan(data);
    if (isSubscribed(plan, Date.now()) && isAtLeast(plan.tier, needed)) {
      showToast(message);
      onSatisfied();
    } else {
      setNotice(message);
    }
  }

  return {
    isOpen: !!billing,
    isLoading: !products,
    activity: task.isBusy ? activity : undefined,
    problem: task.problem,
    notice,

    pricesOf(tier: PaidTier): Prices | undefined {
      const find = (charge: Charge) =>
        products?.find(({ id }) => id === productIdOf(tier, charge));
      const [unlock, monthly] = [find('unlock'), find('monthly')];
      return unlock && monthly && { unlock, monthly };
    },

    buy: (tier: PaidTier, due: Product[]) =>
      task.run('buying', async store => {
        const outcome = await buy(data, store, due);
        if (outcome === 'pending') {
          setNotice(
            'Your payment is waiting for approval. Come back here once the store has confirmed it.',
          );
        } else if (outcome === 'bought') {
          conclude(
            ownPlan(data).tier === tier
              ? `You’re on ${TIER_NAMES[tier]}.`
              : `${TIER_NAMES[tier]} starts when your current period ends.`,
          );
        }
      }),

    restore: () =>
      task.run('restoring', async store => {
        if (!(await restorePurchases(data, store))) {
          setNotice('This store account has no purchases to restore.');
        } else {
          conclude(
            isSubscribed(ownPlan(data), Date.now())
              ? 'Purchases restored.'
              : 'Purchases restored, but no plan is running.',
          );
        }
      }),
  };
}

export type Shop = ReturnType<typeof useShop>;
