import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { PLATFORMS } from '../domain/platforms';
import { PlatformDefSchema } from '../domain/records/platform';
import { localValue } from './LocalValues';
import type { UserData } from './UserData';

/** The built-in list stands until the server has been heard from once. */
export const OFFERED_PLATFORMS = localValue(
  'platforms',
  v.array(PlatformDefSchema),
  PLATFORMS,
);

export async function refreshPlatforms(
  { runtime, local }: UserData,
  isWanted: () => boolean,
): Promise<void> {
  const { platforms } = await runtime.api('platforms.list', {});
  if (isWanted() && !isEqual(platforms, local.get(OFFERED_PLATFORMS))) {
    await local.set(OFFERED_PLATFORMS, platforms);
  }
}
