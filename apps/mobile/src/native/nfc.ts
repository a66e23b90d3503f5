import { base64 } from '@scure/base';
import type NfcManager from 'react-native-nfc-manager';
import type { RegisterTagEventOpts } from 'react-native-nfc-manager';
import type { OperatingSystem } from '../platform/device-info';
import type { Nfc, NfcReaderHandlers } from '../platform/nfc';
import type { Unsubscribe } from '../platform/unsubscribe';
import type { Spec } from './specs/NativeCardEmulation';

/** The part of react-native-nfc-manager's default export that the adapter uses. */
export interface NfcLibrary extends Pick<
  typeof NfcManager,
  | 'cancelTechnologyRequest'
  | 'isEnabled'
  | 'isoDepHandler'
  | 'isSupported'
  | 'registerTagEvent'
  | 'restartTechnologyRequestIOS'
  | 'setTimeout'
  | 'start'
  | 'unregisterTagEvent'
> {
  requestTechnology(technology: string | string[], options: RegisterTagEventOpts): Promise<unknown>;
}

export interface CardEmulation extends Pick<Spec, 'isSupported' | 'sendResponse' | 'setEnabled'> {
  onCommand: (listener: (commandBase64: string) => void) => { remove: () => void };
}

// The library's enumerations cannot be imported without loading its native module.
const ISO_DEP = 'IsoDep';
const FLAG_READER_NFC_A = 0x01;
const FLAG_READER_SKIP_NDEF_CHECK = 0x80;

const READER_OPTIONS = {
  alertMessage: 'Hold the top of this iPhone to the back of the other phone.',
  isReaderModeEnabled: true,
  readerModeFlags: FLAG_READER_NFC_A | FLAG_READER_SKIP_NDEF_CHECK,
};
/** The other phone answers from JavaScript, which can take longer than Android's default allows. */
const TRANSCEIVE_TIMEOUT_MS = 5000;

export function createNfc(
  library: NfcLibrary,
  cardEmulation: CardEmulation | null,
  operatingSystem: OperatingSystem,
): Nfc {
  return {
    async getCapability() {
      if (!(await library.isSupported()) || !(await library.isEnabled())) return 'none';
      return cardEmulation?.isSupported() ? 'readerAndCard' : 'reader';
    },

    startReader: (handlers) => startReader(library, operatingSystem === 'android', handlers),

    startCard(answerCommand) {
      if (!cardEmulation) throw new Error(`${operatingSystem} cannot emulate a card`);
      const subscription = cardEmulation.onCommand((command) =>
        cardEmulation.sendResponse(base64.encode(answerCommand(base64.decode(command)))),
      );
      cardEmulation.setEnabled(true);
      return () => {
        cardEmulation.setEnabled(false);
        subscription.remove();
      };
    },
  };
}

function startReader(
  library: NfcLibrary,
  isAndroid: boolean,
  { readCard, onError }: NfcReaderHandlers,
): Unsubscribe {
  let isStopped = false;

  async function enableReader(): Promise<void> {
    await library.start();
    // Reader mode outlasts each request, or Android would report the other phone as an unknown tag.
    if (isAndroid) await library.registerTagEvent(READER_OPTIONS);
  }

  async function disableReader(): Promise<void> {
    await library.cancelTechnologyRequest();
    if (isAndroid) await library.unregisterTagEvent();
  }

  async function waitForCard(isRetry: boolean): Promise<void> {
    // iOS refuses a new session while the previous one's sheet is closing.
    if (isRetry && !isAndroid) await library.restartTechnologyRequestIOS();
    else await library.requestTechnology(ISO_DEP, READER_OPTIONS);
  }

  async function transceiveCommand(command: Uint8Array): Promise<Uint8Array> {
    if (isAndroid) await library.setTimeout(TRANSCEIVE_TIMEOUT_MS);
    return Uint8Array.from(await library.isoDepHandler.transceive([...command]));
  }

  async function readUntilSuccess(): Promise<void> {
    let isRead = false;
    for (let attemptIndex = 0; !isRead && !isStopped; attemptIndex += 1) {
      await waitForCard(attemptIndex > 0);
      isRead = await readCard(transceiveCommand).then(
        () => true,
        () => false,
      );
      if (isRead || isAndroid) await library.cancelTechnologyRequest();
    }
  }

  function handleError(error: unknown): void {
    if (!isStopped) onError(error);
  }

  const enabling = enableReader();
  enabling.then(readUntilSuccess).catch(handleError);
  return () => {
    isStopped = true;
    enabling.then(disableReader).catch(handleError);
  };
}
