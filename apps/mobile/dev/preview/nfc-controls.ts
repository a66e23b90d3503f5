import type { FakeNfc } from '../fakes/nfc/fake-nfc';

const RESPONSE_TIMEOUT_MS = 5000;

export interface NfcControls {
  setNfcEnabled: (isEnabled: boolean) => void;
  /** Holds this phone to the one that emulates a card. Call it on both: either may be the reader. */
  tapNfc: () => void;
}

export function createNfcControls({ manager, cardEmulation }: FakeNfc): NfcControls {
  const commands = new BroadcastChannel('nfc-commands');
  const responses = new BroadcastChannel('nfc-responses');

  commands.onmessage = async ({ data }: MessageEvent<Uint8Array>) => {
    if (cardEmulation.isEnabled) responses.postMessage(await cardEmulation.receiveCommand(data));
  };

  function transceiveCommand(command: Uint8Array): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      responses.onmessage = ({ data }: MessageEvent<Uint8Array>) => resolve(data);
      setTimeout(() => reject(new Error('no card is in range')), RESPONSE_TIMEOUT_MS);
      commands.postMessage(command);
    });
  }

  return {
    setNfcEnabled(isEnabled) {
      manager.isTurnedOn = isEnabled;
    },
    tapNfc: () => manager.presentCard(transceiveCommand),
  };
}
