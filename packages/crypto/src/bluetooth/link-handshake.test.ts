import { hex } from '@scure/base';
import { assert, describe, expect, it } from 'vitest';

import { createTestDevice, type TestDevice } from '../../dev/test-devices';
import { corruptByte, corruptPrivateKey, primitives } from '../../dev/test-support';
import { MAX_KNOWN_PEERS, type KnownPeer } from './candidates';
import { deriveDiscoveryKey, DISCOVERY_KEY_BYTES } from './discovery-key';
import { startLinkHandshake, type LinkHandshakeStep } from './link-handshake';

const centralDevice = createTestDevice(primitives);
const peripheralDevice = createTestDevice(primitives);
const knownPeripheral = createKnownPeer(centralDevice, peripheralDevice);
const knownCentral = createKnownPeer(peripheralDevice, centralDevice);

function createKnownPeer(local: TestDevice, peer: TestDevice): KnownPeer {
  const discoveryKey = deriveDiscoveryKey(primitives, local.identity, peer.publicKeys);
  return { deviceId: peer.identity.deviceId, discoveryKey };
}

function createRandomPeers(count: number): KnownPeer[] {
  return Array.from({ length: count }, (_, index) => ({
    deviceId: `device ${index}`,
    discoveryKey: primitives.generateRandomBytes(DISCOVERY_KEY_BYTES),
  }));
}

function runHandshake(
  centralPeers: readonly KnownPeer[],
  peripheralPeers: readonly KnownPeer[],
  corruptMessageIndex?: number,
) {
  const central = startLinkHandshake(primitives, 'central', centralPeers);
  const peripheral = startLinkHandshake(primitives, 'peripheral', peripheralPeers);
  const messages: Uint8Array[] = [];

  function transmitReply({ reply }: LinkHandshakeStep): Uint8Array {
    assert(reply);
    const transmitted = messages.length === corruptMessageIndex ? corruptByte(reply) : reply;
    messages.push(transmitted);
    return transmitted;
  }

  let centralStep: LinkHandshakeStep = { status: 'pending', reply: central.firstMessage };
  let peripheralStep: LinkHandshakeStep;
  do {
    peripheralStep = peripheral.receiveMessage(transmitReply(centralStep));
    centralStep = central.receiveMessage(transmitReply(peripheralStep));
  } while (centralStep.status === 'pending');
  return { central: centralStep, peripheral: peripheralStep, messages };
}

function countSetBits(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => sum + byte.toString(2).replaceAll('0', '').length, 0);
}

describe('startLinkHandshake', () => {
  it.each([1, MAX_KNOWN_PEERS])('identifies the peer among %d known devices', (peerCount) => {
    const { central, peripheral } = runHandshake(
      [...createRandomPeers(peerCount - 1), knownPeripheral],
      [...createRandomPeers(peerCount - 1), knownCentral],
    );

    expect(central).toMatchObject({ status: 'authenticated', deviceId: knownPeripheral.deviceId });
    expect(peripheral).toMatchObject({ status: 'authenticated', deviceId: knownCentral.deviceId });
  });

  it('gives both sides matching ciphers', () => {
    const { central, peripheral } = runHandshake([knownPeripheral], [knownCentral]);
    assert(central.status === 'authenticated' && peripheral.status === 'authenticated');
    const plaintext = Uint8Array.of(1, 2, 3);

    expect(peripheral.cipher.decryptFrame(central.cipher.encryptFrame(plaintext))).toEqual(
      plaintext,
    );
    expect(central.cipher.decryptFrame(peripheral.cipher.encryptFrame(plaintext))).toEqual(
      plaintext,
    );
  });

  it.each([
    ['only the central knows its peer', [knownPeripheral], []],
    ['only the peripheral knows its peer', [], [knownCentral]],
    ['a device is connected to itself', [knownPeripheral], [knownPeripheral]],
    [
      "the central lacks a known device's private key",
      [createKnownPeer(corruptPrivateKey(centralDevice, 'agreementPrivateKey'), peripheralDevice)],
      [knownCentral],
    ],
  ])('authenticates neither side when %s', (_case, centralPeers, peripheralPeers) => {
    const { central, peripheral } = runHandshake(centralPeers, peripheralPeers);

    expect([central.status, peripheral.status]).toEqual(['unknownPeer', 'unknownPeer']);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])('does not complete when message %d is changed', (index) => {
    const { central } = runHandshake([knownPeripheral], [knownCentral], index);

    expect(central.status).toBe('unknownPeer');
  });

  it("rejects a replay of the central's messages", () => {
    const { messages } = runHandshake([knownPeripheral], [knownCentral]);
    const peripheral = startLinkHandshake(primitives, 'peripheral', [knownCentral]);

    const steps = messages
      .filter((_, index) => index % 2 === 0)
      .map((message) => peripheral.receiveMessage(message));

    expect(steps.at(-1)?.status).toBe('unknownPeer');
  });

  it('repeats no message between two handshakes of the same devices', () => {
    const messages = [
      ...runHandshake([knownPeripheral], [knownCentral]).messages,
      ...runHandshake([knownPeripheral], [knownCentral]).messages,
    ];

    expect(new Set(messages.map((message) => hex.encode(message))).size).toBe(messages.length);
  });

  it.each([
    ['succeeds', [knownPeripheral]],
    ['fails', []],
  ])('sends messages of fixed lengths when it %s', (_case, centralPeers) => {
    const { messages } = runHandshake(centralPeers, [knownCentral]);

    expect(messages.map(({ length }) => length)).toEqual([16, 16, 1024, 1024, 1024, 512, 32, 32]);
  });

  it.each([0, MAX_KNOWN_PEERS])('fills the first filter equally with %d known devices', (count) => {
    const handshake = startLinkHandshake(primitives, 'central', createRandomPeers(count));

    const { reply: filter } = handshake.receiveMessage(new Uint8Array(16));

    // 5,000 tags set 3,743 of 8,192 bits on average, with a standard deviation of 24.
    assert(filter);
    expect(Math.abs(countSetBits(filter) - 3743)).toBeLessThan(200);
  });

  it('rejects a message of the wrong length', () => {
    const handshake = startLinkHandshake(primitives, 'peripheral', []);

    expect(() => handshake.receiveMessage(new Uint8Array(17))).toThrow(
      'message must be 16 bytes, received 17',
    );
  });

  it('rejects more known devices than the filters hold', () => {
    const knownPeers = createRandomPeers(MAX_KNOWN_PEERS + 1);

    expect(() => startLinkHandshake(primitives, 'central', knownPeers)).toThrow(RangeError);
  });
});
