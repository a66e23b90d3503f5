// RFC 6455, section 5.2. A client masks its frames, which would hide their contents from a search.

const MASK_BYTES = 4;

function readPayloadLength(frame: Buffer): { payloadLength: number; maskOffset: number } {
  const shortLength = frame.readUInt8(1) & 0x7f;
  if (shortLength === 126) return { payloadLength: frame.readUInt16BE(2), maskOffset: 4 };
  if (shortLength === 127)
    return { payloadLength: Number(frame.readBigUInt64BE(2)), maskOffset: 10 };
  return { payloadLength: shortLength, maskOffset: 2 };
}

/** Replaces the frames in one connection's outgoing `stream` with their unmasked payloads. */
export function unmaskClientStream(stream: Buffer): Buffer {
  const upgradeIndex = stream.indexOf('Sec-WebSocket-Key');
  if (upgradeIndex === -1) return stream;

  const requestLength = stream.indexOf('\r\n\r\n', upgradeIndex) + 4;
  const parts: Uint8Array[] = [stream.subarray(0, requestLength)];
  for (let frames = stream.subarray(requestLength); frames.length > 0;) {
    const { payloadLength, maskOffset } = readPayloadLength(frames);
    const payloadOffset = maskOffset + MASK_BYTES;
    const mask = frames.subarray(maskOffset, payloadOffset);
    const payload = frames.subarray(payloadOffset, payloadOffset + payloadLength);
    parts.push(payload.map((byte, index) => byte ^ mask.readUInt8(index % MASK_BYTES)));
    frames = frames.subarray(payloadOffset + payloadLength);
  }
  return Buffer.concat(parts);
}
