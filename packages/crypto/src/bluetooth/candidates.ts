// Finds the one discovery key that two devices share, without naming either device. Each side tags
// its keys with an HMAC of the link's random values. The sides then take turns to send a Bloom
// filter of their remaining tags, and drop the tags that the peer's filter lacks. That takes
// 3.5 KiB, where a list of 8-byte tags would take 40 KB.
import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import { encodeLabelled } from '../primitives/labelled';
import { createFilter, matchesFilter, type FilterShape } from './bloom-filter';
import { DISCOVERY_KEY_BYTES, getRoleKey, type LinkRole } from './discovery-key';

export const MAX_KNOWN_PEERS = 5_000;

/** After each filter, its recipient expects about 2,300, 900, 40 and 10⁻⁷ false candidates. */
export const FILTER_ROUNDS: readonly Record<LinkRole, FilterShape>[] = [
  {
    central: { sizeBytes: 1024, wordIndexes: [0] },
    peripheral: { sizeBytes: 1024, wordIndexes: [1, 2] },
  },
  {
    central: { sizeBytes: 1024, wordIndexes: [3, 4, 5, 6] },
    peripheral: { sizeBytes: 512, wordIndexes: [7, 8, 9, 10, 11, 12, 13, 14, 15] },
  },
];

export interface KnownPeer {
  deviceId: string;
  discoveryKey: Uint8Array;
}

export interface Candidate {
  /** `null` for a padding key. */
  deviceId: string | null;
  key: Uint8Array;
  tag: Uint8Array;
}

/** Pads with random keys, so that neither the filters nor the HMAC count depend on `knownPeers`. */
export function createCandidates(
  primitives: CryptoPrimitives,
  localRole: LinkRole,
  knownPeers: readonly KnownPeer[],
  randomValues: Record<LinkRole, Uint8Array>,
): Candidate[] {
  const input = encodeLabelled('bluetooth/tag', [randomValues.central, randomValues.peripheral]);
  const padding = primitives.generateRandomBytes(MAX_KNOWN_PEERS * DISCOVERY_KEY_BYTES);
  return Array.from({ length: MAX_KNOWN_PEERS }, (_, index) => {
    const offset = index * DISCOVERY_KEY_BYTES;
    const paddingKey = padding.subarray(offset, offset + DISCOVERY_KEY_BYTES);
    const peer = knownPeers[index];
    const key = getRoleKey(peer?.discoveryKey ?? paddingKey, localRole);
    return { deviceId: peer?.deviceId ?? null, key, tag: primitives.computeHmacSha256(key, input) };
  });
}

export function encodeCandidates(candidates: readonly Candidate[], shape: FilterShape): Uint8Array {
  const tags = candidates.map(({ tag }) => tag);
  return createFilter(shape, tags);
}

export function filterCandidates(
  candidates: readonly Candidate[],
  shape: FilterShape,
  peerFilter: Uint8Array,
): Candidate[] {
  return candidates.filter(({ tag }) => matchesFilter(shape, peerFilter, tag));
}
