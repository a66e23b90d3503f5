import type { FileSystem } from '../../../platform/file-system';
import { detectFileFormat } from '../file-format';
import { eraseMp4Position } from './mp4';
import { openRandomAccessFile } from './random-access-file';
import { eraseTiffPosition } from './tiff';

/**
 * Overwrites the position in the metadata of a video or a TIFF image, and resolves whether it had
 * one. Any other file stays unchanged.
 */
export async function erasePosition(
  fileSystem: FileSystem,
  path: string,
  signal?: AbortSignal,
): Promise<boolean> {
  const format = await detectFileFormat(fileSystem, path);
  if (format !== 'mp4' && format !== 'tiff') return false;
  const file = await openRandomAccessFile(fileSystem, path, signal);
  return format === 'mp4' ? eraseMp4Position(file) : eraseTiffPosition(file);
}
