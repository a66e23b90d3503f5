import type { NfcCapability } from '@alcove/protocol';
import type { Unsubscribe } from './unsubscribe';

/** Sends a command APDU and resolves with the response APDU. Rejects if the card is out of range. */
export type Transceive = (command: Uint8Array) => Promise<Uint8Array>;

export interface NfcReaderHandlers {
  /** Runs for each card that comes into range, until it resolves. */
  readCard: (transceive: Transceive) => Promise<void>;
  /** The reader has stopped, for example because the user closed the iOS sheet. */
  onError: (error: unknown) => void;
}

/** ISO-DEP between two phones: one is the reader, and the other emulates a card. */
export interface Nfc {
  /** `none` also while NFC is turned off. */
  getCapability: () => Promise<NfcCapability>;
  startReader: (handlers: NfcReaderHandlers) => Unsubscribe;
  /** Needs the capability `readerAndCard`. `answerCommand` returns the response APDU. */
  startCard: (answerCommand: (command: Uint8Array) => Uint8Array) => Unsubscribe;
}
