import { deriveGroupId } from '@alcove/crypto';
import { HOUR_MS } from '@alcove/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { createDocument, prepareFile } from '../attachments/files';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import {
  deliverText,
  listNotices,
  markVerified,
  waitForStatus,
  waitForText,
} from '../harness/chat';
import { grantLocationPermission } from '../location/live-share';

const { createContactPair, createRegisteredClient } = setUpHarness();

let sender: TestClient;
let member: TestClient;

beforeAll(async () => {
  [sender, member] = await createContactPair({ prepareAdapters: grantLocationPermission });
});

/** A new group of `sender`, `member` and a third account, stored on both of those phones. */
async function createGroup() {
  const thirdMember = await createRegisteredClient();
  thirdMember.killApp();
  const memberIds = [sender.accountId, member.accountId, thirdMember.accountId].sort();
  for (const { accountId, services } of [sender, member]) {
    await services.database.runTransaction((transaction) =>
      services.conversations.resolveConversation(transaction, memberIds, accountId),
    );
  }
  return { groupId: deriveGroupId(sender.adapters.crypto, memberIds), thirdMember };
}

/** Sends a text to the group, and returns whether the phone of `member` decrypted it. */
async function doesTextReachMember(groupId: string) {
  const { database, messaging } = sender.services;
  const { id } = await database.runTransaction((transaction) =>
    messaging.addMessage(transaction, groupId, { kind: 'text', text: 'to the group' }),
  );
  await deliverText(sender, member, `queued behind ${id}`);
  return (await member.executeSql('SELECT 1 FROM received_ids WHERE id = ?', [id])).length > 0;
}

function readGroup(groupId: string) {
  return sender.services.conversations.watchConversation(groupId).getValue();
}

async function leaveGroup(groupId: string) {
  await member.services.conversations.leaveGroup(groupId);
  await waitUntil(async () => (await listNotices(sender, groupId)).includes('memberLeft'));
}

describe('a group message', () => {
  it('is not sent to a member who left', async () => {
    const { groupId } = await createGroup();

    await leaveGroup(groupId);

    expect(await doesTextReachMember(groupId)).toBe(false);
  });

  it('is sent to a member who left and then wrote to the group', async () => {
    const { groupId } = await createGroup();
    await leaveGroup(groupId);
    // This is the state of the member's other devices.
    await member.executeSql('UPDATE conversations SET has_left = 0');

    await member.services.messaging.sendText(groupId, 'back');
    await waitForText(sender, groupId, 'back');

    expect(await doesTextReachMember(groupId)).toBe(true);
  });

  it('fails if its sender leaves during its upload', async () => {
    const { groupId } = await createGroup();
    await member.goOffline();
    await member.services.attachments.sendDraft(
      groupId,
      await prepareFile(member, createDocument()),
    );

    await member.services.conversations.leaveGroup(groupId);
    await member.goOnline();

    expect((await waitForStatus(member, groupId, 'failed')).failureReason).toBe('leftGroup');
  });

  it('is refused from a sender who is not a member', async () => {
    const { conversations, database } = member.services;
    const memberIds = [member.accountId, 'a'.repeat(32), 'b'.repeat(32)].sort();

    const conversation = await database.runTransaction((transaction) =>
      conversations.resolveConversation(transaction, memberIds, sender.accountId),
    );

    expect(conversation).toBeUndefined();
  });

  it('is not sent to a blocked member', async () => {
    const { groupId, thirdMember } = await createGroup();
    await sender.services.contacts.setBlocked(thirdMember.accountId, true);

    await sender.services.messaging.sendText(groupId, 'hello');

    const recipientSql = 'SELECT 1 FROM outbox_recipients WHERE account_id = ?';
    expect(await sender.executeSql(recipientSql, [thirdMember.accountId])).toEqual([]);
  });
});

describe('a member who left', () => {
  it('is no longer in the title', async () => {
    const { groupId, thirdMember } = await createGroup();
    await sender.services.contacts.addContactByNumber(thirdMember.phoneE164, 'Third member');

    await leaveGroup(groupId);

    expect((await readGroup(groupId)).title).toBe('Group with Third member');
  });

  it('no longer counts for the badge', async () => {
    const { groupId, thirdMember } = await createGroup();
    await markVerified(sender, thirdMember);

    await leaveGroup(groupId);

    await expect.poll(async () => (await readGroup(groupId)).badgeState).toBe('verified');
  });
});

it("stops a group's live share after a member was removed from the contacts", async () => {
  const { groupId, thirdMember } = await createGroup();
  const { contacts, location } = sender.services;
  await location.startLiveShare({ conversationId: groupId, durationMs: HOUR_MS });
  await contacts.removeContact(thirdMember.accountId);

  await location.stopLiveShares();

  expect(await location.watchOutgoingShares().getValue()).toEqual([]);
});
