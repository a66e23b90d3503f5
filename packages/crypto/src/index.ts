export { DecryptionError, KeyExchangeError, type DecryptionFailureReason } from './errors';
export { deriveGroupId, generateRandomId, hashDeviceList, hashPhoneNumber } from './identifiers';

export { sealBytes, unsealBytes } from './primitives/aead';
export type { CryptoPrimitives } from './primitives/crypto-primitives';
export { createCryptoPrimitives } from './primitives/node-crypto';

export {
  hashSessionToken,
  signDeviceRegistration,
  signDeviceRevocation,
  verifyDeviceRegistration,
  verifyDeviceRevocation,
  type DeviceRevocation,
} from './identity/device-signatures';
export {
  deriveIdentity,
  generateIdentitySeeds,
  verifyKeyConsistency,
  zeroIdentity,
  zeroIdentitySeeds,
  type Identity,
  type IdentitySeeds,
} from './identity/identity';
export type { LocalParty, PeerParty } from './identity/party';
export { computeFingerprint, deriveDeviceId, type DevicePublicKeys } from './identity/public-keys';
export { computeNumericFingerprint, computeSafetyNumber } from './identity/safety-number';

export {
  generatePrekey,
  verifyPrekey,
  type PrekeyBundle,
  type PublicPrekey,
} from './session/prekeys';
export { acceptSession, decryptEnvelope, encryptEnvelope, type ChatKey } from './session/envelope';
export { createSession } from './session/handshake';
export { parseHeader } from './session/header';
export { deserializeSession, serializeSession } from './session/serialization';
export { isHandshakeExpired, pruneSession, type Session } from './session/session';

export {
  computeSasCommitment,
  createSasInput,
  deriveSas,
  isSasCommitter,
  type SasInput,
  type SasParty,
  type SasResult,
} from './sas';

export {
  acceptCallAnswer,
  acceptCallConfirmation,
  createCallAnswer,
  createCallOffer,
  type CallContext,
  type CallKeys,
  type PendingCallAnswer,
  type PendingCallOffer,
} from './call/key-exchange';

export {
  createFileDecryptor,
  createFileEncryptor,
  FILE_CHUNK_BYTES,
  getEncryptedFileSize,
  listFileChunks,
  type FileChunk,
} from './file-encryption';

export { MAX_KNOWN_PEERS, type KnownPeer } from './bluetooth/candidates';
export { deriveDiscoveryKey, type LinkRole } from './bluetooth/discovery-key';
export type { LinkCipher } from './bluetooth/link-cipher';
export { startLinkHandshake } from './bluetooth/link-handshake';
