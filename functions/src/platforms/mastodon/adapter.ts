import * as v from 'valibot';
import { callOut, encodeParams, withQuery } from '../../outbound/http';
import type { OAuthClient, Server } from '../../server';
import { codeGrant, requestTokens, startCodeFlow } from '../codeFlow';
import type { PlatformAdapter } from '../contract';
import { isOk } from '../responses';
import {
  mastodonClient,
  mastodonFailure,
  type Credentials,
  type Instance,
  type MastodonClient,
} from './client';
import { conversationOf } from './conversation';
import { findInstance, lengthRuleAt } from './instance';
import { lookUpStatuses } from './lookUp';
import { findStatuses, postStatus } from './posting';
import { clientFields, registrationAt, SCOPES } from './registration';
import { AccountSchema, fullHandle } from './status';
import { fetchNotifications } from './sync';

type Pending = Instance & { app: OAuthClient; verifier: string };

const OwnAccountSchema = v.object({
  ...AccountSchema.entries,
  followers_count: v.nullish(v.number(), null),
  statuses_count: v.nullish(v.number(), null),
});

function ownAccount(client: MastodonClient) {
  return client('accounts/verify_credentials', OwnAccountSchema);
}

export function mastodonAdapter(
  server: Server,
): PlatformAdapter<Credentials, Pending> {
  return {
    async beginSignIn(handle) {
      const instance = await findInstance(server, handle);
      const app = await registrationAt(server, instance.host);
      const { state, verifier, query, challenge } = startCodeFlow(server);
      const url = withQuery(`https://${instance.host}/oauth/authorize`, {
        ...query,
        ...challenge,
        client_id: app.clientId,
        scope: SCOPES,
      });
      return { url, state, pending: { ...instance, app, verifier } };
    },

    async finishSignIn({ verifier, host, domain, app }, returned) {
      const {
        tokens: { accessToken },
        scopes,
      } = await requestTokens(
        server,
        {
          platformName: 'Mastodon',
          url: `https://${host}/oauth/token`,
          fields: clientFields(app),
        },
        codeGrant(server, returned, verifier),
      );
      const { id } = await ownAccount(
        mastodonClient(server, { host, accessToken }),
      );
      return { credentials: { id, host, domain, app, accessToken }, scopes };
    },

    open({ credentials: self }) {
      const client = mastodonClient(server, self);
      return {
        async profile() {
          const account = await ownAccount(client);
          return {
            // Account ids are unique only within a server.
            accountId: `${account.id}@${self.host}`,
            handle: fullHandle(account.acct, self),
            name: account.display_name || account.acct,
            avatar: account.avatar,
            lengthRule: await lengthRuleAt(server, self.host),
            followers: account.followers_count,
            posts: account.statuses_count,
          };
        },
        async revoke() {
          const response = await callOut(server, {
            method: 'POST',
            url: `https://${self.host}/oauth/revoke`,
            body: encodeParams({
              ...clientFields(self.app),
              token: self.accessToken,
            }),
          });
          if (!isOk(response)) {
            throw mastodonFailure(server, response);
          }
        },
        inbox: {
          fetchSince: cursor =>
            fetchNotifications(client, self, cursor, server.clock.now()),
          context: item => conversationOf(client, self, item),
          post: outgoing => postStatus(client, outgoing),
          findPosted: outgoing => findStatuses(client, self, outgoing),

          // Some servers ignore the idempotency key, and may still be working on the first try.
          searchesToBeSure: 2,
          lookUp: ids => lookUpStatuses(client, self, ids),
        },
      };
    },
  };
}
