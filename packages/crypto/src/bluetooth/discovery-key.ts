import { concatBytes } from '@noble/hashes/utils.js';

import type { Identity } from '../identity/identity';
import {
  computeFingerprint,
  getAgreementPublicKey,
  type DevicePublicKeys,
} from '../identity/public-keys';
import { assertLength } from '../primitives/bytes';
import { KEY_BYTES, type CryptoPrimitives } from '../primitives/crypto-primitives';
import { computeAgreementSecret } from '../primitives/key-agreement';
import { deriveKey } from '../primitives/labelled';
import { runInSecretScope } from '../primitives/secret-scope';

export const DISCOVERY_KEY_BYTES = 2 * KEY_BYTES;

export type LinkRole = 'central' | 'peripheral';

/**
 * Returns the key for links on which this device is the central, then the key for those on which
 * it is the peripheral. With one key for both, an attacker could connect a phone to itself, match
 * every key and so count its contacts.
 * @throws KeyExchangeError if the X25519 key in `peerPublicKeys` is invalid.
 */
export function deriveDiscoveryKey(
  primitives: CryptoPrimitives,
  identity: Identity,
  peerPublicKeys: DevicePublicKeys,
): Uint8Array {
  const peerFingerprint = computeFingerprint(primitives, peerPublicKeys);
  return runInSecretScope((track) => {
    const peerKey = getAgreementPublicKey(peerPublicKeys);
    const secrets = [track(computeAgreementSecret(identity.agreementPrivateKey, peerKey))];
    const deriveRoleKey = (central: string, peripheral: string): Uint8Array =>
      track(
        deriveKey(primitives, {
          label: 'bluetooth/discovery-key',
          secrets,
          context: [central, peripheral],
        }),
      );
    return concatBytes(
      deriveRoleKey(identity.fingerprint, peerFingerprint),
      deriveRoleKey(peerFingerprint, identity.fingerprint),
    );
  });
}

export function getRoleKey(discoveryKey: Uint8Array, localRole: LinkRole): Uint8Array {
  assertLength('discoveryKey', discoveryKey, DISCOVERY_KEY_BYTES);
  return localRole === 'central'
    ? discoveryKey.subarray(0, KEY_BYTES)
    : discoveryKey.subarray(KEY_BYTES);
}
