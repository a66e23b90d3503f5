import { describe, expect, it } from 'vitest';

import { corruptByte, primitives } from '../dev/test-support';
import { computeSasCommitment, createSasInput, deriveSas, type SasParty } from './sas';

const ADDED_FINGERPRINT = 'f'.repeat(64);

function createParty(hexDigit: string): SasParty {
  const fingerprint = hexDigit.repeat(64);
  const input = { randomValue: new Uint8Array(32), fingerprints: [fingerprint] };
  return { accountId: hexDigit.repeat(32), fingerprint, input };
}

function listVariants(party: SasParty): [string, SasParty][] {
  const { randomValue, fingerprints } = party.input;
  return [
    ['account id', { ...party, accountId: '9'.repeat(32) }],
    ['random value', { ...party, input: { randomValue: corruptByte(randomValue), fingerprints } }],
    [
      'fingerprint list',
      { ...party, input: { randomValue, fingerprints: [...fingerprints, ADDED_FINGERPRINT] } },
    ],
  ];
}

const committer = createParty('1');
const responder = createParty('2');
const commitment = computeSasCommitment(primitives, committer);
const result = deriveSas(primitives, { local: committer, peer: responder, commitment });

describe('createSasInput', () => {
  it('uses a new random value each time', () => {
    expect(createSasInput(primitives, [])).not.toEqual(createSasInput(primitives, []));
  });
});

describe('deriveSas', () => {
  it('returns 6 digits', () => {
    expect(result.digits).toMatch(/^\d{6}$/);
  });

  it('returns the same result on both devices', () => {
    expect(deriveSas(primitives, { local: responder, peer: committer, commitment })).toEqual(
      result,
    );
  });

  it.each(listVariants(committer))('rejects a reveal with another %s', (_field, peer) => {
    expect(() => deriveSas(primitives, { local: responder, peer, commitment })).toThrow(
      'revealed input does not match the commitment',
    );
  });

  it.each(listVariants(committer))("derives the digits from the committer's %s", (_field, peer) => {
    const input = { local: responder, peer, commitment: computeSasCommitment(primitives, peer) };

    expect(deriveSas(primitives, input).digits).not.toBe(result.digits);
  });

  it.each(listVariants(responder))("derives the digits from the responder's %s", (_field, peer) => {
    const { digits } = deriveSas(primitives, { local: committer, peer, commitment });

    expect(digits).not.toBe(result.digits);
  });

  it('rejects a peer that omits its own fingerprint', () => {
    const peer = { ...responder, input: createSasInput(primitives, [ADDED_FINGERPRINT]) };

    expect(() => deriveSas(primitives, { local: committer, peer, commitment })).toThrow(
      "does not list the peer's own fingerprint",
    );
  });
});
