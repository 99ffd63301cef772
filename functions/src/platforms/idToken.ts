import { createLocalJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';
import * as v from 'valibot';
import { MINUTE_MS } from '../../../src/domain/time';
import { callOut } from '../outbound/http';
import type { Server } from '../server';
import { cached } from '../store/cached';
import { readBody } from './responses';

const KeysSchema = v.object({
  keys: v.array(v.looseObject({ kty: v.string() })),
});

/** Reads one issuer's OpenID tokens. A forged, expired or misaddressed one gives undefined. */
export function idTokenReader({
  issuer,
  keysUrl,
}: {
  issuer: string | string[];
  keysUrl: string;
}) {
  const keysOf = cached(10 * MINUTE_MS, async server =>
    createLocalJWKSet(
      readBody(KeysSchema, await callOut(server, { url: keysUrl })),
    ),
  );

  return async (
    server: Server,
    token: string,
    audience: string,
  ): Promise<JWTPayload | undefined> => {
    const keys = await keysOf(server);
    try {
      return (
        await jwtVerify(token, keys, {
          issuer,
          audience,
          currentDate: new Date(server.clock.now()),
        })
      ).payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) {
        throw error;
      }
    }
  };
}
