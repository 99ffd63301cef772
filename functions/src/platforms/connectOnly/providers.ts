import * as identities from './identities';
import type { Provider } from './provider';

export const PROVIDERS: Record<string, Provider> = {
  linkedin: {
    authorizeUrl: 'https://www.linkedin.com/oauth/v2/authorization',
    tokenUrl: 'https://www.linkedin.com/oauth/v2/accessToken',
    revokeUrl: 'https://www.linkedin.com/oauth/v2/revoke',
    scope: 'openid profile',
    clientAuth: 'body',
    sharesGrant: true,
    identify: identities.linkedin,
  },
  discord: {
    authorizeUrl: 'https://discord.com/oauth2/authorize',
    tokenUrl: 'https://discord.com/api/oauth2/token',
    revokeUrl: 'https://discord.com/api/oauth2/token/revoke',
    scope: 'identify',
    clientAuth: 'basic',
    usesPkce: true,
    sharesGrant: true,
    identify: identities.discord,
  },
  telegram: {
    authorizeUrl: 'https://oauth.telegram.org/auth',
    tokenUrl: 'https://oauth.telegram.org/token',
    scope: 'openid profile',
    clientAuth: 'basic',
    usesPkce: true,
    openId: {
      issuer: 'https://oauth.telegram.org',
      keysUrl: 'https://oauth.telegram.org/.well-known/jwks.json',
    },
    identify: identities.telegram,
  },
  tumblr: {
    authorizeUrl: 'https://www.tumblr.com/oauth2/authorize',
    tokenUrl: 'https://api.tumblr.com/v2/oauth2/token',
    scope: 'basic offline_access',
    clientAuth: 'body',
    identify: identities.tumblr,
  },
  twitch: {
    authorizeUrl: 'https://id.twitch.tv/oauth2/authorize',
    tokenUrl: 'https://id.twitch.tv/oauth2/token',
    revokeUrl: 'https://id.twitch.tv/oauth2/revoke',
    checkUrl: 'https://id.twitch.tv/oauth2/validate',
    scope: '',
    clientAuth: 'body',
    apiHeaders: ({ clientId }) => ({ 'client-id': clientId }),
    deadGrant: /Invalid (refresh token|authorization code)/i,
    identify: identities.twitch,
  },
  patreon: {
    authorizeUrl: 'https://www.patreon.com/oauth2/authorize',
    tokenUrl: 'https://www.patreon.com/api/oauth2/token',
    scope: 'identity campaigns',
    clientAuth: 'body',
    identify: identities.patreon,
  },
  etsy: {
    authorizeUrl: 'https://www.etsy.com/oauth/connect',
    tokenUrl: 'https://api.etsy.com/v3/public/oauth/token',
    scope: 'shops_r',
    clientAuth: 'id',
    usesPkce: true,
    apiHeaders: ({ clientId, clientSecret }) => ({
      'x-api-key': `${clientId}:${clientSecret}`,
    }),
    identify: identities.etsy,
  },
};
