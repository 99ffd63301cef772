import * as v from 'valibot';
import { platformOf } from '../../../../src/domain/platforms';
import { callOut, encodeParams, withQuery } from '../../outbound/http';
import type { OAuthClient, Server } from '../../server';
import {
  checkRevoked,
  codeGrant,
  refreshingCaller,
  requestTokens,
  startCodeFlow,
  type TokenEndpoint,
  type Tokens,
} from '../codeFlow';
import type { Keeper, PlatformAdapter } from '../contract';
import { PlatformError, signInEnded } from '../errors';
import { idTokenReader } from '../idToken';
import { failureOf, isOk, readBody } from '../responses';
import type { Provider, Read } from './provider';

type Credentials = Tokens & { claims?: unknown };

function clientProof(
  { clientAuth }: Provider,
  { clientId, clientSecret }: OAuthClient,
): Pick<TokenEndpoint, 'fields' | 'headers'> {
  switch (clientAuth) {
    case 'body':
      return { fields: { client_id: clientId, client_secret: clientSecret } };
    case 'id':
      return { fields: { client_id: clientId } };
    case 'basic':
      return {
        fields: { client_id: clientId },
        headers: {
          authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`,
        },
      };
  }
}

/** Signs in, names the account and gives the token back, for any platform in the table. */
export function connectOnlyAdapter(
  server: Server,
  platformKey: string,
  provider: Provider,
  client: OAuthClient,
): PlatformAdapter<Credentials, { verifier?: string }> {
  const platformName = platformOf(platformKey).name;
  const endpoint: TokenEndpoint = {
    platformName,
    url: provider.tokenUrl,
    deadGrant: provider.deadGrant,
    ...clientProof(provider, client),
  };

  async function claimsOf(idToken = '') {
    const claims =
      provider.openId &&
      (await idTokenReader(provider.openId)(server, idToken, client.clientId));
    if (provider.openId && !claims?.sub) {
      throw new PlatformError(
        'refused',
        `${platformName} did not confirm who signed in. Try connecting again.`,
      );
    }
    return claims;
  }

  function readerFor(keeper: Keeper<Credentials>): Read {
    const withToken = refreshingCaller(server, endpoint, keeper);
    return async (url, schema, query) => {
      const response = await withToken(authorization =>
        callOut(server, {
          url,
          query,
          headers: { authorization, ...provider.apiHeaders?.(client) },
        }),
      );
      if (!isOk(response)) {
        throw response.status === 401
          ? signInEnded('expired', platformName)
          : failureOf(response, { now: server.clock.now() });
      }
      return readBody(schema, response);
    };
  }

  return {
    sharesGrant: provider.sharesGrant,

    async beginSignIn() {
      const { state, verifier, query, challenge } = startCodeFlow(server);
      const url = withQuery(provider.authorizeUrl, {
        ...query,
        ...(provider.usesPkce && challenge),
        client_id: client.clientId,
        scope: provider.scope,
      });
      return { url, state, pending: provider.usesPkce ? { verifier } : {} };
    },

    async finishSignIn({ verifier }, returned) {
      const { tokens, scopes, idToken } = await requestTokens(
        server,
        endpoint,
        codeGrant(server, returned, verifier),
      );
      return {
        credentials: { ...tokens, claims: await claimsOf(idToken) },
        // A reply may leave the scopes out when they are the ones asked for.
        scopes:
          scopes.length > 0
            ? scopes
            : provider.scope.split(' ').filter(Boolean),
      };
    },

    open: keeper => ({
      checkToken: async () =>
        provider.checkUrl && readerFor(keeper)(provider.checkUrl, v.object({})),
      async profile() {
        const {
          followers = null,
          posts = null,
          ...profile
        } = await provider.identify(
          readerFor(keeper),
          keeper.credentials.claims,
        );
        return { ...profile, followers, posts };
      },

      async revoke() {
        const { revokeUrl: url } = provider;
        if (!url) {
          return;
        }
        // Revoking a lapsed access token would leave its refresh token alive, so it is renewed first.
        const response = await refreshingCaller(
          server,
          endpoint,
          keeper,
        )(authorization =>
          callOut(server, {
            method: 'POST',
            url,
            headers: endpoint.headers,
            body: encodeParams({
              ...endpoint.fields,
              token: authorization.replace('Bearer ', ''),
            }),
          }),
        );
        checkRevoked(server, response);
      },
    }),
  };
}
