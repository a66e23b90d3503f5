import type { LinkCipher } from '@alcove/crypto';
import {
  decodeLinkFrame,
  encodeLinkFrame,
  LINK_IDLE_TIMEOUT_MS,
  MAX_LINK_FRAME_BYTES,
  type LinkFrame,
  type LinkReply,
  type LinkRequest,
} from '@alcove/protocol';
import { Mutex } from 'async-mutex';
import type { BluetoothConnection } from '../../platform/bluetooth-radio';
import type { CancelTimer, Clock } from '../../platform/clock';
import type { FrameChannel } from './frame-channel';

export class LinkError extends Error {
  override readonly name = 'LinkError';
}

export interface LinkPeer {
  accountId: string;
  deviceId: string;
}

/** An authenticated, encrypted connection. Each side has at most one request outstanding. */
export interface Link {
  readonly peer: LinkPeer;
  readonly connection: Pick<BluetoothConnection, 'role' | 'closed' | 'closeConnection'>;
  /** Resolves with null if the link closes first. */
  sendRequest: (request: LinkRequest) => Promise<LinkReply | null>;
}

export interface LinkDependencies {
  clock: Clock;
  /** A rejection closes the link. */
  answerRequest: (peer: LinkPeer, request: LinkRequest) => Promise<LinkReply>;
}

export function createLink(
  { clock, answerRequest }: LinkDependencies,
  { channel, cipher, peer }: { channel: FrameChannel; cipher: LinkCipher; peer: LinkPeer },
): Link {
  const { connection } = channel;
  const requestMutex = new Mutex();
  let resolveReply: ((reply: LinkReply | null) => void) | undefined;
  let isAnswering = false;
  let isClosed = false;
  let cancelIdleTimer = startIdleTimer();

  function sendFrame(frame: LinkFrame): void {
    channel.sendFrame(cipher.encryptFrame(encodeLinkFrame(frame)));
  }

  function handleFrame(bytes: Uint8Array): void {
    const frame = decodeLinkFrame(cipher.decryptFrame(bytes));
    if (!frame) throw new LinkError('frame is malformed');
    switch (frame.kind) {
      case 'prekeyRequest':
      case 'envelope':
        handleRequest(frame);
        break;
      case 'prekeyReply':
      case 'ack':
        handleReply(frame);
        break;
      case 'keepAlive':
        break;
    }
  }

  function handleRequest(request: LinkRequest): void {
    if (isAnswering) throw new LinkError(`${request.kind} arrived before the previous reply`);
    isAnswering = true;
    answerRequest(peer, request).then((reply) => {
      isAnswering = false;
      sendFrame(reply);
    }, channel.closeWithError);
  }

  function handleReply(reply: LinkReply): void {
    if (!resolveReply) throw new LinkError(`${reply.kind} answers no request`);
    resolveReply(reply);
    resolveReply = undefined;
  }

  // A long message at the smallest MTU takes minutes, so the timeout measures inactivity.
  function startIdleTimer(): CancelTimer {
    const activityCount = channel.getActivityCount();
    return clock.startTimer(LINK_IDLE_TIMEOUT_MS, () => {
      cancelIdleTimer = startIdleTimer();
      if (channel.getActivityCount() === activityCount) handleIdleTimeout();
    });
  }

  function handleIdleTimeout(): void {
    if (resolveReply) {
      channel.closeWithError(
        new LinkError(`no reply after ${LINK_IDLE_TIMEOUT_MS} ms of inactivity`),
      );
    } else if (connection.role === 'central') {
      // Only a failed write shows that the peripheral has closed the link, or that its app has quit.
      sendFrame({ kind: 'keepAlive' });
    }
  }

  async function exchangeFrames(request: LinkRequest): Promise<LinkReply | null> {
    if (isClosed) return null;
    return new Promise((resolve) => {
      resolveReply = resolve;
      sendFrame(request);
    });
  }

  channel.setReceiver({ maxFrameBytes: MAX_LINK_FRAME_BYTES, onFrame: handleFrame });
  void connection.closed.then(() => {
    isClosed = true;
    cancelIdleTimer();
    resolveReply?.(null);
  });

  return {
    peer,
    connection,
    sendRequest: (request) => requestMutex.runExclusive(() => exchangeFrames(request)),
  };
}
