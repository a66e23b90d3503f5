import { describe, expect, it } from 'vitest';

import { corruptByte, primitives } from '../../dev/test-support';
import { runKeySchedule } from './key-schedule';

const bytes = new Uint8Array(32);
const party = { accountId: '', publicKeys: { identityPublicKey: bytes, pqPublicKey: bytes } };
const message = { sessionDescription: '', agreementPublicKey: bytes, identityCiphertext: bytes };
const transcript = {
  callId: '',
  offerer: party,
  answerer: party,
  offer: { ...message, pqPublicKey: bytes },
  answer: { ...message, pqCiphertext: bytes },
};
const secrets = {
  agreementSecret: bytes,
  pqSecret: bytes,
  offererIdentitySecret: bytes,
  answererIdentitySecret: bytes,
};

describe('runKeySchedule', () => {
  const original = runKeySchedule(primitives, secrets, transcript);

  function changeSecret(name: string) {
    return runKeySchedule(primitives, { ...secrets, [name]: corruptByte(bytes) }, transcript);
  }

  it.each(['agreementSecret', 'pqSecret'])('derives the media and chat keys from %s', (name) => {
    const changed = changeSecret(name);

    expect(changed.offerer.mediaKey).not.toEqual(original.offerer.mediaKey);
    expect(changed.answerer.mediaKey).not.toEqual(original.answerer.mediaKey);
    expect(changed.chatKey.key).not.toEqual(original.chatKey.key);
  });

  it.each(Object.keys(secrets))('derives both MACs from %s', (name) => {
    const changed = changeSecret(name);

    expect(changed.offerer.mac).not.toEqual(original.offerer.mac);
    expect(changed.answerer.mac).not.toEqual(original.answerer.mac);
  });
});
