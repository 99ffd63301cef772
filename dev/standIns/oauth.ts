import { createHash } from 'node:crypto';
import type { Request, Response } from 'express';
import { html, page } from './html';
import { secret, tokenOf, type Kit } from './kit';

export type Grant = {
  account: string;
  scope: string;
  clientId: string;
  accessToken: string;
  refreshToken?: string;
  expiresAt: number;
  /** What the consent page was asked for. */
  asked: Record<string, string>;
  /** Why it can no longer be used. */
  ended?: string;
};

function provesPossession(
  { code_challenge: challenge }: Record<string, string>,
  verifier = '',
): boolean {
  return (
    !challenge ||
    createHash('sha256').update(verifier).digest('base64url') === challenge
  );
}

function consentPage(name: string, accounts: string[], scope = ''): string {
  const scopes = scope.match(/[^\s,]+/g) ?? ['Basic access'];
  return page(
    'Connect Creator Inbox?',
    html`<p>
        This page stands in for ${name}’s sign-in. No real account is used.
      </p>
      <form method="post">
        <label
          >Account
          <select name="account">
            ${accounts.map(account => html`<option>${account}</option>`)}
          </select></label
        >
        <div class="actions">
          <button name="decision" value="allow">Allow</button>
          <button name="decision" value="deny">Deny</button>
        </div>
      </form>
      <h2>The app asks for</h2>
      <ul>
        ${scopes.map(asked => html`<li><code>${asked}</code></li>`)}
      </ul>`,
  );
}

/** The part of an OAuth server that every platform shares: consent, single-use codes, PKCE and tokens. */
export function createAuthority(
  kit: Kit,
  name: string,
  tokenLifeMs = Infinity,
) {
  const codes = new Map<
    string,
    { account: string; asked: Record<string, string> }
  >();
  const byToken = kit.state(`${name} tokens`, new Map<string, Grant>());
  const grantsOf = (account: string) =>
    [...byToken.values()].filter(grant => grant.account === account);

  /** Gives the grant a new access token, and with `rotates` a new refresh token. */
  function renew(grant: Grant, rotates: boolean): Grant {
    Object.assign(
      grant,
      { accessToken: secret(), expiresAt: kit.now() + tokenLifeMs },
      rotates && { refreshToken: secret() },
    );
    byToken
      .set(grant.accessToken, grant)
      .set(grant.refreshToken ?? grant.accessToken, grant);
    return grant;
  }

  return {
    renew,
    /** Also finds replaced and ended tokens. */
    find: (token = '') => byToken.get(token),
    accountOf: (request: Request) =>
      byToken.get(
        request.body?.refresh_token ?? request.body?.token ?? tokenOf(request),
      )?.account,

    /** Shows the consent page on GET, and sends the answer back on POST. */
    consent(
      request: Request,
      response: Response,
      asked: Record<string, string>,
      accounts: string[],
      extras: Record<string, string> = {},
    ) {
      if (request.method === 'GET') {
        response.send(consentPage(name, accounts, asked.scope));
        return;
      }
      const { account, decision } = request.body;
      const code = secret();
      const isAllowed = decision !== 'deny' && accounts.includes(account);
      codes.set(code, {
        account,
        asked: decision === 'withhold' ? { ...asked, scope: '' } : asked,
      });
      const answer = new URLSearchParams({
        ...(isAllowed ? { code } : { error: 'access_denied' }),
        state: asked.state ?? '',
        ...extras,
      });
      response.redirect(303, kit.locate(`${asked.redirect_uri}?${answer}`));
    },

    redeem(
      {
        code = '',
        code_verifier: verifier,
        redirect_uri: redirectUri,
      }: Partial<Record<string, string>>,
      givesRefreshToken: (asked: Record<string, string>) => boolean,
    ): Grant | undefined {
      const issued = codes.get(code);
      codes.delete(code);
      if (
        !issued ||
        issued.asked.redirect_uri !== redirectUri ||
        !provesPossession(issued.asked, verifier)
      ) {
        return undefined;
      }
      const { scope = '', client_id: clientId = '' } = issued.asked;
      return renew(
        { ...issued, scope, clientId, accessToken: '', expiresAt: 0 },
        givesRefreshToken(issued.asked),
      );
    },

    /** The grant behind a request's access token, while that token is good. */
    authorize(request: Request): Grant | undefined {
      const grant = byToken.get(tokenOf(request));
      return grant &&
        !grant.ended &&
        grant.accessToken === tokenOf(request) &&
        grant.expiresAt > kit.now()
        ? grant
        : undefined;
    },

    control: {
      expireAccessTokens(account: string) {
        grantsOf(account).forEach(grant => (grant.expiresAt = 0));
      },
      revokeAccess(account: string, reason = 'Invalid refresh token') {
        grantsOf(account).forEach(grant => (grant.ended = reason));
      },
      hasAccess: (account: string) =>
        grantsOf(account).some(grant => !grant.ended),
    },
  };
}

export type Authority = ReturnType<typeof createAuthority>;
