import { hex } from '@scure/base';
import { describe, expect, it, vi } from 'vitest';
import { createFakeNfc, tapPhones } from '../../../dev/fakes/nfc/fake-nfc';
import type { OperatingSystem } from '../../platform/device-info';
import { selectNfcRole, startNfcExchange, type NfcRole } from './nfc-exchange';

const RECORDS = { reader: new Uint8Array(128).fill(1), card: new Uint8Array(128).fill(2) };

interface PhoneOptions {
  localRecord?: Uint8Array;
  operatingSystem?: OperatingSystem;
}

async function startPhone(
  role: NfcRole,
  { localRecord = RECORDS[role], operatingSystem = 'android' }: PhoneOptions = {},
) {
  const nfc = createFakeNfc(operatingSystem);
  const handlers = { onResult: vi.fn(), onError: vi.fn() };
  const expectedPeerRecord = RECORDS[role === 'card' ? 'reader' : 'card'];
  const stopExchange = startNfcExchange(nfc, {
    role,
    localRecord,
    expectedPeerRecord,
    ...handlers,
  });
  await expect.poll(() => nfc.manager.isPolling).toBe(role === 'reader');
  return { nfc, stopExchange, ...handlers };
}

describe('selectNfcRole', () => {
  it.each([
    ['two Android phones', 'readerAndCard', 'readerAndCard', ['card', 'reader']],
    ['an Android phone and an iPhone', 'readerAndCard', 'reader', ['card', 'reader']],
    ['an iPhone and an Android phone', 'reader', 'readerAndCard', ['reader', 'card']],
    ['two iPhones', 'reader', 'reader', [null, null]],
    ['a phone without NFC', 'none', 'readerAndCard', [null, null]],
  ] as const)('gives matching roles for %s', (_, committer, responder, expected) => {
    const roles = [
      selectNfcRole(committer, responder, true),
      selectNfcRole(responder, committer, false),
    ];

    expect(roles).toEqual(expected);
  });
});

describe.each(['android', 'ios'] as const)('a reader on %s', (operatingSystem) => {
  it.each([
    ['a card that leaves the field', () => Promise.reject(new Error('tag was lost'))],
    ['a card without the application', () => Promise.resolve(hex.decode('6a82'))],
  ])('exchanges records after %s', async (_, otherCard) => {
    const [reader, card] = [
      await startPhone('reader', { operatingSystem }),
      await startPhone('card'),
    ];
    reader.nfc.manager.presentCard(otherCard);
    await expect.poll(() => reader.nfc.manager.isPolling).toBe(true);

    tapPhones(reader.nfc, card.nfc);

    await expect.poll(() => reader.onResult).toHaveBeenCalledExactlyOnceWith(true);
    expect(card.onResult).toHaveBeenCalledExactlyOnceWith(true);
  });

  it('releases NFC without an error when it is stopped', async () => {
    const { nfc, stopExchange, onError } = await startPhone('reader', { operatingSystem });

    stopExchange();

    await expect.poll(() => nfc.manager.isPolling || nfc.manager.isReaderModeEnabled).toBe(false);
    expect(onError).not.toHaveBeenCalled();
  });

  it('reports a session that the system ends', async () => {
    const { nfc, onError } = await startPhone('reader', { operatingSystem });

    await nfc.manager.cancelTechnologyRequest();

    await expect.poll(() => onError).toHaveBeenCalledOnce();
  });
});

describe('an unexpected record', () => {
  it.each([
    ['card', 'reader'],
    ['reader', 'card'],
  ] as const)('from the %s is a mismatch for the %s', async (senderRole, recipientRole) => {
    const sender = await startPhone(senderRole, { localRecord: RECORDS[senderRole].slice(1) });
    const recipient = await startPhone(recipientRole);

    tapPhones(sender.nfc, recipient.nfc);

    await expect.poll(() => recipient.onResult).toHaveBeenCalledExactlyOnceWith(false);
  });
});

describe('a card', () => {
  it.each([
    ['a malformed command', '8010', '6700'],
    ['the selection of another application', '00a4040002a000', '6a82'],
    ['an unknown instruction', '00b0000000', '6d00'],
  ])('answers %s with an error and no record', async (_, command, expected) => {
    const { nfc, onResult } = await startPhone('card');

    const response = await nfc.cardEmulation.receiveCommand(hex.decode(command));

    expect(hex.encode(response)).toBe(expected);
    expect(onResult).not.toHaveBeenCalled();
  });
});
