import { z } from 'zod';
import {
  accountIdSchema,
  createBytesSchema,
  deviceIdSchema,
  nonceSchema,
  sessionTokenSchema,
  sha256HexSchema,
} from './ids';
import { MAX_CIPHERTEXT_BYTES, MAX_PRESENCE_ACCOUNTS } from './limits';

export const ENVELOPE_TYPES = ['message', 'call', 'transient'] as const;
export type EnvelopeType = (typeof ENVELOPE_TYPES)[number];

// Socket.IO delivers binary data as a Buffer in Node and as an ArrayBuffer elsewhere.
const ciphertextSchema = z.preprocess(
  (value) => (value instanceof ArrayBuffer ? new Uint8Array(value) : value),
  createBytesSchema().refine(
    (bytes) => bytes.length > 0 && bytes.length <= MAX_CIPHERTEXT_BYTES,
    `must be 1 to ${MAX_CIPHERTEXT_BYTES} bytes`,
  ),
);

export const envelopeSchema = z.strictObject({
  to: deviceIdSchema,
  fromDevice: deviceIdSchema,
  type: z.enum(ENVELOPE_TYPES),
  nonce: nonceSchema,
  ciphertext: ciphertextSchema,
});
export type Envelope = z.output<typeof envelopeSchema>;

/** The relay's answer to a sender. `stored` follows its commit, and `rejected` is final. */
export const relayAckSchema = z.object({
  nonce: nonceSchema,
  status: z.enum(['stored', 'retry', 'rejected']),
});
export type RelayAck = z.output<typeof relayAckSchema>;
export type AckStatus = RelayAck['status'];

/** A recipient's answer to the relay, which then deletes the envelope. */
export const recipientAckSchema = z.object({ fromDevice: deviceIdSchema, nonce: nonceSchema });
export type RecipientAck = z.output<typeof recipientAckSchema>;

export const presenceSchema = z.object({
  accountId: accountIdSchema,
  deviceListHash: sha256HexSchema,
});
export type Presence = z.output<typeof presenceSchema>;

export const presenceRequestSchema = z.object({
  accountIds: z.array(accountIdSchema).max(MAX_PRESENCE_ACCOUNTS),
});
export type PresenceRequest = z.output<typeof presenceRequestSchema>;

export const presenceResponseSchema = z.union([
  z.object({ presences: z.array(presenceSchema) }),
  z.object({ error: z.enum(['invalidRequest', 'rateLimited', 'serverError']) }),
]);
export type PresenceResponse = z.output<typeof presenceResponseSchema>;

export const socketAuthSchema = z.object({
  sessionToken: sessionTokenSchema,
  /** When false, the relay refuses this socket while the device has another one. */
  replaceExisting: z.boolean().default(true),
});
export type SocketAuth = z.output<typeof socketAuthSchema>;

/** The message of a refused handshake's `connect_error`. Only `unauthorized` is final. */
export type HandshakeErrorCode = 'unauthorized' | 'alreadyConnected' | 'unavailable';

export interface ClientToRelayEvents {
  envelope: (envelope: Envelope) => void;
  ack: (ack: RecipientAck) => void;
  presence: (request: PresenceRequest, respond: (response: PresenceResponse) => void) => void;
}

export interface RelayToClientEvents {
  envelope: (envelope: Envelope) => void;
  ack: (ack: RelayAck) => void;
  presence: (presence: Presence) => void;
}

/** The same events as their receiver sees them: arguments are unknown until validated. */
export type UnvalidatedEvents<Events> = Record<keyof Events, (...values: unknown[]) => void>;
