import type { Clipboard } from '../platform/clipboard';

export function createClipboard(library: { setString(text: string): void }): Clipboard {
  return {
    copyText(text) {
      library.setString(text);
    },
  };
}
