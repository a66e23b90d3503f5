import { base64 } from '@scure/base';
import { createNanoEvents } from 'nanoevents';
import type { CardEmulation } from '../../../src/native/nfc';
import type { Transceive } from '../../../src/platform/nfc';

const APPLICATION_NOT_FOUND = Uint8Array.of(0x6a, 0x82);

/** Imitates the `CardEmulation` module and its `HostApduService`. */
export class FakeCardEmulation implements CardEmulation {
  isEnabled = false;
  private readonly events = createNanoEvents<{ command: (commandBase64: string) => void }>();
  private resolveResponse: ((response: Uint8Array) => void) | undefined;

  /** What a reader in range calls. */
  readonly receiveCommand: Transceive = (command) =>
    new Promise((resolve) => {
      this.resolveResponse = resolve;
      if (this.isEnabled) this.events.emit('command', base64.encode(command));
      else resolve(APPLICATION_NOT_FOUND);
    });

  isSupported = (): boolean => true;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  sendResponse(responseBase64: string): void {
    if (this.isEnabled) this.resolveResponse?.(base64.decode(responseBase64));
  }

  onCommand(listener: (commandBase64: string) => void): { remove: () => void } {
    return { remove: this.events.on('command', listener) };
  }
}
