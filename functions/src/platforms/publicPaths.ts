/** Paths under the public address that platforms and stores are told about. */
export const RETURN_PATH = '/oauth/return';
export const CLIENT_METADATA_PATH = '/oauth-client-metadata.json';
export const JWKS_PATH = '/jwks.json';
export const APP_STORE_NOTIFICATIONS_PATH = '/billing/apple';
export const PLAY_NOTIFICATIONS_PATH = '/billing/google';
