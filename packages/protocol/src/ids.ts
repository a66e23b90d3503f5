import { base64 } from '@scure/base';
import { z } from 'zod';

function createHexSchema(digitCount: number): z.ZodString {
  const pattern = new RegExp(`^[0-9a-f]{${digitCount}}$`);
  return z.string().regex(pattern, `must be ${digitCount} lower-case hexadecimal digits`);
}

export const accountIdSchema = createHexSchema(32);
export const deviceIdSchema = createHexSchema(32);
/** Identifies a message, a file or a call. */
export const randomIdSchema = createHexSchema(32);
export const nonceSchema = createHexSchema(24);
export const fingerprintSchema = createHexSchema(64);
export const sha256HexSchema = createHexSchema(64);
export const sessionTokenSchema = createHexSchema(64);

/** Bytes in a binary format (MessagePack, Socket.IO), of any length if `byteLength` is omitted. */
export function createBytesSchema(byteLength?: number): z.ZodType<Uint8Array, Uint8Array> {
  return z
    .custom<Uint8Array>((value) => value instanceof Uint8Array, 'must be bytes')
    .refine(
      (bytes) => byteLength === undefined || bytes.length === byteLength,
      `must be ${String(byteLength)} bytes`,
    );
}

/** Bytes in JSON: base64 on the wire and a `Uint8Array` once decoded. */
export function createBase64Codec(byteLength: number): z.ZodType<Uint8Array, string> {
  return z.codec(z.string(), createBytesSchema(byteLength), {
    encode: (bytes) => base64.encode(bytes),
    decode: (text, context) => {
      try {
        return base64.decode(text);
      } catch {
        context.issues.push({ code: 'custom', message: 'must be base64', input: text });
        return new Uint8Array();
      }
    },
  });
}
