import { deriveGroupId } from '@alcove/crypto';
import { HOUR_MS, LIVE_LOCATION_UPDATE_INTERVAL_MS, type Payload } from '@alcove/protocol';
import { expect, it } from 'vitest';
import { INITIAL_POSITION } from '../../dev/fakes/fake-geolocation-service';
import { waitUntil } from '../harness';
import { addMutualContacts, markVerified } from '../harness/chat';
import {
  deliverPayload,
  findLiveLocation,
  MOVED_POSITION,
  setUpLocationHarness,
  startLiveShare,
  waitForStop,
  waitForUpdate,
} from './live-share';

const { advanceTime, createContactPair, createTestClient } = setUpLocationHarness();

function createUpdate(shareId: string, updateIndex: number): Payload {
  return { kind: 'liveLocationUpdate', shareId, updateIndex, position: MOVED_POSITION };
}

it('keeps a share ended when an update arrives after Stop', async () => {
  const [sender, recipient] = await createContactPair();
  const shareId = await startLiveShare(sender, recipient);
  await sender.services.location.stopLiveShares();
  const stoppedShare = await waitForStop(recipient, sender.accountId);

  await deliverPayload(sender, recipient, createUpdate(shareId, 1));

  expect(await findLiveLocation(recipient, sender.accountId)).toEqual(stoppedShare);
});

it('ignores an update that a later one has overtaken', async () => {
  const [sender, recipient] = await createContactPair();
  const shareId = await startLiveShare(sender, recipient);
  await deliverPayload(sender, recipient, createUpdate(shareId, 2));

  await deliverPayload(sender, recipient, createUpdate(shareId, 1));

  expect(await findLiveLocation(recipient, sender.accountId)).toMatchObject({ updateIndex: 2 });
});

it('ignores an update and a stop from another account', async () => {
  const [sender, recipient] = await createContactPair();
  const otherContact = await createTestClient();
  await addMutualContacts(otherContact, recipient);
  const shareId = await startLiveShare(sender, recipient);

  await deliverPayload(otherContact, recipient, createUpdate(shareId, 1));
  await deliverPayload(otherContact, recipient, { kind: 'liveLocationStop', shareId });

  expect(await findLiveLocation(recipient, sender.accountId)).toMatchObject({
    updateIndex: 0,
    stoppedAt: null,
  });
});

it("ignores an update from an unverified device of a verified contact's account", async () => {
  const [sender, recipient] = await createContactPair();
  await markVerified(recipient, sender);
  const shareId = await startLiveShare(sender, recipient);
  const unverifiedDevice = await createTestClient({ phoneE164: sender.phoneE164 });
  await unverifiedDevice.services.contacts.addContactByNumber(recipient.phoneE164);

  await deliverPayload(unverifiedDevice, recipient, createUpdate(shareId, 1));

  expect(await findLiveLocation(recipient, sender.accountId)).toMatchObject({ updateIndex: 0 });
});

it('updates every member of a group', async () => {
  const [sender, firstMember] = await createContactPair();
  const members = [firstMember, await createTestClient()];
  const memberIds = [sender, ...members].map(({ accountId }) => accountId).sort();
  const groupId = deriveGroupId(sender.adapters.crypto, memberIds);
  const { conversations, database, location } = sender.services;
  await database.runTransaction((transaction) =>
    conversations.resolveConversation(transaction, memberIds, sender.accountId),
  );
  await location.startLiveShare({ conversationId: groupId, durationMs: HOUR_MS });
  for (const member of members) await waitUntil(() => findLiveLocation(member, groupId));

  await advanceTime(LIVE_LOCATION_UPDATE_INTERVAL_MS);

  for (const member of members) {
    expect((await waitForUpdate(member, groupId, 1)).position).toEqual(INITIAL_POSITION);
  }
});
