import { Router } from 'express';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import { secret, type Kit } from './kit';

/** Sign in with Apple's token and revoke endpoints. Any code is good once; the secret's claims are checked, not its signature. */
export function appleIdStandIn(kit: Kit) {
  const codeOfToken = new Map<string, string>();
  const revokedCodes: string[] = [];
  const router = Router();

  router.use(
    '/appleid.apple.com',
    kit.watch(() => 'appleId'),
    ({ body }, response, next) => {
      const { alg, kid } = decodeProtectedHeader(body.client_secret);
      const { iss, sub, aud, exp = 0 } = decodeJwt(body.client_secret);
      if (
        alg === 'ES256' &&
        kid &&
        iss &&
        sub === body.client_id &&
        aud === 'https://appleid.apple.com' &&
        exp * 1000 > kit.now()
      ) {
        next();
      } else {
        response.status(400).json({ error: 'invalid_client' });
      }
    },
  );
  router.post('/appleid.apple.com/auth/token', ({ body }, response) => {
    if (
      body.grant_type !== 'authorization_code' ||
      [...codeOfToken.values()].includes(body.code)
    ) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const token = secret();
    codeOfToken.set(token, body.code);
    response.json({
      access_token: secret(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: token,
    });
  });
  router.post('/appleid.apple.com/auth/revoke', ({ body }, response) => {
    const code = codeOfToken.get(body.token);
    if (code) {
      revokedCodes.push(code);
    }
    response.end();
  });

  return { router, control: { revokedCodes: () => revokedCodes } };
}
