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
  type LocalParty,
  type PeerParty,
} from './identity/identity';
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
