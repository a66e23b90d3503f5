import { describe, expect, it } from 'vitest';

import { createTestDevice } from '../../dev/test-devices';
import { corruptByte, corruptPrivateKey, primitives } from '../../dev/test-support';
import {
  deriveIdentity,
  generateIdentitySeeds,
  verifyKeyConsistency,
  zeroIdentity,
  zeroIdentitySeeds,
} from './identity';
import { computeFingerprint } from './public-keys';

const device = createTestDevice(primitives);

describe('deriveIdentity', () => {
  it('derives the same identity from the same seeds', () => {
    const seeds = generateIdentitySeeds(primitives);

    expect(deriveIdentity(primitives, seeds)).toEqual(deriveIdentity(primitives, seeds));
  });

  it('stays usable after the seeds are zeroed', () => {
    const seeds = generateIdentitySeeds(primitives);
    const identity = deriveIdentity(primitives, seeds);

    zeroIdentitySeeds(seeds);

    expect(verifyKeyConsistency(primitives, identity)).toBe(true);
  });
});

describe('computeFingerprint', () => {
  it.each([
    ['Ed25519', 'identityPublicKey', 0],
    ['X25519', 'identityPublicKey', 63],
    ['ML-KEM', 'pqPublicKey', 1567],
  ] as const)('depends on the %s key', (_algorithm, field, index) => {
    const changed = { ...device.publicKeys, [field]: corruptByte(device.publicKeys[field], index) };

    expect(computeFingerprint(primitives, changed)).not.toBe(device.identity.fingerprint);
  });
});

describe('verifyKeyConsistency', () => {
  it.each(['signingSeed', 'agreementPrivateKey', 'pqPrivateKey'] as const)(
    'returns false for a corrupt %s',
    (keyName) => {
      const { identity } = corruptPrivateKey(device, keyName);

      expect(verifyKeyConsistency(primitives, identity)).toBe(false);
    },
  );
});

describe('zeroIdentity', () => {
  it('zeroes every private key', () => {
    const { identity } = createTestDevice(primitives);

    zeroIdentity(identity);

    const { signingSeed, agreementPrivateKey, pqPrivateKey } = identity;
    expect(Math.max(...signingSeed, ...agreementPrivateKey, ...pqPrivateKey)).toBe(0);
  });
});

describe('zeroIdentitySeeds', () => {
  it('zeroes every seed', () => {
    const seeds = generateIdentitySeeds(primitives);

    zeroIdentitySeeds(seeds);

    expect(Math.max(...seeds.signingSeed, ...seeds.agreementPrivateKey, ...seeds.pqSeed)).toBe(0);
  });
});
