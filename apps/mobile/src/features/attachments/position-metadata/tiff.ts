// TIFF 6.0, and the raw formats based on it: a chain of directories, one for each page.
import { createView, utf8ToBytes } from '@noble/hashes/utils.js';
import { hasPositionText } from './position-text';
import type { ByteRange, RandomAccessFile } from './random-access-file';

const HEADER_BYTES = 8;
const COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
const OFFSET_BYTES = 4;
/** `II` */
const LITTLE_ENDIAN_MARK = 0x4949;
/** Indexed by an entry's type. */
const TYPE_SIZES_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

const XMP_TAG = 700;
const GPS_DIRECTORY_TAG = 34853;
const GPS_LATITUDE_TAG = 2;
const EMPTY_XMP_PACKET = '<x:xmpmeta xmlns:x="adobe:ns:meta/"/>';

interface TiffFile extends RandomAccessFile {
  isLittleEndian: boolean;
}

/** A value of up to `OFFSET_BYTES` is stored in place of `offset`. */
interface Entry extends ByteRange {
  tag: number;
}

interface Directory extends ByteRange {
  entries: Entry[];
  /** 0 after the last page. */
  nextOffset: number;
}

/** Empties each GPS directory and XMP packet that holds a position. Resolves whether there was one. */
export async function eraseTiffPosition(file: RandomAccessFile): Promise<boolean> {
  const header = createView(await file.readRange({ offset: 0, length: HEADER_BYTES }));
  const tiff = { ...file, isLittleEndian: header.getUint16(0) === LITTLE_ENDIAN_MARK };
  const firstOffset = header.getUint32(HEADER_BYTES - OFFSET_BYTES, tiff.isLittleEndian);
  const entries = (await readPages(tiff, firstOffset)).flatMap((page) => page.entries);

  const results: boolean[] = [];
  for (const entry of entries) {
    if (entry.tag === GPS_DIRECTORY_TAG) results.push(await eraseGpsDirectory(tiff, entry.offset));
    if (entry.tag === XMP_TAG) results.push(await eraseXmpPacket(tiff, entry));
  }
  return results.includes(true);
}

async function eraseGpsDirectory(file: TiffFile, offset: number): Promise<boolean> {
  const directory = await readDirectory(file, offset);
  if (!directory?.entries.some(({ tag }) => tag === GPS_LATITUDE_TAG)) return false;
  const values = directory.entries.filter(({ length }) => length > OFFSET_BYTES);
  // A directory of zeros is a valid, empty one.
  for (const range of [directory, ...values]) await file.zeroRange(range);
  return true;
}

async function eraseXmpPacket(file: TiffFile, range: ByteRange): Promise<boolean> {
  const packet = await file.readRange(range);
  if (!hasPositionText(packet)) return false;
  const emptyPacket = EMPTY_XMP_PACKET.padEnd(packet.length).slice(0, packet.length);
  await file.writeBytes(range.offset, utf8ToBytes(emptyPacket));
  return true;
}

async function readPages(file: TiffFile, firstOffset: number): Promise<Directory[]> {
  const pagesByOffset = new Map<number, Directory>();
  let offset = firstOffset;
  // The chain of a damaged file can loop.
  while (offset !== 0 && !pagesByOffset.has(offset)) {
    const page = await readDirectory(file, offset);
    if (!page) break;
    pagesByOffset.set(offset, page);
    offset = page.nextOffset;
  }
  return [...pagesByOffset.values()];
}

/** Resolves null if the directory passes the end of the file. */
async function readDirectory(file: TiffFile, offset: number): Promise<Directory | null> {
  const { isLittleEndian } = file;
  const countView = createView(await file.readRange({ offset, length: COUNT_BYTES }));
  if (countView.byteLength < COUNT_BYTES) return null;
  const entryCount = countView.getUint16(0, isLittleEndian);
  const length = COUNT_BYTES + entryCount * ENTRY_BYTES + OFFSET_BYTES;
  const bytes = await file.readRange({ offset, length });
  if (bytes.length < length) return null;

  const entries = Array.from({ length: entryCount }, (_, index) =>
    parseEntry(createView(bytes.subarray(COUNT_BYTES + index * ENTRY_BYTES)), isLittleEndian),
  );
  const nextOffset = createView(bytes).getUint32(length - OFFSET_BYTES, isLittleEndian);
  return { offset, length, entries, nextOffset };
}

function parseEntry(view: DataView, isLittleEndian: boolean): Entry {
  const tag = view.getUint16(0, isLittleEndian);
  const type = view.getUint16(2, isLittleEndian);
  const valueCount = view.getUint32(4, isLittleEndian);
  const offset = view.getUint32(8, isLittleEndian);
  return { tag, offset, length: valueCount * (TYPE_SIZES_BYTES[type] ?? 0) };
}
