import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ACCOUNT_LIMITS, TIER_NAMES } from '../../domain/plans';
import { ownsUnlock, type PaidTier } from '../../domain/products';
import type { PlanStanding } from '../../hooks/usePlan';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { themedStyles } from '../../hooks/useStyles';
import { layout, RADIUS } from '../../theme/measures';
import { SHADOWS } from '../../theme/shadows';
import type { Prices } from './useShop';

type Props = {
  tier: PaidTier;
  plan: PlanStanding;
  prices?: Prices;
  isSelected: boolean;
  onPress(): void;
};

export function TierCard({ tier, plan, prices, isSelected, onPress }: Props) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isCurrent = plan.isActive && plan.tier === tier;
  const isUnlocked = ownsUnlock(plan, tier);
  const room =
    tier === 'elite'
      ? 'Unlimited accounts'
      : `Up to ${ACCOUNT_LIMITS[tier]} accounts`;
  const extras =
    tier === 'elite' && 'Brand kits, client workspaces, team approvals';
  const cost =
    prices &&
    `${isUnlocked ? 'unlocked' : `${prices.unlock.displayPrice} once`} plus ${
      prices.monthly.displayPrice
    } a month`;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[TIER_NAMES[tier], isCurrent && 'current plan', room, extras, cost]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      shape={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isSelected ? 'action' : 'fieldOutline'}
      />
      <View style={[layout.fill, layout.tightStack]}>
        <View
          style={isNarrow ? layout.tightStack : [layout.wrap, styles.apart]}
        >
          <View>
            <View style={layout.row}>
              <Text variant="header" color="heading">
                {TIER_NAMES[tier]}
              </Text>
              {isCurrent && <Badge label="Current" />}
            </View>
            <Text color="supporting">{room}</Text>
          </View>
          {prices && (
            <View
              style={
                isNarrow ? [layout.wrap, styles.pricesInLine] : styles.prices
              }
            >
              <Text variant="caption" color="quiet">
                <Text variant="row">
                  {isUnlocked ? 'Unlocked' : prices.unlock.displayPrice}
                </Text>
                {!isUnlocked && ' once'}
              </Text>
              <Text variant="caption" color="quiet">
                + <Text variant="section">{prices.monthly.displayPrice}</Text> a
                month
              </Text>
            </View>
          )}
        </View>
        {extras && (
          <Text variant="caption" color="quiet">
            {extras}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    paddingStart: 12,
    paddingEnd: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.card,
  },
  selected: {
    borderColor: palette.action,
    boxShadow: `0 0 0 1px ${palette.action}`,
  },
  apart: { justifyContent: 'space-between' },
  pricesInLine: { alignItems: 'baseline', columnGap: 4 },
  prices: { flexGrow: 1, alignItems: 'flex-end' },
}));
