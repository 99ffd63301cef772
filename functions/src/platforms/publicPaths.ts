/** Paths under the public address that platforms are told about. */
export const RETURN_PATH = '/oauth/return';
export const CLIENT_METADATA_PATH = '/oauth-client-metadata.json';
export const JWKS_PATH = '/jwks.json';
