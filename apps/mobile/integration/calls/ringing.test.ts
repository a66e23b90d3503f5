import {
  CALL_PROBE_TIMEOUT_MS,
  CALL_RINGING_TIMEOUT_MS,
  DAY_MS,
  MINUTE_MS,
} from '@alcove/protocol';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { enqueueCallPayload } from '../../src/features/calls/enqueue-call-payload';
import { setUpHarness, waitUntil, type TestClient } from '../harness';
import { listMessages } from '../harness/chat';
import {
  answerCall,
  connectCall,
  getCall,
  listEndReasons,
  startCall,
  waitForMesh,
  waitUntilRinging,
} from './call-steps';
import { resetCalls, waitForEmptyQueues } from './reset-calls';

const harness = setUpHarness();
let caller: TestClient;
let callee: TestClient;

beforeAll(async () => {
  [caller, callee] = await harness.createContactPair();
});

afterEach(async () => {
  vi.restoreAllMocks();
  await resetCalls(harness, [caller, callee]);
});

describe('a ringing call', () => {
  it('starts while the socket is still connecting', async () => {
    await caller.goOffline();

    const [, refusal] = await Promise.all([caller.goOnline(), startCall(caller, [callee])]);

    expect(refusal).toBeNull();
  });

  it('captures nothing and opens no connection before it is accepted', async () => {
    await startCall(caller, [callee], 'video');
    await waitUntilRinging(callee);

    expect(callee.adapters.callMedia.webRtc.listActiveCaptures()).toEqual([]);
    expect(callee.adapters.callMedia.webRtc.listOpenConnections()).toEqual([]);
    expect(caller.adapters.callMedia.webRtc.listOpenConnections()).toEqual([]);
  });

  it('tells the caller that it was declined', async () => {
    await startCall(caller, [callee]);
    await waitUntilRinging(callee);

    callee.services.calls.leaveCall();

    await expect.poll(() => getCall(caller)?.endReason).toBe('declined');
    expect(callee.adapters.callMedia.inCallManager.isRingtonePlaying).toBe(false);
  });

  it('ends as unanswered for the caller and as an unread missed call for the callee', async () => {
    await startCall(caller, [callee]);
    await waitUntilRinging(callee);

    await harness.advanceTime(CALL_RINGING_TIMEOUT_MS);
    await waitForEmptyQueues(harness, [caller, callee]);

    expect(await listEndReasons(caller)).toEqual(['unanswered']);
    expect(await listMessages(callee, caller.accountId)).toMatchObject([
      { isUnread: true, content: { endReason: 'missed' } },
    ]);
  });

  it("stops by timeout when the caller's app is killed", async () => {
    await startCall(caller, [callee]);
    await waitUntilRinging(callee);
    await caller.launchApp();

    await harness.advanceTime(CALL_RINGING_TIMEOUT_MS);

    expect(callee.adapters.callMedia.inCallManager.isRingtonePlaying).toBe(false);
    expect(await listEndReasons(callee)).toEqual(['missed']);
  });

  it('is accepted from its notification', async () => {
    await startCall(caller, [callee]);
    const callId = await waitUntilRinging(callee);

    callee.adapters.localNotifications.pressAction({ kind: 'acceptCall', callId });

    await expect.poll(() => getCall(callee)?.peers).toMatchObject([{ status: 'connected' }]);
  });

  it('becomes one call when both call each other at once', async () => {
    await Promise.all([startCall(caller, [callee]), startCall(callee, [caller])]);
    await waitForMesh([caller, callee]);

    expect(getCall(caller)?.callId).toBe(getCall(callee)?.callId);
    expect([await listEndReasons(caller), await listEndReasons(callee)]).toEqual([[null], [null]]);
  });
});

describe('a missed call that never rings', () => {
  async function expectOneSilentMissedCall(deliverCall: () => Promise<void>): Promise<void> {
    const startRingtone = vi.spyOn(callee.adapters.callMedia.inCallManager, 'startRingtone');
    await deliverCall();
    await waitForEmptyQueues(harness, [caller, callee]);
    await harness.advanceTime(CALL_PROBE_TIMEOUT_MS);

    expect(await listEndReasons(callee)).toEqual(['missed']);
    expect(getCall(callee)).toBeNull();
    expect(startRingtone).not.toHaveBeenCalled();
  }

  async function callOfflineCallee(): Promise<void> {
    await callee.goOffline();
    await startCall(caller, [callee]);
    await waitForEmptyQueues(harness, [caller]);
  }

  it('results from a hang-up just after the invitation', () =>
    expectOneSilentMissedCall(async () => {
      await startCall(caller, [callee]);
      await waitUntil(() => getCall(callee));
      caller.services.calls.leaveCall();
    }));

  it('results from a hang-up before the invitation', () =>
    expectOneSilentMissedCall(() => {
      const { database, outbox } = caller.services;
      const to = { deviceId: callee.deviceId };
      const memberIds = [caller.accountId, callee.accountId].sort();
      const call = {
        callId: 'a'.repeat(32),
        type: 'voice',
        memberIds,
        startedAt: caller.clock.getTime(),
      } as const;
      return database.runTransaction(async (transaction) => {
        await enqueueCallPayload(transaction, outbox, to, {
          kind: 'missedCall',
          ...call,
          reason: 'missed',
        });
        await enqueueCallPayload(transaction, outbox, to, { kind: 'callInvitation', ...call });
      });
    }));

  it('reaches a callee who was offline for a day', () =>
    expectOneSilentMissedCall(async () => {
      await callOfflineCallee();
      await harness.advanceTime(DAY_MS);
      await callee.goOnline();
    }));

  it('results from a stale invitation whose caller was killed', () =>
    expectOneSilentMissedCall(async () => {
      await callOfflineCallee();
      await caller.launchApp();
      await caller.waitUntilConnected();
      await harness.advanceTime(CALL_RINGING_TIMEOUT_MS);
      await callee.goOnline();
    }));
});

describe('the headset permission', () => {
  it('is not needed to start a call', async () => {
    const { permissions } = caller.adapters;
    permissions.setStatus('headset', 'denied');
    permissions.setPromptResult('headset', 'blocked');

    expect(await startCall(caller, [callee])).toBeNull();
    expect(permissions.getStatus('headset')).toBe('blocked');
  });

  it.each([
    { location: 'in the app', appStatus: 'active', isLocked: false, expected: 'granted' },
    { location: 'in a notification', appStatus: 'background', isLocked: false, expected: 'denied' },
    { location: 'on the lock screen', appStatus: 'active', isLocked: true, expected: 'denied' },
  ] as const)('is $expected after Accept $location', async ({ appStatus, isLocked, expected }) => {
    const { appState, lockScreen, permissions } = callee.adapters;
    permissions.setStatus('headset', 'denied');
    appState.setStatus(appStatus);
    lockScreen.setLocked(isLocked);
    onTestFinished(() => appState.setStatus('active'));
    onTestFinished(() => lockScreen.setLocked(false));
    await startCall(caller, [callee]);

    await answerCall(callee);

    expect(permissions.getStatus('headset')).toBe(expected);
  });
});

describe('a refused call', () => {
  it('does not start offline', async () => {
    await caller.goOffline();

    expect(await startCall(caller, [callee])).toEqual({ reason: 'offline' });
    expect(getCall(caller)).toBeNull();
  });

  it.each(['microphone', 'camera'] as const)(
    'does not start without the %s',
    async (permission) => {
      caller.adapters.permissions.setStatus(permission, 'blocked');
      onTestFinished(() => caller.adapters.permissions.setStatus(permission, 'granted'));

      expect(await startCall(caller, [callee], 'video')).toEqual({
        reason: 'permissionDenied',
        permission,
      });
      expect(getCall(caller)).toBeNull();
    },
  );

  it('keeps ringing when the callee has denied the microphone', async () => {
    callee.adapters.permissions.setStatus('microphone', 'blocked');
    onTestFinished(() => callee.adapters.permissions.setStatus('microphone', 'granted'));
    await startCall(caller, [callee]);

    expect(await answerCall(callee)).toMatchObject({ reason: 'permissionDenied' });
    expect(getCall(callee)?.phase).toBe('ringing');
  });

  it('does not ring for a blocked caller', async () => {
    await callee.services.contacts.setBlocked(caller.accountId, true);
    onTestFinished(() => callee.services.contacts.setBlocked(caller.accountId, false));

    await startCall(caller, [callee]);
    await waitForEmptyQueues(harness, [caller, callee]);

    expect(getCall(callee)).toBeNull();
  });
});

describe('a third person', () => {
  it('is told that the callee is busy, and leaves a missed call', async () => {
    const third = await harness.createTestClient();
    await connectCall(caller, [callee]);

    await startCall(third, [callee]);

    await expect.poll(() => getCall(third)?.endReason).toBe('busy');
    await waitForEmptyQueues(harness, [third, callee]);
    expect(await listEndReasons(callee)).toEqual(['missed', null]);
  });

  it('rings with their profile name although their clock is 7 minutes behind', async () => {
    const third = await harness.createTestClient({ displayName: 'Third' });
    third.clock.simulateSleep(-7 * MINUTE_MS);

    await startCall(third, [callee]);
    await waitUntilRinging(callee);

    await expect
      .poll(() => callee.services.calls.store.getState().members)
      .toMatchObject([{ displayName: 'Third' }]);
  });
});
