export const REQUEST_TIMEOUT_MS = 20_000;
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;
export const SEARCH_DEBOUNCE_MS = 200;
/** The largest `limit` that the server's lists accept. */
export const MAX_PAGE_SIZE = 200;
/** The server refuses an invoice period that is further ahead. */
export const MAX_MONTHS_AHEAD = 12;

/** A staff position is live until it is this old, and stale after. */
export const LIVE_POSITION_MAX_AGE_SEC = 300;
