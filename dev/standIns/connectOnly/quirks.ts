import type { Request } from 'express';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/domain/time';
import { STAND_IN_CLIENT } from '../../serverSettings';
import { queryOf, type NewAccount } from '../kit';

/** `isMissing` is an account with no shop, campaign or username. */
export type Account = Required<NewAccount> & {
  id: number;
  isMissing?: boolean;
};

export type Quirks = {
  consent: string;
  token: string;
  revoke?: { path: string; endsWholeGrant: boolean };
  /** The ways in which the client may name itself. */
  clientAuth: ('body' | 'basic' | 'id')[];
  pkce?: 'required' | 'refused';
  scopes: string[];
  tokenLifeMs: number;
  /** Left out where no refresh token is given. */
  refresh?: 'reusable' | 'singleUse';
  /** Fields laid over a standard token reply. */
  reply?(scope: string): object;
  /** The status and body for a dead code or refresh token. */
  deadGrant?(isRefresh: boolean): [number, object];
  /** The claims of an ID token, where the platform names the account in no other way. */
  idToken?: { issuer: string; keys: string; claims(account: Account): object };
  headers?: Record<string, string | RegExp>;
  api: Record<string, (account: Account, request: Request) => object>;
};

const { clientId, clientSecret } = STAND_IN_CLIENT;
const POSTS = 42;

/** JSON:API sends only the attributes that were named. */
function named(request: Request, type: string, attributes: object) {
  const wanted = queryOf(request).get(`fields[${type}]`)?.split(',') ?? [];
  return Object.fromEntries(
    Object.entries(attributes).filter(([name]) => wanted.includes(name)),
  );
}

export const QUIRKS = {
  linkedin: {
    consent: '/www.linkedin.com/oauth/v2/authorization',
    token: '/www.linkedin.com/oauth/v2/accessToken',
    revoke: { path: '/www.linkedin.com/oauth/v2/revoke', endsWholeGrant: true },
    clientAuth: ['body'],
    pkce: 'refused',
    scopes: ['openid', 'profile'],
    tokenLifeMs: 60 * DAY_MS,
    reply: scope => ({
      scope: scope.replaceAll(' ', ','),
      token_type: undefined,
    }),
    api: {
      '/api.linkedin.com/v2/userinfo': ({ id, handle }) => ({
        sub: `li${id}`,
        name: handle,
      }),
    },
  },
  discord: {
    consent: '/discord.com/oauth2/authorize',
    token: '/discord.com/api/oauth2/token',
    revoke: {
      path: '/discord.com/api/oauth2/token/revoke',
      endsWholeGrant: true,
    },
    clientAuth: ['body', 'basic'],
    scopes: ['identify'],
    tokenLifeMs: 7 * DAY_MS,
    refresh: 'singleUse',
    api: {
      '/discord.com/api/v10/users/@me': ({ id, handle }) => ({
        id: String(id),
        username: handle,
        global_name: null,
      }),
    },
  },
  telegram: {
    consent: '/oauth.telegram.org/auth',
    token: '/oauth.telegram.org/token',
    clientAuth: ['basic'],
    scopes: ['openid', 'profile'],
    tokenLifeMs: HOUR_MS,
    idToken: {
      issuer: 'https://oauth.telegram.org',
      keys: '/oauth.telegram.org/.well-known/jwks.json',
      claims: ({ id, handle, name, isMissing }) => ({
        sub: `opaque${id}`,
        id,
        name,
        preferred_username: isMissing ? undefined : handle,
      }),
    },
    api: {},
  },
  tumblr: {
    consent: '/www.tumblr.com/oauth2/authorize',
    token: '/api.tumblr.com/v2/oauth2/token',
    clientAuth: ['body'],
    scopes: ['basic', 'offline_access'],
    tokenLifeMs: 2520 * SECOND_MS,
    refresh: 'singleUse',
    reply: () => ({ id_token: false }),
    headers: { 'user-agent': /^CreatorInbox/ },
    api: {
      '/api.tumblr.com/v2/user/info': ({ handle, name, followers }) => ({
        response: {
          user: {
            name: handle,
            blogs: [
              { name: 'side-blog', primary: false, followers: 1 },
              { name: handle, title: name, primary: true, followers },
            ],
          },
        },
      }),
      '/api.tumblr.com/v2/blog/:blog/info': () => ({
        response: { blog: { posts: POSTS } },
      }),
    },
  },
  twitch: {
    consent: '/id.twitch.tv/oauth2/authorize',
    token: '/id.twitch.tv/oauth2/token',
    revoke: { path: '/id.twitch.tv/oauth2/revoke', endsWholeGrant: false },
    clientAuth: ['body'],
    scopes: [],
    tokenLifeMs: 4 * HOUR_MS,
    refresh: 'reusable',
    reply: scope => ({ scope: scope.split(' ').filter(Boolean) }),
    deadGrant: isRefresh => [
      400,
      {
        status: 400,
        message: isRefresh
          ? 'Invalid refresh token'
          : 'Invalid authorization code',
      },
    ],
    headers: { 'client-id': clientId },
    api: {
      '/id.twitch.tv/oauth2/validate': ({ id, handle }) => ({
        user_id: String(id),
        login: handle,
      }),
      '/api.twitch.tv/helix/users': ({ id, handle, name }) => ({
        data: [{ id: String(id), login: handle, display_name: name }],
      }),
      '/api.twitch.tv/helix/channels/followers': (
        { id, followers },
        request,
      ) => ({
        total:
          queryOf(request).get('broadcaster_id') === String(id) ? followers : 0,
      }),
    },
  },
  patreon: {
    consent: '/www.patreon.com/oauth2/authorize',
    token: '/www.patreon.com/api/oauth2/token',
    clientAuth: ['body'],
    scopes: ['identity', 'campaigns'],
    tokenLifeMs: 31 * DAY_MS,
    refresh: 'singleUse',
    deadGrant: () => [401, { error: 'invalid_grant' }],
    headers: { 'user-agent': /./ },
    api: {
      '/www.patreon.com/api/oauth2/v2/identity': ({ id, name }, request) => ({
        data: {
          id: String(id),
          attributes: named(request, 'user', { full_name: name }),
        },
      }),
      '/www.patreon.com/api/oauth2/v2/campaigns': (
        { handle, followers, isMissing },
        request,
      ) => ({
        data: isMissing
          ? []
          : [
              {
                attributes: named(request, 'campaign', {
                  vanity: handle,
                  patron_count: followers,
                }),
              },
            ],
      }),
    },
  },
  etsy: {
    consent: '/www.etsy.com/oauth/connect',
    token: '/api.etsy.com/v3/public/oauth/token',
    clientAuth: ['id'],
    pkce: 'required',
    scopes: ['shops_r'],
    tokenLifeMs: HOUR_MS,
    refresh: 'reusable',
    reply: () => ({ scope: undefined }),
    headers: { 'x-api-key': `${clientId}:${clientSecret}` },
    api: {
      '/api.etsy.com/v3/application/users/me': ({ id, isMissing }) => ({
        user_id: id,
        shop_id: isMissing ? null : id + 1,
      }),
      '/api.etsy.com/v3/application/shops/:shop': ({ handle, followers }) => ({
        shop_name: handle,
        num_favorers: followers,
        listing_active_count: POSTS,
      }),
    },
  },
} satisfies Record<string, Quirks>;
