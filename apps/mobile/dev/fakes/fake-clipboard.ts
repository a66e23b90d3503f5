import type { Clipboard } from '../../src/platform/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string): void {
    this.text = text;
  }
}
