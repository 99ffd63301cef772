import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../context/RuntimeContext';
import { useNow } from '../../hooks/useNow';
import type { Entitlement } from '../../domain/records/account';
import type { PaidTier } from '../../domain/products';
import { layout } from '../../theme/measures';
import { termsOf } from './terms';
import type { Shop } from './useShop';

type Props = { tier: PaidTier; plan: Entitlement; shop: Shop };

/** The buy button with exactly what it will charge, or why there is none. */
export function Checkout({ tier, plan, shop }: Props) {
  const isOnline = useIsOnline();
  const now = useNow();
  const prices = shop.pricesOf(tier);
  if (!shop.isOpen) {
    return (
      <Banner message="Purchases are unavailable in this version of the app." />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="Buying a plan needs a connection."
      />
    );
  }
  if (!prices) {
    return shop.isLoading ? (
      <Banner icon="time-outline" message="Asking the store for prices…" />
    ) : (
      <Banner
        tone="warning"
        message="The store sent no prices. Check that you are signed in to it."
      />
    );
  }
  const { due, action, finePrint } = termsOf(plan, tier, prices, now);
  return (
    <View style={layout.stack}>
      <Button
        label={action}
        disabled={due.length === 0 || shop.activity === 'restoring'}
        isBusy={shop.activity === 'buying'}
        onPress={() => shop.buy(tier, due)}
      />
      <Text variant="small" color="quiet" style={layout.centeredText}>
        {finePrint}
      </Text>
    </View>
  );
}
