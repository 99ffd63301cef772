import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type JWTPayload,
  type JWTVerifyOptions,
} from 'jose';
import { HOUR_MS } from '../../src/domain/time';
import { lazily } from './kit';

/** An RSA key for signed tokens, made when it is first needed. */
export function createSigner() {
  const header = { alg: 'RS256', kid: 'stand-in' };
  const keys = lazily(() => generateKeyPair(header.alg));
  return {
    publicKeys: async () => ({
      keys: [{ ...(await exportJWK((await keys()).publicKey)), ...header }],
    }),
    privateKey: async () => exportPKCS8((await keys()).privateKey),
    sign: async (claims: JWTPayload, now: number) =>
      new SignJWT(claims)
        .setProtectedHeader(header)
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + HOUR_MS))
        .sign((await keys()).privateKey),
    /** Undefined unless this key signed it and it meets `terms`. */
    read: async (token: string, terms: JWTVerifyOptions) =>
      jwtVerify(token, (await keys()).publicKey, terms).then(
        ({ payload }) => payload,
        () => undefined,
      ),
  };
}
