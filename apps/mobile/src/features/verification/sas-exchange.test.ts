import nodeCrypto from 'node:crypto';
import {
  computeSasCommitment,
  createCryptoPrimitives,
  createSasInput,
  KeyExchangeError,
  type SasParty,
} from '@alcove/crypto';
import { describe, expect, it } from 'vitest';
import { startSasExchange, type SasStep } from './sas-exchange';

const primitives = createCryptoPrimitives(nodeCrypto);
const committer = createParty('1');
const responder = createParty('2');
const commitment: SasStep = {
  kind: 'sasCommitment',
  commitment: computeSasCommitment(primitives, committer),
};

function createParty(digit: string): SasParty {
  const fingerprint = digit.repeat(64);
  return {
    accountId: digit.repeat(32),
    fingerprint,
    input: createSasInput(primitives, [fingerprint]),
  };
}

function createInputStep({ input }: SasParty): SasStep {
  return { kind: 'sasInput', input };
}

function startExchange(local: SasParty, peer: SasParty) {
  const sentSteps: SasStep[] = [];
  const sendStep = (step: SasStep) => sentSteps.push(step);
  return { ...startSasExchange(primitives, { local, peer, sendStep }), sentSteps };
}

describe('the committer', () => {
  it("sends only its commitment before it has the peer's input", () => {
    expect(startExchange(committer, responder).sentSteps).toEqual([commitment]);
  });

  it('ignores a second input, which could be chosen after the reveal', () => {
    const { receiveStep, sentSteps } = startExchange(committer, responder);
    receiveStep(createInputStep(responder));

    expect(receiveStep(createInputStep(createParty('2')))).toBeUndefined();
    expect(sentSteps).toEqual([commitment, createInputStep(committer)]);
  });

  it('does not reveal its input in answer to a commitment', () => {
    const { receiveStep, sentSteps } = startExchange(committer, responder);

    receiveStep(commitment);

    expect(sentSteps).toEqual([commitment]);
  });
});

describe('the responder', () => {
  it('ignores an input that precedes the commitment', () => {
    const { receiveStep, sentSteps } = startExchange(responder, committer);

    expect(receiveStep(createInputStep(committer))).toBeUndefined();
    expect(sentSteps).toEqual([]);
  });

  it.each([
    ['another random value', createParty('1').input],
    [
      'an added fingerprint',
      { ...committer.input, fingerprints: [committer.fingerprint, 'f'.repeat(64)] },
    ],
  ])('fails when the reveal has %s', (_, input) => {
    const { receiveStep } = startExchange(responder, committer);
    receiveStep(commitment);

    expect(() => receiveStep({ kind: 'sasInput', input })).toThrow(KeyExchangeError);
  });

  it('holds the committer to its first commitment', () => {
    const laterParty = createParty('1');
    const { receiveStep } = startExchange(responder, committer);
    receiveStep(commitment);

    receiveStep({
      kind: 'sasCommitment',
      commitment: computeSasCommitment(primitives, laterParty),
    });

    expect(() => receiveStep(createInputStep(laterParty))).toThrow(KeyExchangeError);
  });
});
