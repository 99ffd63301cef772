import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { LegalLinks } from '../../components/LegalLinks';
import { PinnedBanner } from '../../components/PinnedBanner';
import { ScreenBody } from '../../components/Screen';
import { Pinned } from '../../components/TextScale';
import { isAtLeast, type PaywallReason } from '../../domain/plans';
import { manageUrlOf, PAID_TIERS, type PaidTier } from '../../domain/products';
import type { Entitlement } from '../../domain/records/account';
import { useOwnPlan } from '../../hooks/usePlan';
import { GUTTER, layout } from '../../theme/measures';
import { Checkout } from './Checkout';
import { Pitch } from './Pitch';
import { TierCard } from './TierCard';
import { useShop } from './useShop';

/** The lowest tier that lets the user do what they came for. */
function tierNeeded(plan: Entitlement, reason?: PaywallReason): PaidTier {
  if (reason === 'accountLimit') {
    return PAID_TIERS.find(tier => !isAtLeast(plan.tier, tier)) ?? 'elite';
  }
  return reason === 'elite' ? 'elite' : 'starter';
}

type Props = { reason?: PaywallReason; onSatisfied(): void; onClose(): void };

export function Offer({ reason, onSatisfied, onClose }: Props) {
  const plan = useOwnPlan();
  const [needed] = useState(() => tierNeeded(plan, reason));
  const [selected, select] = useState(() => {
    const held = plan.subscription?.tier ?? plan.tier;
    return held !== 'none' && isAtLeast(held, needed) ? held : needed;
  });
  const shop = useShop(needed, onSatisfied);
  const manageUrl = manageUrlOf(plan);

  return (
    <>
      <View style={[layout.row, styles.bar]}>
        <IconButton label="Close" icon="close" onPress={onClose} />
        {shop.isOpen && (
          <Pinned>
            <Button
              kind="outline"
              size="capsule"
              label="Restore"
              isBusy={shop.activity === 'restoring'}
              disabled={shop.activity === 'buying'}
              onPress={shop.restore}
            />
          </Pinned>
        )}
      </View>
      {shop.problem && (
        <PinnedBanner tone="error" message={shop.problem.message} />
      )}
      {shop.notice && (
        <PinnedBanner icon="information-circle-outline" message={shop.notice} />
      )}
      <ScreenBody style={styles.body}>
        <Pitch reason={reason} plan={plan} />
        <View role="radiogroup" aria-label="Tier" style={styles.tiers}>
          {PAID_TIERS.map(tier => (
            <TierCard
              key={tier}
              tier={tier}
              plan={plan}
              prices={shop.pricesOf(tier)}
              isSelected={tier === selected}
              onPress={() => shop.activity ?? select(tier)}
            />
          ))}
        </View>
        <View>
          <Checkout tier={selected} plan={plan} shop={shop} />
          <LegalLinks links={manageUrl ? { Manage: manageUrl } : {}} />
        </View>
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
  body: { paddingTop: 0, gap: 16 },
  tiers: { gap: 10 },
});
