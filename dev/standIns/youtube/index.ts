import { Router } from 'express';
import { HOUR_MS } from '../../../src/domain/time';
import { STAND_IN_CLIENT } from '../../serverSettings';
import { queryOf, type Kit } from '../kit';
import { createAuthority } from '../oauth';
import { youtubeApi } from './api';
import { createChannels } from './channels';

const THUMBNAIL = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 90"><rect width="160" height="90" fill="#2b3040"/><path d="M42 16 132 4v66L32 44z" fill="#4a5064"/><path d="m20 20 24-8-8 36-18-14z" fill="#f6f1e7"/><path d="M26 40v34l-12 16m12-16 12 16" stroke="#9aa1b2" stroke-width="2" fill="none"/><circle cx="108" cy="40" r="15" fill="#d5d9e2"/><path d="M76 90a32 32 0 0 1 64 0z" fill="#aab1c0"/></svg>`;

export function youtubeStandIn(kit: Kit) {
  const authority = createAuthority(kit, 'Google', HOUR_MS);
  const { channels, control } = createChannels(kit);
  const router = Router();
  router.use(
    ['/oauth2.googleapis.com', '/youtube.googleapis.com'],
    kit.watch(authority.accountOf),
  );

  router.all('/accounts.google.com/o/oauth2/v2/auth', (request, response) => {
    const asked = Object.fromEntries(queryOf(request));
    if (
      asked.client_id !== STAND_IN_CLIENT.clientId ||
      asked.code_challenge_method !== 'S256'
    ) {
      response.status(400).send('invalid_request');
    } else if (request.get('user-agent')?.includes('; wv)')) {
      response.status(403).send('disallowed_useragent');
    } else {
      authority.consent(request, response, asked, control.accounts());
    }
  });

  router.post('/oauth2.googleapis.com/token', ({ body }, response) => {
    if (body.client_secret !== STAND_IN_CLIENT.clientSecret) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    const known = authority.find(body.refresh_token);
    const grant = known
      ? !known.ended && authority.renew(known, false)
      : authority.redeem(
          body,
          asked =>
            asked.access_type === 'offline' && asked.prompt === 'consent',
        );
    if (!grant) {
      return response.status(400).json({
        error: 'invalid_grant',
        error_description: 'Token has been expired or revoked.',
      });
    }
    response.json({
      access_token: grant.accessToken,
      refresh_token: known ? undefined : grant.refreshToken,
      expires_in: 3599,
      scope: grant.scope,
      token_type: 'Bearer',
    });
  });

  router.post('/oauth2.googleapis.com/revoke', ({ body }, response) => {
    const grant = authority.find(body.token);
    if (!grant || grant.ended) {
      return response.status(400).json({ error: 'invalid_token' });
    }
    // Google ends the account's whole grant, not one token.
    authority.control.revokeAccess(grant.account);
    response.json({});
  });

  router.use(
    '/youtube.googleapis.com/youtube/v3',
    youtubeApi(kit, authority, channels),
  );
  router.use('/i.ytimg.com', (_, response) =>
    response.type('svg').send(THUMBNAIL),
  );

  return { router, control: { ...control, ...authority.control } };
}
