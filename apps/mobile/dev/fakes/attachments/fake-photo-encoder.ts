import fs from 'node:fs/promises';
import type { Spec } from '../../../src/native/specs/NativePhotoEncoder';

const PIXELS_MARKER = Buffer.from('PIXELS');

/** A file in the only format that `FakePhotoEncoder` decodes. */
export function createFakePhoto(pixels: Uint8Array, metadata = ''): Buffer {
  return Buffer.concat([Buffer.from(metadata), PIXELS_MARKER, pixels]);
}

/** Node has no image codec. Like the system's, this one keeps the pixels and nothing else. */
export class FakePhotoEncoder implements Spec {
  async encodePhoto(sourcePath: string, outputPath: string): ReturnType<Spec['encodePhoto']> {
    const source = await fs.readFile(sourcePath);
    const pixelsOffset = source.indexOf(PIXELS_MARKER);
    if (pixelsOffset < 0) throw new Error('the file at sourcePath is not an image');
    await fs.writeFile(outputPath, source.subarray(pixelsOffset));
    return { width: 400, height: 300 };
  }
}
