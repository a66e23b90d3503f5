// ISO/IEC 7816-4 padding: one marker byte, then zeros up to the block boundary.
import { DecryptionError } from '../errors';
import { PADDING_BLOCK_BYTES } from './limits';

const MARKER = 0x80;

export function addPadding(plaintext: Uint8Array): Uint8Array {
  const blockCount = Math.floor(plaintext.length / PADDING_BLOCK_BYTES) + 1;
  const padded = new Uint8Array(blockCount * PADDING_BLOCK_BYTES);
  padded.set(plaintext);
  padded[plaintext.length] = MARKER;
  return padded;
}

/** Runs only on authenticated data, so its timing and its error are no padding oracle. */
export function removePadding(padded: Uint8Array): Uint8Array {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0) markerIndex--;
  if (padded[markerIndex] !== MARKER) {
    throw new DecryptionError('malformedInput', 'plaintext has no padding marker');
  }
  return padded.subarray(0, markerIndex);
}
