import { startLinkHandshake, type CryptoPrimitives } from '@alcove/crypto';
import { LINK_HANDSHAKE_TIMEOUT_MS, MAX_HANDSHAKE_FRAME_BYTES } from '@alcove/protocol';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { BluetoothConnection } from '../../platform/bluetooth-radio';
import { createFrameChannel } from './frame-channel';
import type { KnownPeers } from './known-peers';
import { createLink, type Link, type LinkDependencies } from './link';

export type Authentication =
  { status: 'authenticated'; link: Link } | { status: 'unknownPeer' | 'failed' };

export interface AuthenticationDependencies extends LinkDependencies {
  crypto: CryptoPrimitives;
  diagnostics: Diagnostics;
  getKnownPeers: () => KnownPeers;
}

/** Runs the link handshake. Unless it succeeds, `connection` is closed within the timeout. */
export function authenticatePeer(
  dependencies: AuthenticationDependencies,
  connection: BluetoothConnection,
): Promise<Authentication> {
  const { clock, crypto, diagnostics, getKnownPeers } = dependencies;
  const channel = createFrameChannel(connection, diagnostics);
  const handshake = startLinkHandshake(crypto, connection.role, [...getKnownPeers().values()]);
  const cancelTimeout = clock.startTimer(LINK_HANDSHAKE_TIMEOUT_MS, connection.closeConnection);

  return new Promise((resolve) => {
    function handleFrame(frame: Uint8Array): void {
      const step = handshake.receiveMessage(frame);
      if (step.reply) channel.sendFrame(step.reply);
      if (step.status === 'pending') return;

      // The user may have blocked the peer since the handshake began.
      const peer = step.status === 'authenticated' && getKnownPeers().get(step.deviceId);
      if (peer) {
        cancelTimeout();
        const link = createLink(dependencies, { channel, cipher: step.cipher, peer });
        resolve({ status: 'authenticated', link });
      } else {
        resolve({ status: 'unknownPeer' });
        // The side that sends the last message leaves closing to the other, so that it arrives.
        if (!step.reply) connection.closeConnection();
      }
    }

    void connection.closed.then(() => {
      cancelTimeout();
      resolve({ status: 'failed' });
    });
    channel.setReceiver({ maxFrameBytes: MAX_HANDSHAKE_FRAME_BYTES, onFrame: handleFrame });
    if (handshake.firstMessage) channel.sendFrame(handshake.firstMessage);
  });
}
