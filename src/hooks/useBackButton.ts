import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive` and its screen is on top, Android's back button calls `onBack` instead of leaving. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  const screen = use(NavigationContext);
  const handle = useEffectEvent(() => {
    const isOnTop = screen?.isFocused() ?? true;
    if (isOnTop) {
      onBack();
    }
    return isOnTop;
  });
  useEffect(() => {
    if (isActive && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => handle(),
      );
      return () => subscription.remove();
    }
  }, [isActive]);
}
