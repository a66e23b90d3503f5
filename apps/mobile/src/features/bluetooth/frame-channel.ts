import { Mutex } from 'async-mutex';
import type { Diagnostics } from '../../diagnostics/diagnostics';
import type { BluetoothConnection } from '../../platform/bluetooth-radio';
import { createReassembler, fragmentFrame, FramingError } from './fragmentation';

interface FrameReceiver {
  maxFrameBytes: number;
  /** An exception closes the connection. */
  onFrame: (frame: Uint8Array) => void;
}

/** Whole frames, in order, over a connection's packets. Any failure closes the connection. */
export interface FrameChannel {
  readonly connection: BluetoothConnection;
  /** Replaces the receiver, from the next packet on. */
  setReceiver: (receiver: FrameReceiver) => void;
  sendFrame: (frame: Uint8Array) => void;
  /** Increases with each frame queued and each packet sent or received. */
  getActivityCount: () => number;
  closeWithError: (error: unknown) => void;
}

export function createFrameChannel(
  connection: BluetoothConnection,
  diagnostics: Diagnostics,
): FrameChannel {
  const reassembler = createReassembler();
  const sendMutex = new Mutex();
  let receiver: FrameReceiver | undefined;
  let activityCount = 0;

  function closeWithError(error: unknown): void {
    diagnostics.recordError('bluetooth.exchangeFrames', error);
    connection.closeConnection();
  }

  async function sendPackets(frame: Uint8Array): Promise<void> {
    for (const packet of fragmentFrame(frame, connection.maxPacketBytes)) {
      await connection.sendPacket(packet);
      activityCount += 1;
    }
  }

  connection.onPacket((packet) => {
    activityCount += 1;
    try {
      if (!receiver) throw new FramingError('channel has no receiver');
      const frame = reassembler.addPacket(packet, receiver.maxFrameBytes);
      if (frame) receiver.onFrame(frame);
    } catch (error) {
      closeWithError(error);
    }
  });

  return {
    connection,
    setReceiver(nextReceiver) {
      receiver = nextReceiver;
    },
    sendFrame(frame) {
      activityCount += 1;
      void sendMutex.runExclusive(() => sendPackets(frame).catch(closeWithError));
    },
    getActivityCount: () => activityCount,
    closeWithError,
  };
}
