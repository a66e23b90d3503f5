// Short command and response APDUs (ISO/IEC 7816-4, section 5).

const HEADER_BYTES = 4;
const STATUS_BYTES = 2;
const MAX_DATA_BYTES = 255;
/** As the Le field, accepts a response of up to 256 bytes. */
const ANY_RESPONSE_LENGTH = 0x00;

export const STATUS_WORDS = {
  success: 0x9000,
  wrongLength: 0x6700,
  applicationNotFound: 0x6a82,
  unsupportedInstruction: 0x6d00,
} as const;

export interface CommandApdu {
  /** CLA, INS, P1 and P2, as one big-endian number. */
  header: number;
  data: Uint8Array;
}

interface ResponseApdu {
  statusWord: number;
  data: Uint8Array;
}

export function encodeCommand({ header, data }: CommandApdu): Uint8Array {
  if (data.length > MAX_DATA_BYTES) {
    throw new RangeError(`data must be at most ${MAX_DATA_BYTES} bytes, received ${data.length}`);
  }
  const body = data.length > 0 ? [data.length, ...data] : [];
  const bytes = Uint8Array.of(...new Uint8Array(HEADER_BYTES), ...body, ANY_RESPONSE_LENGTH);
  createView(bytes).setUint32(0, header);
  return bytes;
}

/** Returns null unless `bytes` is a header, then optionally Lc with its data, then optionally Le. */
export function parseCommand(bytes: Uint8Array): CommandApdu | null {
  if (bytes.length < HEADER_BYTES) return null;
  const view = createView(bytes);
  const header = view.getUint32(0);
  const dataStart = HEADER_BYTES + 1;
  if (bytes.length <= dataStart) return { header, data: new Uint8Array() };

  const dataLength = view.getUint8(HEADER_BYTES);
  const dataEnd = dataStart + dataLength;
  const isExtendedLength = dataLength === 0;
  if (isExtendedLength || bytes.length < dataEnd || bytes.length > dataEnd + 1) return null;
  return { header, data: bytes.slice(dataStart, dataEnd) };
}

export function encodeResponse(
  statusWord: number,
  data: Uint8Array = new Uint8Array(),
): Uint8Array {
  return Uint8Array.of(...data, statusWord >> 8, statusWord & 0xff);
}

export function parseResponse(bytes: Uint8Array): ResponseApdu | null {
  const dataLength = bytes.length - STATUS_BYTES;
  if (dataLength < 0) return null;
  return { statusWord: createView(bytes).getUint16(dataLength), data: bytes.slice(0, dataLength) };
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
