import { createPublicKey } from 'node:crypto';
import {
  JoseKey,
  Keyset,
  type OAuthClientMetadataInput,
} from '@atproto/oauth-client-node';
import type { ServerSettings } from '../../server';
import { hashId } from '../../store/documents';
import { CLIENT_METADATA_PATH, JWKS_PATH, RETURN_PATH } from '../publicPaths';

const READS = [
  'notification.listNotifications',
  'feed.getPostThread',
  'feed.getPosts',
  'actor.getProfile',
];

/** Reading the inbox and creating posts: no editing, deleting, timeline or chat. */
export const SCOPES = [
  'atproto',
  'repo:app.bsky.feed.post?action=create',
  ...READS.map(method => `rpc:app.bsky.${method}?aud=*`),
];

/** Bluesky has no app registration: the address of this document is the client id. */
export function clientMetadata({
  publicUrl,
}: ServerSettings): OAuthClientMetadataInput {
  return {
    client_id: publicUrl + CLIENT_METADATA_PATH,
    client_name: 'Creator Inbox',
    redirect_uris: [publicUrl + RETURN_PATH],
    jwks_uri: publicUrl + JWKS_PATH,
    grant_types: ['authorization_code', 'refresh_token'],
    response_types: ['code'],
    scope: SCOPES.join(' '),
    application_type: 'web',
    token_endpoint_auth_method: 'private_key_jwt',
    token_endpoint_auth_signing_alg: 'ES256',
    dpop_bound_access_tokens: true,
  };
}

export async function signingKeys({
  bluesky,
}: ServerSettings): Promise<Keyset> {
  if (!bluesky) {
    return new Keyset([]);
  }
  // Servers cache keys by id, so a new key must never reuse one.
  const keyId = hashId(
    createPublicKey(bluesky.signingKey)
      .export({ type: 'spki', format: 'pem' })
      .toString(),
  );
  return new Keyset([
    await JoseKey.fromPKCS8(bluesky.signingKey, 'ES256', keyId),
  ]);
}

export async function publicKeys(settings: ServerSettings) {
  return (await signingKeys(settings)).publicJwks;
}
