import type { NfcLibrary } from '../../../src/native/nfc';
import type { Transceive } from '../../../src/platform/nfc';

interface TechnologyRequest {
  resolve: (technology: null) => void;
  reject: (error: Error) => void;
  card?: Transceive;
}

/** Imitates react-native-nfc-manager, including its failures. */
export class FakeNfcManager implements NfcLibrary {
  isTurnedOn = true;
  isReaderModeEnabled = false;
  private request: TechnologyRequest | undefined;

  readonly isoDepHandler = {
    transceive: async (bytes: number[]): Promise<number[]> => {
      if (!this.request?.card) throw new Error('no tech request available');
      return [...(await this.request.card(Uint8Array.from(bytes)))];
    },
  };

  get isPolling(): boolean {
    return this.request !== undefined && !this.request.card;
  }

  /** Brings a card into range. It goes unnoticed unless the reader is polling. */
  presentCard(card: Transceive): void {
    if (!this.request || this.request.card) return;
    this.request.card = card;
    this.request.resolve(null);
  }

  start = (): Promise<void> => Promise.resolve();
  setTimeout = (): Promise<void> => Promise.resolve();
  isSupported = (): Promise<boolean> => Promise.resolve(true);
  isEnabled = (): Promise<boolean> => Promise.resolve(this.isTurnedOn);

  registerTagEvent(): Promise<void> {
    this.isReaderModeEnabled = true;
    return Promise.resolve();
  }

  unregisterTagEvent(): Promise<void> {
    this.isReaderModeEnabled = false;
    return Promise.resolve();
  }

  requestTechnology(): Promise<null> {
    if (this.request) return Promise.reject(new Error('You can only issue one request at a time'));
    return this.startPolling();
  }

  restartTechnologyRequestIOS(): Promise<null> {
    if (!this.request) return Promise.reject(new Error('No active registration'));
    return this.startPolling();
  }

  cancelTechnologyRequest(): Promise<void> {
    this.request?.reject(new Error('cancelled'));
    this.request = undefined;
    return Promise.resolve();
  }

  private startPolling(): Promise<null> {
    return new Promise((resolve, reject) => {
      this.request = { resolve, reject };
    });
  }
}
