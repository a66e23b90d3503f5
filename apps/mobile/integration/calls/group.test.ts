import { MAX_CALL_PARTICIPANT_COUNT } from '@alcove/protocol';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { isCallProtected } from '../../src/features/calls/call-protection';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { markVerified, waitForBadge, waitForText } from '../harness/chat';
import {
  answerCall,
  connectCall,
  countAudiblePeers,
  getCall,
  listConnections,
  listEndReasons,
  MESH_TIMEOUT_MS,
  sortByDeviceId,
  startCall,
  waitForMesh,
  waitUntilRinging,
} from './call-steps';
import { resetCalls, waitForEmptyQueues } from './reset-calls';

const harness = setUpHarness();
let caller: TestClient;
let first: TestClient;
let second: TestClient;

beforeAll(async () => {
  const { createTestClient } = harness;
  [caller, first, second] = await Promise.all([
    createTestClient(),
    createTestClient(),
    createTestClient(),
  ]);
});

afterEach(() => resetCalls(harness, [caller, first, second]));

it(
  'connects all 28 pairs of 8 participants, and refuses a ninth',
  { timeout: 2 * MESH_TIMEOUT_MS },
  async () => {
    const ninth = await harness.createTestClient();
    const invitees = [first, second];
    while (invitees.length < MAX_CALL_PARTICIPANT_COUNT - 1)
      invitees.push(await harness.createTestClient());
    const participants = [caller, ...invitees];
    await startCall(caller, [...invitees, ninth]);
    await waitUntilRinging(ninth);
    await ninth.goOffline();

    await Promise.all([...invitees, ninth].map(answerCall));
    await waitForMesh(participants);
    await ninth.goOnline();
    await waitForEmptyQueues(harness, [ninth, caller]);

    const sendKeys = participants.flatMap(listConnections).map(({ keys }) => String(keys?.sendKey));
    expect(new Set(sendKeys).size).toBe(2 * 28);
    expect(getCall(caller)?.peers).toHaveLength(7);
    expect(getCall(ninth)?.endReason).toBe('full');
    expect(listConnections(ninth)).toEqual([]);
  },
);

it('goes on between two when the caller leaves', async () => {
  await connectCall(caller, [first, second]);

  caller.services.calls.leaveCall();

  await expect
    .poll(() => [first, second].map((client) => listConnections(client).length))
    .toEqual([1, 1]);
  expect([first, second].map(countAudiblePeers)).toEqual([1, 1]);
});

it('sends the hang-up of a participant who has removed the caller as a contact', async () => {
  const removedCaller = await harness.createTestClient();
  await connectCall(removedCaller, [first, second]);
  removedCaller.services.calls.leaveCall();
  await waitForEmptyQueues(harness, [removedCaller, first, second]);
  await first.services.contacts.removeContact(removedCaller.accountId);

  first.services.calls.leaveCall();

  await expect.poll(() => getCall(second)?.endReason).toBe('hungUp');
});

it('ends the open invitations when the caller leaves', async () => {
  await startCall(caller, [first, second]);
  await answerCall(first);
  await waitUntilRinging(second);

  caller.services.calls.leaveCall();

  await expect.poll(() => listEndReasons(second)).toEqual(['missed']);
});

it('holds an offer and its candidates until the roster arrives', async () => {
  const [offerer, answerer] = sortByDeviceId(first, second);
  const { calls, database } = answerer.services;
  const { handlePayload } = calls;
  const heldRosters: Parameters<typeof handlePayload>[] = [];
  const interceptor = vi.spyOn(calls, 'handlePayload').mockImplementation(async (...parameters) => {
    if (parameters[1].kind === 'callMembership') heldRosters.push(parameters);
    else await handlePayload(...parameters);
  });
  await startCall(caller, [offerer, answerer]);
  await answerCall(answerer);
  await answerCall(offerer);
  await waitUntil(() =>
    interceptor.mock.calls.some(
      ([, payload, { sender }]) =>
        sender.accountId === offerer.accountId &&
        payload.kind === 'callLink' &&
        payload.signals.some(({ kind }) => kind === 'candidate'),
    ),
  );

  interceptor.mockRestore();
  for (const [, payload, context] of heldRosters) {
    await database.runTransaction(async (transaction) =>
      handlePayload(transaction, payload, context),
    );
  }

  await expect.poll(() => countAudiblePeers(answerer)).toBe(2);
});

it('shows the top-level badge only when every peer is verified', async () => {
  await connectCall(caller, [first, second]);
  const getState = caller.services.calls.store.getState;

  await markVerified(caller, first);
  await waitUntil(() => getState().members.some(({ badgeState }) => badgeState === 'verified'));
  expect(isCallProtected(getState())).toBe(false);

  await markVerified(caller, second);
  await expect.poll(() => isCallProtected(getState())).toBe(true);
});

it('creates a group chat that is protected by the call', async () => {
  await connectCall(caller, [first, second]);
  const { conversationId } = await waitUntil(() => getCall(first));

  await first.services.messaging.sendText(conversationId, 'agenda');

  expect(await waitForText(second, conversationId, 'agenda')).toMatchObject({
    isCallProtected: true,
  });
});

it('opens no connection to a blocked member', async () => {
  await first.services.contacts.setBlocked(second.accountId, true);
  onTestFinished(() => first.services.contacts.setBlocked(second.accountId, false));

  await startCall(caller, [first, second]);
  await Promise.all([first, second].map(answerCall));

  await expect
    .poll(() =>
      getCall(first)
        ?.peers.map(({ status }) => status)
        .sort(),
    )
    .toEqual(['connected', 'refused']);
  expect(listConnections(first)).toHaveLength(1);
});

describe('a call to a group that a member has left', () => {
  let formerMember: TestClient;
  let groupId: string;

  beforeAll(async () => {
    formerMember = await harness.createTestClient();
    await connectCall(caller, [first, formerMember]);
    groupId = (await waitUntil(() => getCall(caller))).conversationId;
    await resetCalls(harness, [caller, first, formerMember]);
    await formerMember.services.conversations.leaveGroup(groupId);
    await waitForEmptyQueues(harness, [formerMember, caller, first]);
  });

  function callGroup() {
    return caller.services.calls.startCall({
      accountIds: [first.accountId],
      formerMemberIds: [formerMember.accountId],
      type: 'voice',
    });
  }

  it('rings only those who remain', async () => {
    await callGroup();

    expect(getCall(caller)).toMatchObject({
      conversationId: groupId,
      invitedIds: [first.accountId],
    });
  });

  it("can be accepted after the former member's key has changed", async () => {
    await markVerified(first, formerMember);
    await formerMember.reinstallApp();
    await waitForBadge(first, formerMember, 'keyChanged');

    await callGroup();

    expect(await answerCall(first)).toBeNull();
  });
});
