import type { Reader } from '../../database/database';
import type { Device } from '../../database/schema/devices';
import { deriveBadgeState } from '../../devices/badge-state';
import { findDevice } from '../../devices/device-lists';
import { listUnacceptedFingerprints, readTrust } from '../../devices/trust';
import { readContact, type Contact } from '../contacts/contact-queries';
import { findConversationRow } from '../messaging/conversation-queries';
import { listOtherMemberIds, type Call } from './machine/call';

/** A contact whose badge counts `device` as active, whatever the relay says about it. */
export interface CallMember extends Contact {
  /** The device in the call. Null if there is none, or the account's stored list lacks it. */
  device: Device | null;
  /** False if the account is known to have no active device. */
  isReachable: boolean;
}

export interface MemberAddress {
  accountId: string;
  deviceId?: string;
}

export function listMemberAddresses(call: Call): MemberAddress[] {
  const devices = [...call.peers, call.caller];
  return listOtherMemberIds(call).map((accountId) => ({
    accountId,
    deviceId: findByAccount(devices, accountId)?.deviceId,
  }));
}

export function findByAccount<Item extends { accountId: string }>(
  items: Item[],
  accountId: string,
): Item | undefined {
  return items.find((item) => item.accountId === accountId);
}

export function hasUnacceptedKey({ unacceptedFingerprints }: Contact): boolean {
  return unacceptedFingerprints.length > 0;
}

export async function readCallMember(
  reader: Reader,
  { accountId, deviceId }: MemberAddress,
): Promise<CallMember> {
  const storedDevice = deviceId === undefined ? undefined : await findDevice(reader, deviceId);
  const device = storedDevice?.accountId === accountId ? storedDevice : null;
  const trust = await readTrust(reader, accountId);
  if (device && !trust.activeFingerprints.includes(device.fingerprint)) {
    trust.activeFingerprints.push(device.fingerprint);
  }
  return {
    ...(await readContact(reader, accountId)),
    badgeState: deriveBadgeState(trust),
    unacceptedFingerprints: listUnacceptedFingerprints(trust),
    device,
    isReachable: !trust.isDeviceListCurrent || trust.activeFingerprints.length > 0,
  };
}

export async function readCallMembers(
  reader: Reader,
  addresses: MemberAddress[],
): Promise<CallMember[]> {
  const members: CallMember[] = [];
  for (const address of addresses) members.push(await readCallMember(reader, address));
  return members;
}

/** Leaves out those who have left the conversation, unless they have a device in the call. */
export async function readCurrentMembers(
  reader: Reader,
  conversationId: string,
  addresses: MemberAddress[],
): Promise<CallMember[]> {
  const formerMemberIds =
    (await findConversationRow(reader, conversationId))?.formerMemberIds ?? [];
  const currentAddresses = addresses.filter(
    ({ accountId, deviceId }) => deviceId !== undefined || !formerMemberIds.includes(accountId),
  );
  return readCallMembers(reader, currentAddresses);
}
