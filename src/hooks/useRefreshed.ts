import { useCallback } from 'react';
import { useUserData } from '../context/UserContext';
import type { UserData } from '../data/UserData';
import { useCatchUp } from './useCatchUp';

/** Brings a stored answer up to date while its component is shown. Keep `refresh` stable. */
export function useRefreshed(
  refresh: (data: UserData) => Promise<unknown>,
  isNeeded = true,
): void {
  const data = useUserData();
  useCatchUp(
    useCallback(
      async () => isNeeded && refresh(data),
      [data, refresh, isNeeded],
    ),
  );
}
