import {
  OAuthResolverError,
  type NodeSavedSession,
  type NodeSavedState,
} from '@atproto/oauth-client-node';
import * as v from 'valibot';
import { AppError } from '../../../../src/domain/errors';
import type { ServerSettings } from '../../server';
import type { PlatformAdapter } from '../contract';
import { PlatformError } from '../errors';
import { blueskyClient } from './client';
import { conversationOf } from './conversation';
import { memoryStore, oauthClient, platformErrorWithin } from './oauth';
import { ActorSchema, getPosts, messageOf } from './post';
import { createPost, findPost } from './posting';
import { fetchNotifications } from './sync';

const ProfileSchema = v.object({
  ...ActorSchema.entries,
  followersCount: v.nullish(v.number(), null),
  postsCount: v.nullish(v.number(), null),
});

/** Takes `@Ann.bsky.social`, a profile's address or a bare name. Bluesky's app wraps copied handles in direction marks. */
function parseHandle(typed: string): string {
  const handle = typed
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/^(@|(https?:\/\/)?bsky\.app\/profile\/)|\/$/g, '');
  if (!/^[a-z0-9][a-z0-9.:-]*$/.test(handle)) {
    throw new AppError('invalid', 'Enter a handle like name.bsky.social.');
  }
  return /[.:]/.test(handle) ? handle : `${handle}.bsky.social`;
}

function onlyEntry<Value>(entries: Map<string, Value>): [string, Value] {
  const [entry] = entries;
  if (!entry) {
    throw new Error('The OAuth client stored nothing.');
  }
  return entry;
}

export function blueskyAdapter(
  settings: ServerSettings,
): PlatformAdapter<NodeSavedSession, NodeSavedState> {
  return {
    async beginSignIn(typed) {
      const handle = parseHandle(typed);
      const states = new Map<string, NodeSavedState>();
      const client = await oauthClient(settings, {
        stateStore: memoryStore(states),
      });
      const url = await client
        .authorize(handle, { prompt: 'consent' })
        .catch(error => {
          throw (
            platformErrorWithin(error) ??
            (error instanceof OAuthResolverError
              ? new PlatformError(
                  'refused',
                  `No Bluesky account named ${handle} was found. Check the spelling.`,
                )
              : new PlatformError(
                  'unavailable',
                  'Bluesky could not start the sign-in. Try again later.',
                ))
          );
        });
      const [state, pending] = onlyEntry(states);
      return { url, state, pending };
    },

    async finishSignIn(pending, returned) {
      const sessions = new Map<string, NodeSavedSession>();
      const client = await oauthClient(settings, {
        stateStore: memoryStore(
          new Map([[returned.get('state') ?? '', pending]]),
        ),
        sessionStore: memoryStore(sessions),
      });
      await client.callback(returned).catch(error => {
        throw (
          platformErrorWithin(error) ??
          new PlatformError(
            'refused',
            'Bluesky did not accept the sign-in. Try connecting again.',
          )
        );
      });
      const [, credentials] = onlyEntry(sessions);
      return { credentials, scopes: credentials.tokenSet.scope.split(' ') };
    },

    open(keeper) {
      const client = blueskyClient(settings, keeper);
      return {
        async profile() {
          const profile = await client.get(
            'app.bsky.actor.getProfile',
            ProfileSchema,
            { actor: client.did },
          );
          return {
            accountId: client.did,
            handle: `@${profile.handle}`,
            name: profile.displayName || profile.handle,
            avatar: profile.avatar,
            followers: profile.followersCount,
            posts: profile.postsCount,
          };
        },
        revoke: client.signOut,
        inbox: {
          fetchSince: cursor =>
            fetchNotifications(client, cursor, settings.clock.now()),
          context: item => conversationOf(client, item),
          post: outgoing => createPost(client, outgoing),
          findPosted: outgoing => findPost(client, outgoing),
          searchesToBeSure: 1,
          lookUp: async uris => (await getPosts(client, uris)).map(messageOf),
        },
      };
    },
  };
}
