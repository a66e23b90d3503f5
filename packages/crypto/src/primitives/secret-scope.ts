import { clean } from '@noble/hashes/utils.js';

type TrackSecret = (secret: Uint8Array) => Uint8Array;

/**
 * Runs `operation`, then zeroes every buffer that it passed to `track`, also if it throws.
 * This is best effort: the garbage collector may have left copies.
 */
export function runInSecretScope<Result>(operation: (track: TrackSecret) => Result): Result {
  const secrets: Uint8Array[] = [];
  try {
    return operation((secret) => {
      secrets.push(secret);
      return secret;
    });
  } finally {
    clean(...secrets);
  }
}
