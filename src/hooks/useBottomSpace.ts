import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TAB_BAR_HEIGHT } from '../theme/measures';

export function useBottomInset(): number {
  return Math.max(GUTTER, useSafeAreaInsets().bottom);
}

/** The room to leave at the bottom for the home bar and, on a tab, the floating tab bar. */
export function useBottomSpace(): number {
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isOnTab ? TAB_BAR_HEIGHT + 12 : 0);
}
