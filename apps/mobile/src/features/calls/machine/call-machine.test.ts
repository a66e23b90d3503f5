import {
  CALL_CONNECTING_TIMEOUT_MS,
  CALL_PROBE_TIMEOUT_MS,
  CALL_RING_DELAY_MS,
  CALL_RINGING_TIMEOUT_MS,
  HOUR_MS,
  MINUTE_MS,
  type CallParticipant,
  type MembershipSignal,
} from '@alcove/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findNextDeadline, getCallStatus, hasUserJoined, type Call, type CallSetup } from './call';
import { reduceCall, type CallEvent } from './call-machine';
import type { LinkStatus } from './peers';
import type { CallEffect } from './transition';

const LOCAL = { accountId: 'local', deviceId: 'local-phone' };
const PEER = { accountId: 'peer', deviceId: 'peer-phone' };
const THIRD = { accountId: 'third', deviceId: 'third-phone' };
const OUTSIDER = { accountId: 'outsider', deviceId: 'outsider-phone' };
const LOCAL_TABLET = { ...LOCAL, deviceId: 'local-tablet' };
const PEER_TABLET = { ...PEER, deviceId: 'peer-tablet' };
const GROUP = { conversationId: 'group', memberIds: ['local', 'peer', 'third'] };
const callId = 'call-5';

/** An event, or a number of milliseconds after which the timer fires. */
type Step = CallEvent | number;

function createSetup(changes: Partial<CallSetup>): CallSetup {
  const conversation = { conversationId: 'peer', memberIds: ['local', 'peer'] };
  const devices = { caller: PEER, local: LOCAL, hasCallerKeyChanged: false };
  return { callId, type: 'voice', startedAt: 0, ...conversation, ...devices, ...changes };
}

function startCall(changes: Partial<CallSetup> = {}): CallEvent {
  const setup = createSetup({ caller: LOCAL, ...changes });
  return { kind: 'userStarted', setup, invitedIds: setup.memberIds.slice(1) };
}

function receiveInvitation(changes: Partial<CallSetup> = {}): CallEvent {
  return { kind: 'invitationReceived', setup: createSetup(changes) };
}

function receiveSignal(sender: CallParticipant, signal: MembershipSignal): CallEvent {
  return { kind: 'signalReceived', callId, sender, signal };
}

function createRoster(
  participants: CallParticipant[],
  version = 1,
  invitedIds: string[] = [],
): MembershipSignal {
  return { kind: 'roster', version, participants, invitedIds };
}

function changeLink(status: LinkStatus, peer = PEER): CallEvent {
  return { kind: 'linkChanged', callId, peer, status };
}

function runSteps(...steps: Step[]) {
  const effects: CallEffect[] = [];
  let call: Call | null = null;
  let time = 0;
  for (const step of steps) {
    if (typeof step === 'number') time += step;
    const transition = reduceCall(
      call,
      typeof step === 'number' ? { kind: 'timerFired' } : step,
      time,
    );
    call = transition.call;
    effects.push(...transition.effects);
  }
  const payloads = effects.flatMap((effect) =>
    effect.kind === 'sendPayload' ? effect.payload : [],
  );
  const records = effects.flatMap((effect) => (effect.kind === 'storeRecord' ? effect.record : []));
  const signals = payloads.flatMap((payload) => ('signal' in payload ? payload.signal : []));
  return { call, signals, record: records.at(-1) };
}

const ACCEPT: CallEvent = { kind: 'userAccepted', callId };
const LEFT = { kind: 'disconnect', reason: 'left' } as const;
const PROBING = [receiveInvitation({ startedAt: -7 * MINUTE_MS })];
const RINGING = [receiveInvitation(), CALL_RING_DELAY_MS];
const JOINING = [...RINGING, ACCEPT];
const CONNECTING = [startCall(), receiveSignal(PEER, { kind: 'accept' })];
const ACTIVE = [...CONNECTING, changeLink('connected')];
const JOINING_GROUP = [receiveInvitation(GROUP), CALL_RING_DELAY_MS, ACCEPT];
const JOINED_GROUP = [...JOINING_GROUP, receiveSignal(PEER, createRoster([PEER, THIRD, LOCAL]))];

describe('timeouts', () => {
  it.each<[string, Step[], number, string]>([
    ['calling', [startCall()], CALL_RINGING_TIMEOUT_MS, 'unanswered'],
    ['probing', PROBING, CALL_PROBE_TIMEOUT_MS, 'missed'],
    ['ringing', RINGING, CALL_RINGING_TIMEOUT_MS, 'missed'],
    ['joining', JOINING, CALL_CONNECTING_TIMEOUT_MS, 'connectionFailed'],
    ['connecting', CONNECTING, CALL_CONNECTING_TIMEOUT_MS, 'connectionFailed'],
    [
      'reconnecting',
      [...ACTIVE, changeLink('reconnecting')],
      CALL_CONNECTING_TIMEOUT_MS,
      'connectionFailed',
    ],
  ])('ends %s exactly at its timeout', (_name, steps, timeoutMs, endReason) => {
    expect(runSteps(...steps, timeoutMs - 1).call?.endReason).toBeNull();
    expect(runSteps(...steps, timeoutMs).record?.endReason).toBe(endReason);
  });

  it('does not extend reconnecting when the link reports it again', () => {
    const interruption = [changeLink('reconnecting'), CALL_CONNECTING_TIMEOUT_MS / 2];

    expect(runSteps(...ACTIVE, ...interruption, ...interruption).call?.phase).toBe('ended');
  });

  it('keeps a connected call', () => {
    expect(runSteps(...ACTIVE, 10 * HOUR_MS).call?.phase).toBe('joined');
  });

  it('ignores Accept after the phone has slept past the deadline', () => {
    expect(reduceCall(runSteps(...RINGING).call, ACCEPT, HOUR_MS).call).toBeNull();
  });
});

describe('any sequence of events', () => {
  const signals: MembershipSignal[] = [
    { kind: 'accept' },
    { kind: 'reject', reason: 'declined' },
    { kind: 'reject', reason: 'busy' },
    createRoster([PEER, LOCAL]),
    createRoster([LOCAL], 2),
    createRoster([PEER, THIRD, LOCAL], 3),
    LEFT,
  ];
  const remoteSteps: Step[] = [
    receiveInvitation(),
    receiveInvitation(GROUP),
    receiveInvitation({ callId: 'call-9' }),
    ...[PEER, THIRD].flatMap((sender) => signals.map((signal) => receiveSignal(sender, signal))),
    ...[PEER, THIRD].flatMap((peer) => [
      changeLink('connected', peer),
      changeLink('reconnecting', peer),
    ]),
    CALL_RING_DELAY_MS,
    CALL_CONNECTING_TIMEOUT_MS,
  ];

  function assertInvariant(steps: Step[], isValid: (call: Call) => boolean): void {
    const sequences = fc.array(fc.constantFrom(...steps), { maxLength: 20, size: 'max' });
    const property = fc.property(sequences, (sequence) => {
      const { call } = runSteps(...sequence);
      return call === null || isValid(call);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  }

  it('leaves a deadline unless a peer is connected', () => {
    assertInvariant(
      [...remoteSteps, startCall(), startCall(GROUP), ACCEPT],
      (call) => getCallStatus(call) === 'active' || findNextDeadline(call) !== null,
    );
  });

  it('never joins a call without an action of the user', () => {
    assertInvariant(remoteSteps, (call) => !hasUserJoined(call) && call.peers.length === 0);
  });
});

describe('a signal that its sender is not entitled to', () => {
  it.each<[string, Step[], CallEvent]>([
    [
      'accept from an uninvited account',
      [startCall()],
      receiveSignal(OUTSIDER, { kind: 'accept' }),
    ],
    ['accept from a second device', CONNECTING, receiveSignal(PEER_TABLET, { kind: 'accept' })],
    [
      'reject after an admission',
      ACTIVE,
      receiveSignal(PEER_TABLET, { kind: 'reject', reason: 'busy' }),
    ],
    ['disconnect from a second device', ACTIVE, receiveSignal(PEER_TABLET, LEFT)],
    ['roster from an invitee', JOINING_GROUP, receiveSignal(THIRD, createRoster([THIRD, LOCAL]))],
    ['roster with a used version', JOINED_GROUP, receiveSignal(PEER, createRoster([PEER, LOCAL]))],
    [
      'missed call from an invitee',
      JOINING_GROUP,
      { kind: 'invitationEnded', callId, sender: THIRD, reason: 'missed' },
    ],
    [
      'disconnect for another call',
      ACTIVE,
      { kind: 'signalReceived', callId: 'call-1', sender: PEER, signal: LEFT },
    ],
  ])('changes nothing: %s', (_name, steps, event) => {
    expect(runSteps(...steps, event)).toEqual(runSteps(...steps));
  });
});

describe('a roster', () => {
  it('adds one device for each member, and none for an outsider', () => {
    const roster = createRoster([PEER, PEER_TABLET, OUTSIDER, LOCAL, LOCAL_TABLET]);

    const { call } = runSteps(...JOINING_GROUP, receiveSignal(PEER, roster));

    expect(call?.peers).toMatchObject([PEER]);
  });

  it('drops an omitted peer that has not connected', () => {
    const { call } = runSteps(...JOINED_GROUP, receiveSignal(PEER, createRoster([PEER, LOCAL], 2)));

    expect(call?.peers[1]).toMatchObject({ ...THIRD, status: 'left' });
  });

  it('cannot drop a connected peer', () => {
    const roster = receiveSignal(PEER, createRoster([PEER, LOCAL], 2));

    const { call } = runSteps(...JOINED_GROUP, changeLink('connected', THIRD), roster);

    expect(call?.peers[1]).toMatchObject({ ...THIRD, status: 'connected' });
  });

  it('ends the call on the device that accepted second', () => {
    const { record } = runSteps(
      ...JOINING,
      receiveSignal(PEER, createRoster([PEER, LOCAL_TABLET])),
    );

    expect(record?.endReason).toBe('answeredElsewhere');
  });
});

describe('an invitation during another call', () => {
  it.each([
    ['call-9', { callId: 'call-9', phase: 'joining' }],
    ['call-1', { callId, phase: 'joined' }],
  ])('merges %s with the own call under the higher id', (peerCallId, expectedCall) => {
    expect(runSteps(startCall(), receiveInvitation({ callId: peerCallId })).call).toMatchObject(
      expectedCall,
    );
  });

  it.each<[string, Partial<CallSetup>]>([
    ['of another type', { type: 'video' }],
    ['to a group', GROUP],
    ['from a changed key', { hasCallerKeyChanged: true }],
    ['from someone else', { caller: THIRD, conversationId: 'third' }],
  ])('is answered with busy if it is %s', (_name, changes) => {
    const result = runSteps(startCall(), receiveInvitation({ callId: 'call-9', ...changes }));

    expect(result).toMatchObject({
      call: { callId },
      signals: [{ kind: 'reject', reason: 'busy' }],
      record: { endReason: 'missed' },
    });
  });

  it.each([
    ['ringing', RINGING],
    ['active', ACTIVE],
  ])('replaces a %s call with the same device, whose app has restarted', (_name, steps) => {
    const { call } = runSteps(...steps, receiveInvitation({ callId: 'call-1' }));

    expect(call).toMatchObject({ callId: 'call-1', phase: 'invited' });
  });
});

it('answers when the user calls the person who is calling', () => {
  expect(runSteps(receiveInvitation(), startCall({ callId: 'call-9' })).call).toMatchObject({
    callId,
    phase: 'joining',
  });
});

it('keeps ringing the others when one invitee declines', () => {
  const { call } = runSteps(
    startCall(GROUP),
    receiveSignal(PEER, { kind: 'reject', reason: 'declined' }),
  );

  expect(call).toMatchObject({ phase: 'joined', invitedIds: ['third'] });
});

it('records the time since the first connection as the duration', () => {
  const { record } = runSteps(
    ...CONNECTING,
    5000,
    changeLink('connected'),
    MINUTE_MS,
    receiveSignal(PEER, LEFT),
  );

  expect(record).toMatchObject({
    direction: 'outgoing',
    endReason: 'hungUp',
    durationMs: MINUTE_MS,
  });
});
