// The tap: the reader sends its record in one command, and the card answers with its own.
import type { NfcCapability } from '@alcove/protocol';
import { hex } from '@scure/base';
import { isEqual } from 'es-toolkit/predicate';
import type { Device } from '../../database/schema/devices';
import type { Nfc, Transceive } from '../../platform/nfc';
import type { Unsubscribe } from '../../platform/unsubscribe';
import {
  encodeCommand,
  encodeResponse,
  parseCommand,
  parseResponse,
  STATUS_WORDS,
  type CommandApdu,
} from './apdu';

/** F0, the prefix of unregistered ids, then "Alcove". Also in Info.plist and card_emulation.xml. */
const APPLICATION_ID = hex.decode('f0416c636f7665');
const SELECT_APPLICATION_HEADER = 0x00a40400;
const EXCHANGE_RECORDS_HEADER = 0x80100000;

export type NfcRole = 'reader' | 'card';

interface NfcExchangeOptions {
  role: NfcRole;
  localRecord: Uint8Array;
  expectedPeerRecord: Uint8Array;
  onResult: (isMatch: boolean) => void;
  onError: (error: unknown) => void;
}

/** Returns this phone's role, or null if the two cannot tap. `isCommitter` breaks a tie. */
export function selectNfcRole(
  local: NfcCapability,
  peer: NfcCapability,
  isCommitter: boolean,
): NfcRole | null {
  if (local === 'none' || peer === 'none') return null;
  if (local === 'reader') return peer === 'reader' ? null : 'reader';
  return peer === 'reader' || isCommitter ? 'card' : 'reader';
}

export function encodeNfcRecord(
  { identityPublicKey, fingerprint }: Pick<Device, 'identityPublicKey' | 'fingerprint'>,
  transcriptHash: Uint8Array,
): Uint8Array {
  return Uint8Array.of(...identityPublicKey, ...hex.decode(fingerprint), ...transcriptHash);
}

export function startNfcExchange(nfc: Nfc, options: NfcExchangeOptions): Unsubscribe {
  const { role, localRecord, expectedPeerRecord, onResult, onError } = options;

  async function readCard(transceive: Transceive): Promise<void> {
    await sendCommand(transceive, { header: SELECT_APPLICATION_HEADER, data: APPLICATION_ID });
    const command = { header: EXCHANGE_RECORDS_HEADER, data: localRecord };
    onResult(isEqual(await sendCommand(transceive, command), expectedPeerRecord));
  }

  function answerCommand(bytes: Uint8Array): Uint8Array {
    const command = parseCommand(bytes);
    if (!command) return encodeResponse(STATUS_WORDS.wrongLength);

    switch (command.header) {
      case SELECT_APPLICATION_HEADER:
        return isEqual(command.data, APPLICATION_ID)
          ? encodeResponse(STATUS_WORDS.success)
          : encodeResponse(STATUS_WORDS.applicationNotFound);
      case EXCHANGE_RECORDS_HEADER:
        // `onResult` may stop the card, and the reader needs the response first.
        queueMicrotask(() => onResult(isEqual(command.data, expectedPeerRecord)));
        return encodeResponse(STATUS_WORDS.success, localRecord);
      default:
        return encodeResponse(STATUS_WORDS.unsupportedInstruction);
    }
  }

  return role === 'reader' ? nfc.startReader({ readCard, onError }) : nfc.startCard(answerCommand);
}

async function sendCommand(transceive: Transceive, command: CommandApdu): Promise<Uint8Array> {
  const response = parseResponse(await transceive(encodeCommand(command)));
  if (response?.statusWord !== STATUS_WORDS.success) {
    const received = response?.statusWord.toString(16) ?? 'none';
    throw new Error(`status word must be 9000, received ${received}`);
  }
  return response.data;
}
