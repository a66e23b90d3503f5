export { DecryptionError, KeyExchangeError, type DecryptionFailureReason } from './errors';
export { deriveGroupId, generateRandomId, hashDeviceList, hashPhoneNumber } from './identifiers';

export { sealBytes, unsealBytes } from './primitives/aead';
export type { CryptoPrimitives } from './primitives/crypto-primitives';
export { encodeLabelled } from './primitives/labelled';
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
  type GeneratedPrekey,
  type PrekeyBundle,
  type PrekeyKind,
  type PublicPrekey,
} from './session/prekeys';
export { acceptSession, decryptEnvelope, encryptEnvelope, type ChatKey } from './session/envelope';
export { createSession } from './session/handshake';
export { parseHeader, type EnvelopeHeader, type Handshake } from './session/header';
export { deserializeSession, serializeSession } from './session/serialization';
export { isHandshakeExpired, pruneSession, type Session } from './session/session';
