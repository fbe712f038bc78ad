export const REQUEST_TIMEOUT_MS = 10_000;

/** For a batch that timeouts have reduced to one record. Enough for a usual photo at 20 kbit/s. */
export const SINGLE_RECORD_TIMEOUT_MS = 60_000;

/** The most rows in one push request or one pull reply. */
export const MAX_BATCH_ROWS = 5000;

/** The largest row, as UTF-8 JSON. The largest photo fits. */
export const MAX_ROW_BYTES = 2_000_000;

export const MAX_PUSH_BODY_BYTES = 8_000_000;

/**
 * The sizes at which a batch is cut, so that it finishes within the request timeout on a slow mobile connection.
 * A larger row is sent alone. Replies are compressed and downlinks are faster, so pulls are larger.
 */
export const PUSH_BATCH_BYTES = 1_000_000;
export const PULL_BATCH_BYTES = 2_000_000;
