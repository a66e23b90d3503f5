import { createBase64Codec } from '../ids';

/** An Ed25519 key followed by an X25519 key. */
export const identityPublicKeyCodec = createBase64Codec(64);
export const x25519PublicKeyCodec = createBase64Codec(32);
export const mlKemPublicKeyCodec = createBase64Codec(1568);
export const signatureCodec = createBase64Codec(64);
