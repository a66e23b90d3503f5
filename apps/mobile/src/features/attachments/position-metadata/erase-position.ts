import type { FileSystem } from '../../../platform/file-system';
import { eraseMp4Position } from './mp4';
import { openRandomAccessFile } from './random-access-file';
import { eraseTiffPosition } from './tiff';

const SIGNATURE_BYTES = 8;
const MP4_SIGNATURE = /^.{4}ftyp/s;
const TIFF_SIGNATURE = /^(II\*\0|MM\0\*).{4}/s;

/**
 * Overwrites the position in the metadata of a video or a TIFF image, and resolves whether it had
 * one. Any other file stays unchanged.
 */
export async function erasePosition(
  fileSystem: FileSystem,
  path: string,
  signal?: AbortSignal,
): Promise<boolean> {
  const file = await openRandomAccessFile(fileSystem, path, signal);
  const header = await file.readRange({ offset: 0, length: SIGNATURE_BYTES });
  const signature = String.fromCharCode(...header);
  if (MP4_SIGNATURE.test(signature)) return eraseMp4Position(file);
  if (TIFF_SIGNATURE.test(signature)) return eraseTiffPosition(file);
  return false;
}
