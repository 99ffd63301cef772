import {
  NodeOAuthClient,
  type NodeOAuthClientOptions,
  type NodeSavedSession,
  type NodeSavedState,
} from '@atproto/oauth-client-node';
import { callOut, REFRESH_TIMEOUT_MS } from '../../outbound/http';
import type { ServerSettings } from '../../server';
import { PlatformError } from '../errors';
import { clientMetadata, signingKeys } from './clientIdentity';

/** The library speaks `fetch`. This sends it through the guarded client like everything else. */
function guardedFetch(settings: ServerSettings): typeof fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    const body = await request.text();
    const response = await callOut(settings, {
      method: request.method,
      url: request.url,
      headers: Object.fromEntries(request.headers),
      body: body || undefined,
      timeoutMs:
        new URLSearchParams(body).get('grant_type') === 'refresh_token'
          ? REFRESH_TIMEOUT_MS
          : undefined,
    });
    return new Response(response.text || null, {
      status: response.status,
      headers: response.headers as Record<string, string>,
    });
  };
}

/** A store for the length of one call. */
export function memoryStore<Value>(entries: Map<string, Value> = new Map()) {
  return {
    get: (key: string) => entries.get(key),
    set(key: string, value: Value) {
      entries.set(key, value);
    },
    del(key: string) {
      entries.delete(key);
    },
  };
}

type Stores = Partial<
  Pick<NodeOAuthClientOptions, 'stateStore' | 'sessionStore' | 'onDelete'>
>;

/** One client per connection: the library keys sessions by account, and two workspaces may share one. */
export async function oauthClient(
  settings: ServerSettings,
  stores: Stores,
): Promise<NodeOAuthClient> {
  return new NodeOAuthClient({
    clientMetadata: clientMetadata(settings),
    keyset: await signingKeys(settings),
    fetch: guardedFetch(settings),
    allowHttp: settings.outbound.allowPrivate,
    handleResolver: settings.bluesky?.handleResolver,
    plcDirectoryUrl: settings.bluesky?.plcDirectoryUrl,
    // The caller holds the connection's lease, so no other refresh can be running.
    requestLock: async (_, work) => work(),
    stateStore: memoryStore<NodeSavedState>(),
    sessionStore: memoryStore<NodeSavedSession>(),
    ...stores,
  });
}

/** The library wraps what `fetch` throws, sometimes several times. */
export function platformErrorWithin(error: unknown): PlatformError | undefined {
  if (error instanceof PlatformError) {
    return error;
  }
  return error instanceof Error ? platformErrorWithin(error.cause) : undefined;
}
