export interface CallOffer {
  /** SDP. It holds the DTLS fingerprint, so the MACs also bind the transport. */
  sessionDescription: string;
  agreementPublicKey: Uint8Array;
  pqPublicKey: Uint8Array;
  /** An encapsulation to the answerer's identity key. */
  identityCiphertext: Uint8Array;
}

export interface CallAnswer {
  sessionDescription: string;
  agreementPublicKey: Uint8Array;
  /** An encapsulation to the offer's `pqPublicKey`. */
  pqCiphertext: Uint8Array;
  /** An encapsulation to the offerer's identity key. */
  identityCiphertext: Uint8Array;
  mac: Uint8Array;
}

export interface CallConfirmation {
  mac: Uint8Array;
}
