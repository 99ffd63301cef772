import { Router, type RequestHandler } from 'express';
import { calculateJwkThumbprint, EmbeddedJWK, jwtVerify, type JWK } from 'jose';
import { secret } from '../kit';
import type { Authority } from '../oauth';

export const PDS = 'https://bsky.social';
const NONCE = secret();

const METADATA = {
  issuer: PDS,
  authorization_endpoint: `${PDS}/oauth/authorize`,
  token_endpoint: `${PDS}/oauth/token`,
  revocation_endpoint: `${PDS}/oauth/revoke`,
  pushed_authorization_request_endpoint: `${PDS}/oauth/par`,
  require_pushed_authorization_requests: true,
  authorization_response_iss_parameter_supported: true,
  client_id_metadata_document_supported: true,
  scopes_supported: ['atproto'],
  response_types_supported: ['code'],
  grant_types_supported: ['authorization_code', 'refresh_token'],
  code_challenge_methods_supported: ['S256'],
  token_endpoint_auth_methods_supported: ['none', 'private_key_jwt'],
  token_endpoint_auth_signing_alg_values_supported: ['ES256'],
  dpop_signing_alg_values_supported: ['ES256'],
  protected_resources: [PDS],
};

/** Checks the request's proof and nonce, and leaves its key's thumbprint in `locals.proofKey`. */
export function requireProof(statusWithoutNonce: 400 | 401): RequestHandler {
  return async (request, response, next) => {
    response.set('dpop-nonce', NONCE);
    const proof = await jwtVerify(request.get('dpop') ?? '', EmbeddedJWK, {
      typ: 'dpop+jwt',
    }).catch(() => undefined);
    if (
      proof?.payload.htm !== request.method ||
      proof.payload.htu !== `https:/${request.originalUrl.split('?')[0]}`
    ) {
      return response.status(400).json({ error: 'invalid_dpop_proof' });
    }
    if (proof.payload.nonce !== NONCE) {
      return response
        .status(statusWithoutNonce)
        .set('www-authenticate', 'DPoP error="use_dpop_nonce"')
        .json({ error: 'use_dpop_nonce' });
    }
    response.locals.proofKey = await calculateJwkThumbprint(
      proof.protectedHeader.jwk as JWK,
    );
    next();
  };
}

export function blueskyAuthServer(
  authority: Authority,
  watch: RequestHandler,
  didOf: (account: string) => string,
): Router {
  const router = Router();
  const pushed = new Map<string, Record<string, string>>();

  router.get('/.well-known/oauth-protected-resource', (_, response) =>
    response.json({ resource: PDS, authorization_servers: [PDS] }),
  );
  router.get('/.well-known/oauth-authorization-server', (_, response) =>
    response.json(METADATA),
  );

  router.post(
    ['/oauth/par', '/oauth/token', '/oauth/revoke'],
    requireProof(400),
    watch,
    ({ body }, response, next) =>
      body.client_assertion
        ? next()
        : response.status(400).json({ error: 'invalid_client' }),
  );

  router.post('/oauth/par', ({ body }, response) => {
    if (body.code_challenge_method !== 'S256') {
      return response.status(400).json({ error: 'invalid_request' });
    }
    const requestUri = `urn:ietf:params:oauth:request_uri:req-${secret()}`;
    pushed.set(requestUri, { ...body, proofKey: response.locals.proofKey });
    response.status(201).json({ request_uri: requestUri, expires_in: 299 });
  });

  router.all('/oauth/authorize', (request, response) => {
    const asked = pushed.get(String(request.query.request_uri));
    if (!asked) {
      return response.status(400).send('invalid_request');
    }
    authority.consent(request, response, asked, [`@${asked.login_hint}`], {
      iss: PDS,
    });
  });

  router.post('/oauth/token', ({ body }, response) => {
    const known = authority.find(body.refresh_token);
    // A refresh token works once. Replaying it also ends its successor.
    if (known && known.refreshToken !== body.refresh_token) {
      known.ended ??= 'Refresh token replayed';
    }
    const grant = known
      ? !known.ended && authority.renew(known, true)
      : authority.redeem(body, () => true);
    if (!grant || grant.asked.proofKey !== response.locals.proofKey) {
      return response.status(400).json({
        error: 'invalid_grant',
        error_description: known?.ended ?? 'Invalid code',
      });
    }
    response.json({
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      token_type: 'DPoP',
      scope: grant.scope,
      expires_in: 3599,
      sub: didOf(grant.account),
    });
  });

  router.post('/oauth/revoke', ({ body }, response) => {
    Object.assign(authority.find(body.token) ?? {}, {
      ended: 'Invalid refresh token',
    });
    response.json({});
  });

  return router;
}
