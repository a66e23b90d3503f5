// Mutual authentication of a Bluetooth link in four round trips, each begun by the central: random
// values, two rounds of filters, and proofs. A side that does not recognize the peer proves a random
// key, so the handshake looks the same to an observer whether or not it succeeds.
import { KeyExchangeError } from '../errors';
import { HASH_BYTES, type CryptoPrimitives } from '../primitives/crypto-primitives';
import { createAuthenticator, type LinkOutcome } from './authenticator';
import {
  createCandidates,
  encodeCandidates,
  FILTER_ROUNDS,
  filterCandidates,
  MAX_KNOWN_PEERS,
  type KnownPeer,
} from './candidates';
import type { LinkRole } from './discovery-key';

const RANDOM_VALUE_BYTES = 16;

/** Send `reply`, if there is one, whatever the status. */
export type LinkHandshakeStep = { reply: Uint8Array | null } & (
  { status: 'pending' } | LinkOutcome
);

export interface LinkHandshake {
  /** `null` for the peripheral, which only replies. */
  firstMessage: Uint8Array | null;
  /** @throws KeyExchangeError if `message` has the wrong length or the handshake has ended. */
  receiveMessage(message: Uint8Array): LinkHandshakeStep;
}

/** Each `yield` sends a message and evaluates to the peer's next one, of `expectedLength` bytes. */
type Exchange = Generator<
  { message: Uint8Array | null; expectedLength: number },
  LinkHandshakeStep,
  Uint8Array
>;

export function startLinkHandshake(
  primitives: CryptoPrimitives,
  role: LinkRole,
  knownPeers: readonly KnownPeer[],
): LinkHandshake {
  if (knownPeers.length > MAX_KNOWN_PEERS) {
    throw new RangeError(
      `knownPeers must have at most ${MAX_KNOWN_PEERS} entries, received ${knownPeers.length}`,
    );
  }
  const exchange =
    role === 'central' ? runCentral(primitives, knownPeers) : runPeripheral(primitives, knownPeers);
  let state = exchange.next();

  return {
    firstMessage: state.done ? null : state.value.message,
    receiveMessage(message) {
      if (state.done) throw new KeyExchangeError('handshake has ended');
      if (message.length !== state.value.expectedLength) {
        throw new KeyExchangeError(
          `message must be ${state.value.expectedLength} bytes, received ${message.length}`,
        );
      }
      // The transcript keeps a copy, because the caller may reuse its buffer.
      state = exchange.next(new Uint8Array(message));
      return state.done ? state.value : { status: 'pending', reply: state.value.message };
    },
  };
}

function* runCentral(primitives: CryptoPrimitives, knownPeers: readonly KnownPeer[]): Exchange {
  const central = primitives.generateRandomBytes(RANDOM_VALUE_BYTES);
  const peripheral = yield { message: central, expectedLength: RANDOM_VALUE_BYTES };
  const transcript = [central, peripheral];

  let candidates = createCandidates(primitives, 'central', knownPeers, { central, peripheral });
  for (const round of FILTER_ROUNDS) {
    const filter = encodeCandidates(candidates, round.central);
    const peerFilter = yield { message: filter, expectedLength: round.peripheral.sizeBytes };
    candidates = filterCandidates(candidates, round.peripheral, peerFilter);
    transcript.push(filter, peerFilter);
  }

  const authenticator = createAuthenticator(primitives, transcript);
  const claimed = candidates.length === 1 ? candidates : [];
  const proof = authenticator.createProof('central', claimed[0]);
  const peerProof = yield { message: proof, expectedLength: HASH_BYTES };
  const peer = authenticator.findProver('peripheral', claimed, peerProof);
  return { reply: null, ...authenticator.createOutcome('central', peer) };
}

function* runPeripheral(primitives: CryptoPrimitives, knownPeers: readonly KnownPeer[]): Exchange {
  const central = yield { message: null, expectedLength: RANDOM_VALUE_BYTES };
  const peripheral = primitives.generateRandomBytes(RANDOM_VALUE_BYTES);
  const transcript = [central, peripheral];

  let candidates = createCandidates(primitives, 'peripheral', knownPeers, { central, peripheral });
  let reply = peripheral;
  for (const round of FILTER_ROUNDS) {
    const peerFilter = yield { message: reply, expectedLength: round.central.sizeBytes };
    candidates = filterCandidates(candidates, round.central, peerFilter);
    reply = encodeCandidates(candidates, round.peripheral);
    transcript.push(peerFilter, reply);
  }

  const authenticator = createAuthenticator(primitives, transcript);
  const peerProof = yield { message: reply, expectedLength: HASH_BYTES };
  const peer = authenticator.findProver('central', candidates, peerProof);
  const proof = authenticator.createProof('peripheral', peer);
  return { reply: proof, ...authenticator.createOutcome('peripheral', peer) };
}
