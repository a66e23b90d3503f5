import { MAX_RETRY_DELAY_MS } from '@alcove/protocol';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { deliverText, listAllTexts, waitForStatus } from '../harness/chat';

const { createContactPair, getServer } = setUpHarness();

describe('a message that arrives while the disk is full', () => {
  let sender: TestClient;
  let recipient: TestClient;

  beforeEach(async () => {
    [sender, recipient] = await createContactPair();
    await deliverText(sender, recipient, 'earlier');
    const { faults } = recipient.adapters;
    const pause = faults.pauseOperation(/insert into "messages"/);
    await sender.services.messaging.sendText(recipient.accountId, 'later');
    const resumeInsert = await pause;
    faults.failOperations(/COMMIT/, new Error('database or disk is full'));
    resumeInsert();
    await waitUntil(() => recipient.services.database.store.getState().isWriteFailing);
  });

  it('stays on the relay, and the earlier data is intact', async () => {
    // A round trip on the socket, which follows any acknowledgement that was sent.
    await recipient.services.connection.subscribePresence([]);

    const sql = 'SELECT nonce FROM envelopes WHERE to_device = $1';
    expect(await getServer().executeSql(sql, [recipient.deviceId])).toHaveLength(1);
    expect(await listAllTexts(recipient)).toEqual(['earlier']);
  });

  it('is stored once when there is space again', async () => {
    recipient.adapters.faults.clearFaults();

    recipient.clock.advanceTime(MAX_RETRY_DELAY_MS);

    await waitForStatus(sender, recipient.accountId, 'delivered');
    expect(await listAllTexts(recipient)).toEqual(['earlier', 'later']);
  });
});
