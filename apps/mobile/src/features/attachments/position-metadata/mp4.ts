// The ISO base media format (MP4, MOV, M4A, 3GP): nested boxes, each with its size and type in front.
import { createView, utf8ToBytes } from '@noble/hashes/utils.js';
import { hasPositionText } from './position-text';
import type { ByteRange, RandomAccessFile } from './random-access-file';

const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const EXTENDED_HEADER_BYTES = 16;
/** A 64-bit size follows the type. */
const SIZE_EXTENDED = 1;
const SIZE_TO_END = 0;

const CONTAINER_TYPES = ['moov', 'trak', 'udta'];
const POSITION_TYPES = ['©xyz', 'loci'];
const TEXT_METADATA_TYPES = ['meta', 'uuid', 'XMP_'];

interface Box {
  type: string;
  offset: number;
  content: ByteRange;
}

/**
 * Turns each box that holds a position into `free` padding, so that no sample's offset changes.
 * Resolves whether there was one.
 */
export async function eraseMp4Position(file: RandomAccessFile): Promise<boolean> {
  const boxes = await findPositionBoxes(file, { offset: 0, length: file.sizeBytes });
  for (const { offset, content } of boxes) {
    await file.writeBytes(offset + TYPE_OFFSET, utf8ToBytes('free'));
    await file.zeroRange(content);
  }
  return boxes.length > 0;
}

async function findPositionBoxes(file: RandomAccessFile, parent: ByteRange): Promise<Box[]> {
  const endOffset = parent.offset + parent.length;
  const boxes: Box[] = [];
  let box = await readBox(file, parent.offset, endOffset);
  while (box) {
    const { type, content } = box;
    if (CONTAINER_TYPES.includes(type)) boxes.push(...(await findPositionBoxes(file, content)));
    else if (await hasPosition(file, box)) boxes.push(box);
    box = await readBox(file, content.offset + content.length, endOffset);
  }
  return boxes;
}

async function hasPosition(file: RandomAccessFile, { type, content }: Box): Promise<boolean> {
  if (POSITION_TYPES.includes(type)) return true;
  return TEXT_METADATA_TYPES.includes(type) && hasPositionText(await file.readRange(content));
}

/** Resolves null if no box starts at `offset`. A truncated box ends at `endOffset`. */
async function readBox(
  file: RandomAccessFile,
  offset: number,
  endOffset: number,
): Promise<Box | null> {
  const header = await file.readRange({ offset, length: EXTENDED_HEADER_BYTES });
  if (header.length < EXTENDED_HEADER_BYTES) return null;

  const { sizeBytes, headerBytes } = parseSize(createView(header));
  const length = Math.min(sizeBytes, endOffset - offset) - headerBytes;
  if (length < 0) return null;
  const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES));
  return { type, offset, content: { offset: offset + headerBytes, length } };
}

function parseSize(header: DataView): { sizeBytes: number; headerBytes: number } {
  const size = header.getUint32(0);
  if (size === SIZE_EXTENDED) {
    const sizeBytes = Number(header.getBigUint64(HEADER_BYTES));
    return { sizeBytes, headerBytes: EXTENDED_HEADER_BYTES };
  }
  return { sizeBytes: size === SIZE_TO_END ? Infinity : size, headerBytes: HEADER_BYTES };
}
