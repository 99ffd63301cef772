import type * as v from 'valibot';
import type { Params } from '../../outbound/http';
import type { OAuthClient } from '../../server';
import type { Counts, Profile } from '../contract';

/** A GET in the account's name. */
export type Read = <Schema extends v.GenericSchema>(
  url: string,
  schema: Schema,
  query?: Params,
) => Promise<v.InferOutput<Schema>>;

export type Identity = Profile & Partial<Counts>;

/** How one platform departs from the plain authorization-code flow. */
export type Provider = {
  authorizeUrl: string;
  tokenUrl: string;
  /** Left out where the platform documents no way to give a token back. */
  revokeUrl?: string;
  /** Set where a held token must be checked every hour. */
  checkUrl?: string;
  scope: string;
  /** How the client names itself: id and secret as form fields, as HTTP Basic, or by its id alone. */
  clientAuth: 'body' | 'basic' | 'id';
  usesPkce?: boolean;
  /** Revoking one token ends every connection to the account. */
  sharesGrant?: boolean;
  apiHeaders?(client: OAuthClient): Record<string, string>;
  /** The message of a refused code or refresh token, where it is not `invalid_grant`. */
  deadGrant?: RegExp;
  /** Set where the account is named only by a signed token, whose claims `identify` is given. */
  openId?: { issuer: string; keysUrl: string };
  identify(read: Read, claims: unknown): Promise<Identity>;
};
