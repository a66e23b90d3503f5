import { beforeEach, describe, expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import {
  deliverText,
  getContact,
  listTexts,
  sendText,
  waitForStatus,
  waitForText,
} from '../harness/chat';
import { grantLocationPermission, startLiveShare, waitForStop } from '../location/live-share';

const { createContactPair } = setUpHarness();

let user: TestClient;
let peer: TestClient;

beforeEach(async () => {
  [user, peer] = await createContactPair();
});

function setPeerBlocked(isBlocked: boolean) {
  return user.services.contacts.setBlocked(peer.accountId, isBlocked);
}

describe('a blocked sender', () => {
  /** Resolves the sender's message once the user's phone has dropped it. */
  async function sendWhileBlocked() {
    await setPeerBlocked(true);
    await sendText(peer, user, 'while blocked');
    const message = await waitForStatus(peer, user.accountId, 'sent');
    const nonceSql = 'SELECT nonce FROM outbox_entries WHERE payload_id = ?';
    const nonce = String(await peer.executeSql(nonceSql, [message.id]));
    const receivedSql = 'SELECT 1 FROM received_ids WHERE id = ?';
    await waitUntil(async () => (await user.executeSql(receivedSql, [nonce]))[0]);
    return message;
  }

  it('gets no read receipt for an earlier message', async () => {
    await deliverText(peer, user, 'hello');
    await setPeerBlocked(true);

    await user.services.messaging.markConversationRead(peer.accountId);

    await setPeerBlocked(false);
    await deliverText(user, peer, 'queued behind a receipt');
    expect((await waitForText(peer, user.accountId, 'hello')).status).toBe('delivered');
  });

  it('can retry a dropped message after Unblock', async () => {
    const { sequence } = await sendWhileBlocked();
    await setPeerBlocked(false);
    await peer.executeSql("UPDATE messages SET status = 'failed'");

    await peer.services.messaging.retryMessage(sequence);

    await waitForStatus(peer, user.accountId, 'delivered');
    expect(await listTexts(user, peer.accountId)).toEqual(['while blocked']);
  });

  it('loses only the messages sent while blocked', async () => {
    await sendWhileBlocked();

    await setPeerBlocked(false);
    await deliverText(peer, user, 'after Unblock');

    expect(await listTexts(user, peer.accountId)).toEqual(['after Unblock']);
  });
});

describe('a message that was queued before the block', () => {
  beforeEach(async () => {
    await deliverText(user, peer, 'hello');
    await user.goOffline();
    await sendText(user, peer, 'queued');
    await setPeerBlocked(true);
    await user.goOnline();
    await waitUntil(() => user.services.presence.store.getState().isSynchronized);
    await user.waitUntilIdle();
  });

  it('is not sent', async () => {
    expect((await waitForText(user, peer.accountId, 'queued')).status).toBe('queued');
  });

  it('is sent after Unblock', async () => {
    await setPeerBlocked(false);

    await expect.poll(() => listTexts(peer, user.accountId)).toEqual(['hello', 'queued']);
  });
});

describe('Unblock', () => {
  it('does not send a queued profile that has since changed', async () => {
    await user.goOffline();
    await user.services.profile.saveProfile({ displayName: 'Old name' });
    await sendText(user, peer, 'queued behind the profile');
    await setPeerBlocked(true);
    await user.services.profile.saveProfile({ displayName: 'New name' });
    await user.goOnline();

    await setPeerBlocked(false);

    await waitForText(peer, user.accountId, 'queued behind the profile');
    expect((await getContact(peer, user)).displayName).not.toBe('Old name');
  });

  it('sends the end of a live share that the block stopped', async () => {
    grantLocationPermission(user.adapters);
    await startLiveShare(user, peer);
    await setPeerBlocked(true);
    await expect.poll(user.services.location.watchOutgoingShares().getValue).toEqual([]);

    await setPeerBlocked(false);

    expect((await waitForStop(peer, user.accountId)).stoppedAt).not.toBeNull();
  });
});
