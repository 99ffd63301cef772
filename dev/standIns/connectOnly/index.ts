import { randomInt } from 'node:crypto';
import { Router, type Request, type RequestHandler } from 'express';
import { platformOf } from '../../../src/domain/platforms';
import { SECOND_MS } from '../../../src/domain/time';
import { STAND_IN_CLIENT } from '../../serverSettings';
import { mustFind, queryOf, tokenOf, type Kit, type NewAccount } from '../kit';
import { createAuthority, type Grant } from '../oauth';
import { createSigner } from '../signer';
import { QUIRKS, type Account, type Quirks } from './quirks';

const { clientId, clientSecret } = STAND_IN_CLIENT;
const signer = createSigner();

function isWellAsked(
  { pkce, scopes }: Quirks,
  asked: Partial<Record<string, string>>,
): boolean {
  const hasPkce = asked.code_challenge_method === 'S256';
  return (
    asked.client_id === clientId &&
    asked.response_type === 'code' &&
    !!asked.redirect_uri?.startsWith('https://') &&
    pkce !== (hasPkce ? 'refused' : 'required') &&
    scopes.every(scope => asked.scope?.split(' ').includes(scope))
  );
}

/** Lets through only forms whose client names itself in a way that the platform takes. */
function requireClient({ clientAuth }: Quirks): RequestHandler {
  return (request, response, next) => {
    const { client_id: id, client_secret: secret } = request.body ?? {};
    const isProven = {
      basic: tokenOf(request) === btoa(`${clientId}:${clientSecret}`),
      body: id === clientId && secret === clientSecret,
      id: id === clientId && !secret,
    };
    return request.is('urlencoded') && clientAuth.some(way => isProven[way])
      ? next()
      : response.status(401).json({ error: 'invalid_client' });
  };
}

function hasHeaders({ headers = {} }: Quirks, request: Request): boolean {
  return Object.entries(headers).every(([name, wanted]) =>
    request.get(name)?.match(wanted),
  );
}

function standInFor(kit: Kit, platformKey: string, quirks: Quirks) {
  const authority = createAuthority(
    kit,
    platformOf(platformKey).name,
    quirks.tokenLifeMs,
  );
  const accounts = kit.state(
    `${platformKey} accounts`,
    new Map<string, Account>(),
  );
  const watch = kit.watch(authority.accountOf);
  const { revoke, idToken } = quirks;
  const router = Router();

  function addAccount(account: NewAccount & Pick<Account, 'isMissing'>) {
    accounts.set(account.handle, {
      id: randomInt(2 ** 40),
      name: 'Frame & Field',
      followers: 1200,
      ...account,
    });
  }

  function refreshed(token: string): Grant | undefined {
    const grant = authority.find(token);
    return grant && !grant.ended && grant.refreshToken === token
      ? authority.renew(grant, quirks.refresh === 'singleUse')
      : undefined;
  }

  router.all(quirks.consent, (request, response) => {
    const asked = Object.fromEntries(queryOf(request));
    return isWellAsked(quirks, asked)
      ? authority.consent(request, response, asked, [...accounts.keys()])
      : response.status(400).send('invalid_request');
  });

  router.post(
    quirks.token,
    watch,
    requireClient(quirks),
    async ({ body }, response) => {
      const isRefresh = body.grant_type === 'refresh_token';
      const grant = isRefresh
        ? refreshed(body.refresh_token)
        : authority.redeem(body, () => !!quirks.refresh);
      if (!grant) {
        const [status, refusal] = quirks.deadGrant?.(isRefresh) ?? [
          400,
          { error: 'invalid_grant' },
        ];
        return response.status(status).json(refusal);
      }
      response.json({
        access_token: grant.accessToken,
        refresh_token: grant.refreshToken,
        expires_in: quirks.tokenLifeMs / SECOND_MS,
        token_type: 'Bearer',
        scope: grant.scope,
        id_token:
          idToken &&
          (await signer.sign(
            {
              iss: idToken.issuer,
              aud: clientId,
              ...idToken.claims(mustFind(accounts, grant.account)),
            },
            kit.now(),
          )),
        ...quirks.reply?.(grant.scope),
      });
    },
  );

  if (idToken) {
    router.get(
      idToken.keys,
      kit.watch(() => idToken.issuer),
      async (_, response) => response.json(await signer.publicKeys()),
    );
  }

  if (revoke) {
    router.post(
      revoke.path,
      watch,
      requireClient(quirks),
      ({ body }, response) => {
        const grant = authority.find(body.token);
        if (!grant || grant.ended || grant.expiresAt <= kit.now()) {
          return response.status(400).json({ message: 'Invalid token' });
        }
        grant.ended = 'Revoked';
        if (revoke.endsWholeGrant) {
          authority.control.revokeAccess(grant.account);
        }
        response.end();
      },
    );
  }

  for (const [path, answer] of Object.entries(quirks.api)) {
    router.get(path, watch, (request, response) => {
      const grant = authority.authorize(request);
      return grant && hasHeaders(quirks, request)
        ? response.json(answer(mustFind(accounts, grant.account), request))
        : response.sendStatus(grant ? 403 : 401);
    });
  }

  // So that the consent page has someone to offer in the demo.
  if (accounts.size === 0) {
    addAccount({ handle: 'frameandfield' });
  }
  // There is no inbox for an audience to write to.
  const receive = (): string[] => [];
  return { router, control: { addAccount, receive, ...authority.control } };
}

/** One stand-in for each platform that can be connected but has no inbox yet. */
export const CONNECT_ONLY_STAND_INS = Object.fromEntries(
  Object.entries<Quirks>(QUIRKS).map(([key, quirks]) => [
    key,
    (kit: Kit) => standInFor(kit, key, quirks),
  ]),
) as Record<keyof typeof QUIRKS, (kit: Kit) => ReturnType<typeof standInFor>>;
