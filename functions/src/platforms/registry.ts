import { AppError } from '../../../src/domain/errors';
import { platformOf } from '../../../src/domain/platforms';
import type { PlatformDef } from '../../../src/domain/records/platform';
import { MINUTE_MS } from '../../../src/domain/time';
import type { Server } from '../server';
import { cached } from '../store/cached';
import { PROVIDERS } from './connectOnly/providers';
import type { AdapterLoader, PlatformAdapter } from './contract';
import { readFlaggedPlatforms } from './flags';

const flaggedPlatforms = cached(MINUTE_MS, readFlaggedPlatforms);

function connectOnlyLoaders(clients: Server['oauthClients']) {
  return Object.fromEntries(
    Object.entries(PROVIDERS).map(
      ([key, provider]): [string, AdapterLoader | undefined] => {
        const client = clients[key];
        return [
          key,
          client &&
            (async server =>
              (await import('./connectOnly/adapter')).connectOnlyAdapter(
                server,
                key,
                provider,
                client,
              )),
        ];
      },
    ),
  );
}

/** Each client loads on first use, which keeps the API's cold start short. */
function configuredLoaders({
  oauthClients,
  bluesky,
  adapters,
}: Server): Map<string, AdapterLoader | undefined> {
  const { youtube } = oauthClients;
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
      ...connectOnlyLoaders(oauthClients),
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

/** No flag can promise more than this server has the credentials and the code for. */
function asOffered(server: Server, platform: PlatformDef): PlatformDef {
  const { key, status } = platform;
  if (!configuredLoaders(server).get(key)) {
    return { ...platform, status: 'coming_soon' };
  }
  const lacksInbox = Object.hasOwn(PROVIDERS, key) && !server.adapters?.[key];
  return status === 'live' && lacksInbox
    ? { ...platform, status: 'connect_only' }
    : platform;
}

/** The platform as this server offers it, by flags that are at most a minute old. */
export async function currentPlatform(
  server: Server,
  platformKey: string,
): Promise<PlatformDef> {
  return asOffered(
    server,
    platformOf(platformKey, await flaggedPlatforms(server)),
  );
}

/** Reads the flags afresh, because phones keep the answer. */
export async function listPlatforms(server: Server): Promise<PlatformDef[]> {
  return (await flaggedPlatforms(server, 0)).map(platform =>
    asOffered(server, platform),
  );
}
