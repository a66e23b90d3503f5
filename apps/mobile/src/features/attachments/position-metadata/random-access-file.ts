import { throwIfAborted } from '../../../platform/abort-signal';
import type { FileSystem } from '../../../platform/file-system';

export interface ByteRange {
  offset: number;
  length: number;
}

/** A range is cut off at the end of the file, because a damaged file can declare any range. */
export interface RandomAccessFile {
  sizeBytes: number;
  readRange: (range: ByteRange) => Promise<Uint8Array>;
  zeroRange: (range: ByteRange) => Promise<void>;
  writeBytes: (offset: number, bytes: Uint8Array) => Promise<void>;
}

export async function openRandomAccessFile(
  fileSystem: FileSystem,
  path: string,
  signal?: AbortSignal,
): Promise<RandomAccessFile> {
  const sizeBytes = await fileSystem.getFileSize(path);

  function getAvailableLength({ offset, length }: ByteRange): number {
    return Math.max(Math.min(length, sizeBytes - offset), 0);
  }

  function writeBytes(offset: number, bytes: Uint8Array): Promise<void> {
    return fileSystem.writeFileRange(path, offset, bytes);
  }

  return {
    sizeBytes,
    writeBytes,
    readRange(range) {
      throwIfAborted(signal);
      return fileSystem.readFileRange(path, range.offset, getAvailableLength(range));
    },
    zeroRange: (range) => writeBytes(range.offset, new Uint8Array(getAvailableLength(range))),
  };
}
