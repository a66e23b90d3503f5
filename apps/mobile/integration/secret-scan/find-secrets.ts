/** A shorter value could match by chance. */
const MIN_SECRET_BYTES = 8;
/** A prefix also finds a secret that leaked in part or in chunks. */
const SEARCHED_PREFIX_BYTES = 32;
const BASE64_GROUP_BYTES = 3;

export interface Secret {
  name: string;
  value: string | Uint8Array;
  /** The server needs it, so it appears in the traffic, under TLS. */
  isSentToServer?: boolean;
}

/** Inside longer data, base64 depends on the alignment, so all three are listed, in whole groups. */
function listBase64Encodings(bytes: Buffer): string[] {
  return [0, 1, 2].flatMap((start) => {
    const end = bytes.length - ((bytes.length - start) % BASE64_GROUP_BYTES);
    return [bytes.toString('base64', start, end), bytes.toString('base64url', start, end)];
  });
}

function listEncodings({ name, value }: Secret): (Buffer | string)[] {
  const bytes = Buffer.from(value).subarray(0, SEARCHED_PREFIX_BYTES);
  if (bytes.length < MIN_SECRET_BYTES) {
    throw new RangeError(
      `${name} must have at least ${MIN_SECRET_BYTES} bytes, received ${bytes.length}`,
    );
  }
  const hex = bytes.toString('hex');
  return [bytes, hex, hex.toUpperCase(), ...listBase64Encodings(bytes)];
}

/** Returns the names of the secrets that occur in `contents`, raw, in hex or in base64. */
export function findSecrets(secrets: Secret[], contents: (Buffer | string)[]): string[] {
  const data = Buffer.concat(contents.map((content) => Buffer.from(content)));
  return secrets
    .filter((secret) => listEncodings(secret).some((encoding) => data.includes(encoding)))
    .map(({ name }) => name);
}
