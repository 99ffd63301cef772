import { Router } from 'express';
import { queryOf, secret, type Kit } from '../kit';
import { createAuthority } from '../oauth';
import { createAccounts } from './accounts';
import { mastodonApi } from './api';

/** Every host that has an account is a Mastodon server. */
export function mastodonStandIn(kit: Kit) {
  const authority = createAuthority(kit, 'Mastodon');
  const people = createAccounts(kit);
  const { accounts } = people;
  const apps = kit.state(
    'mastodon apps',
    new Map<
      string,
      { host: string; clientSecret: string; redirectUri: string }
    >(),
  );
  const accountsAt = (host: string) =>
    [...accounts].filter(([, account]) => account.host === host);
  const server = Router();

  server.get('/api/v2/instance', (_, response) => {
    const account = accountsAt(response.locals.host)[0]?.[1];
    response.json({
      domain: account?.domain,
      version: '4.5.0',
      configuration: {
        statuses: {
          max_characters: account?.maxCharacters,
          characters_reserved_per_url: 23,
        },
      },
    });
  });

  server.post('/api/v1/apps', ({ body }, response) => {
    const [clientId, clientSecret] = [secret(), secret()];
    apps.set(clientId, {
      host: response.locals.host,
      clientSecret,
      redirectUri: body.redirect_uris,
    });
    response.json({ client_id: clientId, client_secret: clientSecret });
  });

  server.all('/oauth/authorize', (request, response) => {
    const asked = Object.fromEntries(queryOf(request));
    const app = apps.get(asked.client_id ?? '');
    if (
      !app ||
      app.redirectUri !== asked.redirect_uri ||
      asked.code_challenge_method !== 'S256'
    ) {
      return response.status(400).send('invalid_request');
    }
    authority.consent(
      request,
      response,
      asked,
      accountsAt(app.host).map(([handle]) => handle),
    );
  });

  server.post(['/oauth/token', '/oauth/revoke'], ({ body }, response, next) =>
    body.client_secret &&
    apps.get(body.client_id)?.clientSecret === body.client_secret
      ? next()
      : response.status(401).json({ error: 'invalid_client' }),
  );

  server.post('/oauth/token', ({ body }, response) => {
    const grant =
      body.grant_type === 'client_credentials'
        ? { accessToken: secret(), scope: body.scope }
        : authority.redeem(body, () => false);
    if (!grant) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    response.json({
      access_token: grant.accessToken,
      token_type: 'Bearer',
      scope: grant.scope,
    });
  });

  server.post('/oauth/revoke', ({ body }, response) => {
    Object.assign(authority.find(body.token) ?? {}, { ended: 'revoked' });
    response.json({});
  });

  server.use('/api/v1', mastodonApi(kit, authority, people));

  const router = Router();
  router.get('/:host/.well-known/webfinger', (request, response) => {
    const resource = String(request.query.resource);
    const account = accounts.get(resource.replace('acct:', '@').toLowerCase());
    if (!account) {
      return response.status(404).end();
    }
    if (request.params.host !== account.host) {
      return response.redirect(
        301,
        `https://${account.host}/.well-known/webfinger?${queryOf(request)}`,
      );
    }
    response.json({
      subject: resource,
      links: [
        {
          rel: 'self',
          type: 'application/activity+json',
          href: `https://${account.host}/users/${account.self.acct}`,
        },
      ],
    });
  });
  router.use(
    '/:host',
    (request, response, next) => {
      response.locals.host = request.params.host;
      next(accountsAt(response.locals.host).length > 0 ? undefined : 'router');
    },
    kit.watch(authority.accountOf),
    server,
  );

  return { router, control: { ...people.control, ...authority.control } };
}
