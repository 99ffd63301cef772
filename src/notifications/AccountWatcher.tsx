import { useCallback } from 'react';
import { useUserData } from '../context/UserContext';
import { catchUpOnPurchases } from '../data/purchases';
import { useCatchUp } from '../hooks/useCatchUp';
import { usePlatformRefresh } from '../hooks/usePlatforms';

/** Keeps the platform flags current and finishes interrupted purchases. */
export function AccountWatcher() {
  const data = useUserData();
  const { billing } = data.runtime.device;
  usePlatformRefresh();
  useCatchUp(
    useCallback(
      async () => billing && catchUpOnPurchases(data, billing),
      [data, billing],
    ),
  );
  return null;
}
