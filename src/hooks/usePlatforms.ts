import { platformOf, PLATFORMS } from '../domain/platforms';
import type { PlatformDef } from '../domain/records/platform';

export function usePlatforms(): readonly PlatformDef[] {
  return PLATFORMS;
}

export function usePlatform(key: string): PlatformDef {
  return platformOf(key, usePlatforms());
}
