import { AppError } from '../../../src/domain/errors';
import { platformOf } from '../../../src/domain/platforms';
import type { PlatformDef } from '../../../src/domain/records/platform';
import type { Server } from '../server';
import type { AdapterLoader, PlatformAdapter } from './contract';

/** Each client loads on first use, which keeps the API's cold start short. */
function configuredLoaders({
  oauthClients: { youtube },
  bluesky,
  adapters,
}: Server): Map<string, AdapterLoader | undefined> {
  return new Map(
    Object.entries<AdapterLoader | undefined>({
      youtube:
        youtube &&
        (async server =>
          (await import('./youtube/adapter')).youtubeAdapter(server, youtube)),
      bluesky:
        bluesky &&
        (async server =>
          (await import('./bluesky/adapter')).blueskyAdapter(server)),
      mastodon: async server =>
        (await import('./mastodon/adapter')).mastodonAdapter(server),
      ...adapters,
    }),
  );
}

export async function loadAdapter(
  server: Server,
  platformKey: string,
): Promise<PlatformAdapter> {
  const load = configuredLoaders(server).get(platformKey);
  if (!load) {
    throw new AppError(
      'refused',
      `${platformOf(platformKey).name} cannot be connected yet.`,
    );
  }
  return load(server);
}

/** The platform as this server offers it. */
export async function currentPlatform(
  server: Server,
  platformKey: string,
): Promise<PlatformDef> {
  const platform = platformOf(platformKey);
  return configuredLoaders(server).get(platformKey)
    ? platform
    : { ...platform, status: 'coming_soon' };
}
