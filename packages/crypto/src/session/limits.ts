// Security parameters of a session.
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** A ratchet step is due after this many messages, counted in both directions, or this interval. */
export const STEP_MESSAGE_COUNT = 32;
export const STEP_INTERVAL_MS = 5 * MINUTE_MS;

/** Bounds the work that an unauthenticated header can cause. */
export const MAX_SKIPPED_MESSAGES = 25_000;
export const MAX_STORED_SKIPPED_KEYS = 2_000;
export const SKIPPED_KEY_LIFETIME_MS = 30 * DAY_MS;

/** After this, the responder might delete the prekeys before a new envelope reaches it. */
export const HANDSHAKE_LIFETIME_MS = 7 * DAY_MS;

export const PADDING_BLOCK_BYTES = 128;
