import * as v from 'valibot';
import { callOut, encodeParams } from '../../outbound/http';
import type { OAuthClient, Server } from '../../server';
import { hashId } from '../../store/documents';
import { seal, unseal } from '../../store/vault';
import { redirectUri } from '../codeFlow';
import { isOk, readBody } from '../responses';
import { mastodonFailure } from './client';

export const SCOPES =
  'read:accounts read:notifications read:statuses write:statuses';

export function clientFields({ clientId, clientSecret }: OAuthClient) {
  return { client_id: clientId, client_secret: clientSecret };
}

/** A server that has forgotten the app would show an error page with no way back. */
async function isForgotten(
  server: Server,
  host: string,
  app: OAuthClient,
): Promise<boolean> {
  const { status } = await callOut(server, {
    method: 'POST',
    url: `https://${host}/oauth/token`,
    body: encodeParams({
      ...clientFields(app),
      grant_type: 'client_credentials',
      scope: SCOPES,
    }),
  });
  return status === 401;
}

/** This app's credentials on one Mastodon server, registered once and shared by its users. */
export async function registrationAt(
  server: Server,
  host: string,
): Promise<OAuthClient> {
  const ref = server.db
    .collection('mastodonApps')
    .doc(hashId(host, redirectUri(server), SCOPES));
  const sealed: string | undefined = (await ref.get()).get('sealed');
  const known = sealed && unseal<OAuthClient>(server, ref.id, sealed);
  if (known && !(await isForgotten(server, host, known))) {
    return known;
  }

  const response = await callOut(server, {
    method: 'POST',
    url: `https://${host}/api/v1/apps`,
    body: {
      client_name: 'Creator Inbox',
      redirect_uris: redirectUri(server),
      scopes: SCOPES,
    },
  });
  if (!isOk(response)) {
    throw mastodonFailure(server, response);
  }
  const registered = readBody(
    v.object({ client_id: v.string(), client_secret: v.string() }),
    response,
  );
  const app = {
    clientId: registered.client_id,
    clientSecret: registered.client_secret,
  };
  await ref.set({ sealed: seal(server, ref.id, app) });
  return app;
}
