import { z } from 'zod';
import { accountIdSchema, createBytesSchema, deviceIdSchema, randomIdSchema } from '../ids';
import { SECOND_MS } from '../limits';
import { memberIdsSchema } from './messaging';

/** The caller included. */
export const MAX_CALL_PARTICIPANT_COUNT = 8;
export const MAX_CALL_INVITEE_COUNT = 8;
export const MAX_LINK_SIGNAL_BATCH_SIZE = 32;

export const CALL_RINGING_TIMEOUT_MS = 45 * SECOND_MS;
/** Also bounds reconnecting, and how long a signal waits for the roster that names its sender. */
export const CALL_CONNECTING_TIMEOUT_MS = 30 * SECOND_MS;
/** Lets a hang-up or a profile that was queued behind an invitation arrive before ringing. */
export const CALL_RING_DELAY_MS = 500;
/** How long a caller has to confirm an invitation whose timestamp is not recent. */
export const CALL_PROBE_TIMEOUT_MS = 10 * SECOND_MS;

const sessionDescriptionSchema = z.string().min(1).max(32_000);
const agreementKeySchema = createBytesSchema(32);
/** An ML-KEM-1024 public key and a ciphertext have the same length. */
const pqValueSchema = createBytesSchema(1568);
const macSchema = createBytesSchema(32);
/** The number of ICE restarts that the offerer has begun. */
const generationSchema = z.int().min(0);

const callDescriptionSchema = z.object({
  callId: randomIdSchema,
  type: z.enum(['voice', 'video']),
  memberIds: memberIdsSchema,
  startedAt: z.int().min(0),
});
export type CallDescription = z.infer<typeof callDescriptionSchema>;
export type CallType = CallDescription['type'];

const participantSchema = z.object({ accountId: accountIdSchema, deviceId: deviceIdSchema });
export type CallParticipant = z.infer<typeof participantSchema>;

/** Signals that decide who is in a call. */
const membershipSignalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('accept') }),
  z.object({ kind: z.literal('reject'), reason: z.enum(['declined', 'busy']) }),
  z.object({ kind: z.literal('rosterRequest') }),
  z.object({
    kind: z.literal('roster'),
    version: z.int().positive(),
    participants: z.array(participantSchema).max(MAX_CALL_PARTICIPANT_COUNT),
    /** The accounts that are still being rung. */
    invitedIds: z.array(accountIdSchema).max(MAX_CALL_INVITEE_COUNT),
  }),
  z.object({
    kind: z.literal('disconnect'),
    reason: z.enum(['left', 'connectionFailed', 'encryptionFailed']),
  }),
]);
export type MembershipSignal = z.infer<typeof membershipSignalSchema>;

/** Signals that set up and maintain the connection of one pair of devices. */
const linkSignalSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('offer'),
    sessionDescription: sessionDescriptionSchema,
    agreementPublicKey: agreementKeySchema,
    pqPublicKey: pqValueSchema,
    identityCiphertext: pqValueSchema,
  }),
  z.object({
    kind: z.literal('answer'),
    sessionDescription: sessionDescriptionSchema,
    agreementPublicKey: agreementKeySchema,
    pqCiphertext: pqValueSchema,
    identityCiphertext: pqValueSchema,
    mac: macSchema,
  }),
  z.object({ kind: z.literal('confirm'), mac: macSchema }),
  z.object({
    kind: z.literal('candidate'),
    candidate: z.object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(32).nullable(),
      sdpMLineIndex: z.int().nullable(),
    }),
  }),
  z.object({ kind: z.literal('restartRequest'), generation: generationSchema }),
  z.object({
    kind: z.enum(['restartOffer', 'restartAnswer']),
    generation: generationSchema,
    sessionDescription: sessionDescriptionSchema,
  }),
  z.object({ kind: z.literal('mediaState'), isMuted: z.boolean(), isCameraOn: z.boolean() }),
]);
export type LinkSignal = z.infer<typeof linkSignalSchema>;

type CallSignal = MembershipSignal | LinkSignal;
export type CallSignalOf<Kind extends CallSignal['kind']> = Extract<CallSignal, { kind: Kind }>;

export const callPayloadSchema = z.discriminatedUnion('kind', [
  callDescriptionSchema.extend({ kind: z.literal('callInvitation') }),
  // Ends an invitation. It travels as a `message`, so it also reaches a phone that is offline.
  callDescriptionSchema.extend({
    kind: z.literal('missedCall'),
    reason: z.enum(['missed', 'full']),
  }),
  z.object({
    kind: z.literal('callMembership'),
    callId: randomIdSchema,
    signal: membershipSignalSchema,
  }),
  z.object({
    kind: z.literal('callLink'),
    callId: randomIdSchema,
    signals: z.array(linkSignalSchema).max(MAX_LINK_SIGNAL_BATCH_SIZE),
  }),
]);
export type CallPayload = z.infer<typeof callPayloadSchema>;
