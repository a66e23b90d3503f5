/** A peer's public key, signature, commitment or MAC is invalid. */
export class KeyExchangeError extends Error {
  override readonly name = 'KeyExchangeError';
}

export type DecryptionFailureReason =
  | 'malformedInput'
  | 'unsupportedVersion'
  | 'missingKey'
  | 'skipLimitExceeded'
  | 'authenticationFailed';

/** An envelope, file or link frame cannot be decrypted. The message holds no secret and no id. */
export class DecryptionError extends Error {
  override readonly name = 'DecryptionError';
  readonly reason: DecryptionFailureReason;

  constructor(reason: DecryptionFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
