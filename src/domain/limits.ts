import { DAY_MS, SECOND_MS } from './time';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const DEFAULT_BACKOFF_MS = 60 * SECOND_MS;
export const MANUAL_REFRESH_GAP_MS = 10 * SECOND_MS;
export const BACKFILL_MS = 30 * DAY_MS;
export const TOMBSTONE_LIFE_MS = 30 * DAY_MS;
export const CONFIRMATION_LIFE_MS = DAY_MS;
export const MAX_BULK_ITEMS = 500;
/** In one workspace's approvals queue. */
export const MAX_LISTED_DRAFTS = 200;
export const MAX_TITLE_LENGTH = 200;

/** The pause before each retry: one try and three retries. */
export const RETRY_DELAYS_MS = [2 * SECOND_MS, 6 * SECOND_MS, 15 * SECOND_MS];
