import { envelopeSchema, type AckStatus, type Envelope } from '@alcove/protocol';
import { z } from 'zod';
import { createMemoryRateLimiter } from '../rate-limiter';
import type { Services } from '../services';
import { createBatcher } from './batcher';
import { insertEnvelopes } from './envelope-queries';
import type { DeviceSocket } from './socket-types';

/** Keeps one statement near 10 MiB even if every envelope has the maximum size. */
const MAX_BATCH_SIZE = 64;

/** Recovers the nonce of a malformed envelope, so that its sender can match the refusal. */
const refusedEnvelopeSchema = z.object({ nonce: z.string().max(64) }).catch({ nonce: '' });

interface EnvelopeWriter {
  addSocket: (socket: DeviceSocket) => void;
  /** Answers every later envelope with `retry`, and resolves when the earlier ones are answered. */
  dispose: () => Promise<void>;
}

interface Submission {
  envelope: Envelope;
  sendAck: (status: AckStatus) => void;
}

/** The sender's half of the relay: validates an envelope, commits it, and then acknowledges it. */
export function createEnvelopeWriter(
  { database, clock, limits, logger }: Services<'database' | 'clock' | 'limits' | 'logger'>,
  onStored: (recipientIds: string[]) => void,
): EnvelopeWriter {
  const consumeRateLimit = createMemoryRateLimiter(limits.envelopesPerDevice);
  const batcher = createBatcher(storeBatch, MAX_BATCH_SIZE);
  let isDisposed = false;

  async function storeBatch(submissions: Submission[]): Promise<void> {
    const envelopes = submissions.map((submission) => submission.envelope);
    let statuses: AckStatus[] = [];
    try {
      statuses = await insertEnvelopes(database, envelopes, limits, clock.getTime());
    } catch (error) {
      logger.error({ err: error }, 'storing envelopes failed');
    }
    const stored = envelopes.filter((_envelope, index) => statuses[index] === 'stored');
    if (stored.length > 0) onStored([...new Set(stored.map((envelope) => envelope.to))]);
    submissions.forEach(({ sendAck }, index) => sendAck(statuses[index] ?? 'retry'));
  }

  function addSocket(socket: DeviceSocket): void {
    const { deviceId } = socket.data;
    let uncommittedBytes = 0;

    async function submitEnvelope(envelope: Envelope): Promise<void> {
      const sendAck = (status: AckStatus): void => {
        socket.emit('ack', { nonce: envelope.nonce, status });
      };
      const isWithinRate = await consumeRateLimit(deviceId);
      if (!isWithinRate || isDisposed || uncommittedBytes >= limits.maxUncommittedBytesPerSocket) {
        sendAck('retry');
        return;
      }
      uncommittedBytes += envelope.ciphertext.length;
      await batcher.addItem({ envelope, sendAck });
      uncommittedBytes -= envelope.ciphertext.length;
    }

    socket.on('envelope', (value) => {
      const envelope = envelopeSchema.safeParse(value).data;
      if (envelope?.fromDevice === deviceId) void submitEnvelope(envelope);
      else socket.emit('ack', { ...refusedEnvelopeSchema.parse(value), status: 'rejected' });
    });
  }

  return {
    addSocket,
    async dispose() {
      isDisposed = true;
      await batcher.waitUntilProcessed();
    },
  };
}
