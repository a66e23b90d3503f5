import type { PrekeyBundle } from '@alcove/crypto';
import type { AckStatus, Envelope } from '@alcove/protocol';
import type { Unsubscribe } from '../platform/unsubscribe';

export type TransportKind = 'internet' | 'bluetooth';

/** `delivered`: the recipient device itself has decrypted and committed the envelope. */
export type SendStatus = AckStatus | 'delivered';

/** Carries envelopes and their acks between this device and others. */
export interface Transport {
  kind: TransportKind;
  isReachable: (deviceId: string) => boolean;
  /** Reports that some device has become reachable. */
  onReachable: (listener: () => void) => Unsubscribe;
  fetchPrekeyBundle: (deviceId: string) => Promise<PrekeyBundle>;
  /** Resolves with `retry` if the connection ends or no ack arrives in time. */
  sendEnvelope: (envelope: Envelope) => Promise<SendStatus>;
  onEnvelope: (listener: (envelope: Envelope) => void) => Unsubscribe;
  /** Called once the effects of a received envelope are committed. */
  acknowledgeEnvelope: (envelope: Envelope) => void;
}
