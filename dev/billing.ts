import AsyncStorage from '@react-native-async-storage/async-storage';
import type { BillingPart } from '../src/device/billing';
import type { Store } from '../src/domain/records/account';
import { fixedTierBilling } from '../test/fixedTierBilling';
import type { Ports } from './ports';
import { remoteControls } from './standIns/remote';

export function devBilling(ports: Ports, store: Store): BillingPart {
  // The preview at `/?no-store` shows the Paywall as a release without a store has it.
  if (globalThis.location?.search === '?no-store') {
    return {};
  }
  const { appStore, playStore } = remoteControls(ports);
  return {
    billing: fixedTierBilling(
      store,
      store === 'apple' ? appStore : playStore,
      AsyncStorage,
    ),
  };
}
