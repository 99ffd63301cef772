import * as v from 'valibot';
import { DAY_MS, HOUR_MS } from '../../../../src/domain/time';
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
import type { Counts, PlatformAdapter, Profile } from '../contract';
import { PlatformError } from '../errors';
import { WebUrlSchema } from '../responses';
import { NO_CHANNEL, youtubeClient, type YoutubeClient } from './client';
import { lookUpComments } from './comments';
import { youtubeQuota } from './quota';
import { conversationOf, findReplies, postReply } from './replies';
import { fetchComments } from './sync';

const SCOPE = 'https://www.googleapis.com/auth/youtube.force-ssl';

type Credentials = Tokens & { channelId: string };

const CountSchema = v.optional(
  v.pipe(v.string(), v.digits(), v.transform(Number)),
);
const ChannelSchema = v.object({
  id: v.string(),
  snippet: v.object({
    title: v.string(),
    customUrl: v.optional(v.string()),
    thumbnails: v.optional(
      v.object({ default: v.optional(v.object({ url: WebUrlSchema })) }),
    ),
  }),
  statistics: v.object({
    subscriberCount: CountSchema,
    videoCount: CountSchema,
    hiddenSubscriberCount: v.optional(v.boolean()),
  }),
});

async function ownChannel(client: YoutubeClient): Promise<Profile & Counts> {
  const {
    entries: [channel],
  } = await client.list('channels', ChannelSchema, {
    part: 'snippet,statistics',
    mine: true,
  });
  if (!channel) {
    throw new PlatformError('refused', NO_CHANNEL);
  }
  const { snippet, statistics } = channel;
  return {
    accountId: channel.id,
    handle: snippet.customUrl ?? snippet.title,
    name: snippet.title,
    avatar: snippet.thumbnails?.default?.url,
    followers: statistics.hiddenSubscriberCount
      ? null
      : statistics.subscriberCount ?? null,
    posts: statistics.videoCount ?? null,
  };
}

export function youtubeAdapter(
  server: Server,
  { clientId, clientSecret }: OAuthClient,
): PlatformAdapter<Credentials, { verifier: string }> {
  const endpoint: TokenEndpoint = {
    platformName: 'YouTube',
    url: 'https://oauth2.googleapis.com/token',
    fields: { client_id: clientId, client_secret: clientSecret },
  };

  return {
    sharesGrant: true,

    async beginSignIn() {
      const { state, verifier, query, challenge } = startCodeFlow(server);
      const url = withQuery('https://accounts.google.com/o/oauth2/v2/auth', {
        ...query,
        ...challenge,
        client_id: clientId,
        scope: SCOPE,
        // Google gives a refresh token only when it has shown the consent screen.
        access_type: 'offline',
        prompt: 'consent',
      });
      return { url, state, pending: { verifier } };
    },

    async finishSignIn({ verifier }, returned) {
      const { tokens, scopes } = await requestTokens(
        server,
        endpoint,
        codeGrant(server, returned, verifier),
      );
      if (!scopes.includes(SCOPE)) {
        throw new PlatformError(
          'refused',
          'YouTube access was not granted. Connect again and leave its box ticked.',
        );
      }
      const withToken = refreshingCaller(server, endpoint, {
        credentials: tokens,
        save: async refreshed => {
          Object.assign(tokens, refreshed);
        },
      });
      const { accountId } = await ownChannel(
        youtubeClient(server, withToken, youtubeQuota(server), 'essential'),
      );
      return { credentials: { ...tokens, channelId: accountId }, scopes };
    },

    open(keeper) {
      const withToken = refreshingCaller(server, endpoint, keeper);
      const quota = youtubeQuota(server, keeper.allowance);
      const reader = youtubeClient(server, withToken, quota, 'routine');
      const client = youtubeClient(server, withToken, quota, 'essential');
      const { channelId, refreshToken, accessToken } = keeper.credentials;
      return {
        profile: () => ownChannel(client),
        async revoke() {
          const response = await callOut(server, {
            method: 'POST',
            url: 'https://oauth2.googleapis.com/revoke',
            body: encodeParams({ token: refreshToken ?? accessToken }),
          });
          checkRevoked(server, response);
        },
        inbox: {
          fetchSince: cursor =>
            fetchComments(reader, channelId, cursor, server.clock.now()),
          context: item => conversationOf(reader, item),
          post: outgoing => postReply(client, outgoing),
          findPosted: outgoing => findReplies(client, channelId, outgoing),
          searchesToBeSure: 2,
          lookUp: ids => lookUpComments(reader, ids),
          recheckEveryMs: 8 * HOUR_MS,
          keepDeletedMs: 14 * DAY_MS,
          shortestGap: quota.shortestGap,
          hasDrawnQuota: quota.hasDrawn,
          async moderate({ externalId: id }, moderation) {
            await client.post('comments/setModerationStatus', {
              id,
              moderationStatus: 'rejected',
              banAuthor: moderation === 'banned',
            });
          },
        },
      };
    },
  };
}
