export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const KIB = 1024;
const MIB = 1024 * KIB;
const GIB = 1024 * MIB;

// Sign-in and accounts
export const ONE_TIME_CODE_LENGTH = 6;
export const ONE_TIME_CODE_TTL_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const CODE_LOCKOUT_MS = 10 * MINUTE_MS;
export const UNREGISTERED_TOKEN_TTL_MS = 10 * MINUTE_MS;
export const DELETED_ACCOUNT_TOKEN_TTL_MS = 30 * DAY_MS;
export const MAX_DISPLAY_NAME_GRAPHEMES = 40;
/** One grapheme cluster can hold any number of combining marks. */
export const MAX_DISPLAY_NAME_CODE_UNITS = 1024;
export const MAX_MATCH_HASHES_PER_REQUEST = 5000;
/** Below the relay's daily limit, so that adding a contact by number goes on working. */
export const MAX_ADDRESS_BOOK_HASHES_PER_DAY = 15_000;

// Devices
export const MAX_ACTIVE_DEVICES = 5;
export const MAX_LISTED_DEVICES = 20;
export const DEVICE_RETIREMENT_MS = 30 * DAY_MS;
export const MAX_PRESENCE_ACCOUNTS = 10_000;

// Prekeys
export const SIGNED_PREKEY_ROTATION_MS = 7 * DAY_MS;
/** Counted from when a prekey was replaced or left the relay's list. */
export const PREKEY_RETENTION_MS = 37 * DAY_MS;
export const ONE_TIME_PREKEY_TARGET_COUNT = 20;
export const ONE_TIME_PREKEY_REFILL_THRESHOLD = 10;
export const MAX_STORED_ONE_TIME_PREKEYS = 100;

// Sessions
export const MAX_SESSIONS_PER_DEVICE = 5;
export const SESSION_RECOVERY_INTERVAL_MS = 60 * MINUTE_MS;
export const CHAT_KEY_RETENTION_MS = 30 * DAY_MS;

// Delivery
export const MAX_CIPHERTEXT_BYTES = 128 * KIB;
export const ENVELOPE_TTL_MS = {
  message: 30 * DAY_MS,
  call: MINUTE_MS,
  transient: MINUTE_MS,
} as const;
export const DUPLICATE_DETECTION_WINDOW_MS = 60 * DAY_MS;
export const MAX_RESEND_COUNT = 3;
export const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
export const ACK_TIMEOUT_MS = 15 * SECOND_MS;
export const BLUETOOTH_DELIVERY_TIMEOUT_MS = 60 * SECOND_MS;

// Files
export const MAX_FILE_SIZE_BYTES = 100 * MIB;
/** Leaves room for the authentication tag of every chunk. */
export const MAX_BLOB_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 4 * KIB;
export const MAX_AVATAR_BLOB_SIZE_BYTES = 5 * MIB;
export const BLOB_TTL_MS = 30 * DAY_MS;
export const UPLOAD_TIMEOUT_MS = 2 * HOUR_MS;
export const DEFAULT_FILE_QUOTA_BYTES = 10 * GIB;
/** A smaller blob counts as this size, so the quota also bounds the number of files. */
export const MIN_BLOB_QUOTA_COST_BYTES = 64 * KIB;

// Connections
export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const TURN_CREDENTIAL_TTL_MS = 4 * HOUR_MS;
export const MAX_REQUEST_BODY_BYTES = 512 * KIB;
export const MAX_SOCKET_FRAME_BYTES = 512 * KIB;

export interface RateLimit {
  points: number;
  windowMs: number;
}

/** The relay's bounds on rate and capacity. The relay takes them as an argument. */
export const RELAY_LIMITS = {
  codesPerNumber: { points: 10, windowMs: DAY_MS },
  codesPerAddress: { points: 100, windowMs: HOUR_MS },
  anonymousRequestsPerAddress: { points: 300, windowMs: MINUTE_MS },
  matchHashesPerAccount: { points: 20_000, windowMs: DAY_MS },
  prekeyUploadsPerAccount: { points: 200, windowMs: HOUR_MS },
  prekeyClaimsPerAccount: { points: 1000, windowMs: HOUR_MS },
  /** For one claiming account and one device. Further bundles hold the signed prekey alone. */
  oneTimePrekeysPerPair: { points: 10, windowMs: DAY_MS },
  envelopesPerDevice: { points: 5000, windowMs: 10 * SECOND_MS },
  presenceAccountsPerDevice: { points: 200_000, windowMs: MINUTE_MS },
  maxSocketsPerInstance: 20_000,
  /** Received from one socket and not yet committed. */
  maxUncommittedBytesPerSocket: 8 * MIB,
  /** Waiting to be written to one socket. Past this the relay closes it. */
  maxUnsentBytesPerSocket: 4 * MIB,
  /** What one account may have queued for one device. */
  senderQueueShare: { envelopeCount: 10_000, sizeBytes: 128 * MIB },
  /** A queue this large accepts only senders that are within `senderQueueReserve`. */
  deviceQueue: { envelopeCount: 100_000, sizeBytes: GIB },
  senderQueueReserve: { envelopeCount: 100, sizeBytes: MIB },
  /** Sent to a socket and not yet acknowledged. */
  deliveryWindow: { envelopeCount: 256, sizeBytes: MIB },
};

export type RelayLimits = typeof RELAY_LIMITS;
