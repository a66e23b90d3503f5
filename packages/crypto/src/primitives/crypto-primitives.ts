export const KEY_BYTES = 32;
export const HASH_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export interface IncrementalHash {
  update(data: Uint8Array): void;
  digest(): Uint8Array;
}

export interface HkdfParameters {
  secret: Uint8Array;
  salt: Uint8Array;
  info: Uint8Array;
  length: number;
}

export interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

/** The tag is detached, so that a large ciphertext is not copied only to append 16 bytes. */
export interface AesGcmOutput {
  ciphertext: Uint8Array;
  tag: Uint8Array;
}

/** Randomness and the symmetric algorithms. They are injected because a phone runs them natively. */
export interface CryptoPrimitives {
  generateRandomBytes(length: number): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  createSha256(): IncrementalHash;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  computeHkdfSha256(parameters: HkdfParameters): Uint8Array;
  encryptAesGcm(parameters: AesGcmParameters, plaintext: Uint8Array): AesGcmOutput;
  /** Returns `null` if authentication fails. */
  decryptAesGcm(parameters: AesGcmParameters, encrypted: AesGcmOutput): Uint8Array | null;
}
