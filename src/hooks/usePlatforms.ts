import { useCallback } from 'react';
import { useUserData } from '../context/UserContext';
import { OFFERED_PLATFORMS, refreshPlatforms } from '../data/platformFlags';
import { platformOf } from '../domain/platforms';
import type { PlatformDef } from '../domain/records/platform';
import { useCatchUp } from './useCatchUp';
import { useLocalValue } from './useLocalValue';

/** The platforms as the server last described them. */
export function usePlatforms(): readonly PlatformDef[] {
  return useLocalValue(OFFERED_PLATFORMS)[0];
}

export function usePlatform(key: string): PlatformDef {
  return platformOf(key, usePlatforms());
}

export function usePlatformRefresh(): void {
  const data = useUserData();
  useCatchUp(useCallback(isWanted => refreshPlatforms(data, isWanted), [data]));
}
