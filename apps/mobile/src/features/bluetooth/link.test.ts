import {
  encodeLinkFrame,
  LINK_IDLE_TIMEOUT_MS,
  MAX_LINK_FRAME_BYTES,
  type LinkFrame,
} from '@alcove/protocol';
import { base64 } from '@scure/base';
import { identity, noop } from 'es-toolkit/function';
import { describe, expect, it, vi } from 'vitest';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createDiagnostics } from '../../diagnostics/diagnostics';
import { createGattConnection } from '../../native/bluetooth/gatt-connection';
import { fragmentFrame } from './fragmentation';
import { createFrameChannel } from './frame-channel';
import { createLink } from './link';

const REQUEST = { kind: 'prekeyRequest' } as const;
const REPLY = { kind: 'ack', nonce: 'c'.repeat(24), isDecrypted: true } as const;

function encodePackets(...frames: LinkFrame[]): Uint8Array[] {
  return frames.flatMap((frame) => fragmentFrame(encodeLinkFrame(frame), 20));
}

/** An unencrypted link that never finishes answering a request. */
function createTestLink() {
  const clock = new FakeClock();
  const onClose = vi.fn();
  const connection = createGattConnection({
    role: 'peripheral',
    mtu: 23,
    sendValue: () => Promise.resolve(),
    onClose,
  });
  const link = createLink(
    { clock, answerRequest: () => new Promise(noop) },
    {
      channel: createFrameChannel(connection, createDiagnostics(clock)),
      cipher: { encryptFrame: identity, decryptFrame: identity },
      peer: { accountId: 'a'.repeat(32), deviceId: 'b'.repeat(32) },
    },
  );
  const receivePacket = (packet: Uint8Array) => connection.receiveValue(base64.encode(packet));
  return { clock, link, onClose, receivePacket };
}

describe('a link', () => {
  it('closes when a request is followed by inactivity', async () => {
    const { clock, link, onClose } = createTestLink();
    const reply = link.sendRequest(REQUEST);
    await clock.yieldToEventLoop();

    clock.advanceTime(2 * LINK_IDLE_TIMEOUT_MS);

    expect(await reply).toBeNull();
    expect(onClose).toHaveBeenCalledOnce();
  });

  it('waits for a slow reply as long as its packets arrive', async () => {
    const { clock, link, receivePacket } = createTestLink();
    const reply = link.sendRequest(REQUEST);
    await clock.yieldToEventLoop();

    for (const packet of encodePackets(REPLY)) {
      clock.advanceTime(LINK_IDLE_TIMEOUT_MS - 1);
      receivePacket(packet);
    }

    expect(await reply).toEqual(REPLY);
  });

  it('resolves a request with null once it is closed', async () => {
    const { link } = createTestLink();

    link.connection.closeConnection();

    expect(await link.sendRequest(REQUEST)).toBeNull();
  });

  it.each([
    ['a malformed frame', fragmentFrame(Uint8Array.of(0xc1), 20)],
    [
      'a length past the limit',
      fragmentFrame(new Uint8Array(MAX_LINK_FRAME_BYTES + 1), 20).slice(0, 1),
    ],
    ['a reply without a request', encodePackets(REPLY)],
    ['a second request before the first reply', encodePackets(REQUEST, REQUEST)],
  ])('closes on %s', (_name, packets) => {
    const { onClose, receivePacket } = createTestLink();

    packets.forEach(receivePacket);

    expect(onClose).toHaveBeenCalledOnce();
  });
});
