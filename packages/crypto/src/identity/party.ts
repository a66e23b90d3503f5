import type { CryptoPrimitives } from '../primitives/crypto-primitives';
import type { Field } from '../primitives/labelled';
import type { Identity } from './identity';
import { computeFingerprint, type DevicePublicKeys } from './public-keys';

/** This device, as a party to a key exchange. */
export interface LocalParty {
  accountId: string;
  identity: Identity;
}

/** The other device, with the keys from its account's stored device list. */
export interface PeerParty {
  accountId: string;
  publicKeys: DevicePublicKeys;
}

/** Returns this device as its peers know it. */
export function getPublicParty({ accountId, identity }: LocalParty): PeerParty {
  return { accountId, publicKeys: identity.publicKeys };
}

/** The fields that identify a party in a transcript. */
export function listPartyFields(primitives: CryptoPrimitives, party: PeerParty): Field[] {
  return [party.accountId, computeFingerprint(primitives, party.publicKeys)];
}
