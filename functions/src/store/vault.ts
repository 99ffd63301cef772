import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { ServerSettings } from '../server';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

type Keyed = Pick<ServerSettings, 'tokenKey'>;

/** The result opens only for the same `boundTo`, so it is useless in another document. */
export function seal(
  { tokenKey }: Keyed,
  boundTo: string,
  secret: unknown,
): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, tokenKey, nonce).setAAD(
    Buffer.from(boundTo),
  );
  return Buffer.concat([
    nonce,
    cipher.update(JSON.stringify(secret)),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

export function unseal<Secret = unknown>(
  { tokenKey }: Keyed,
  boundTo: string,
  sealed: string,
): Secret {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    tokenKey,
    bytes.subarray(0, NONCE_BYTES),
  )
    .setAAD(Buffer.from(boundTo))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  return JSON.parse(
    Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString(),
  );
}
