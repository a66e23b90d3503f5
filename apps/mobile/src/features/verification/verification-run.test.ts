import nodeCrypto from 'node:crypto';
import { computeSasCommitment, createCryptoPrimitives, createSasInput } from '@alcove/crypto';
import { createTestDevice } from '@alcove/crypto/dev/test-devices';
import { SAS_EXCHANGE_TIMEOUT_MS } from '@alcove/protocol';
import { expect, it, vi } from 'vitest';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createFakeNfc } from '../../../dev/fakes/nfc/fake-nfc';
import type { Device } from '../../database/schema/devices';
import { createDiagnostics } from '../../diagnostics/diagnostics';
import type { VerificationStep } from './verification-channel';
import { startVerificationRun } from './verification-run';

const primitives = createCryptoPrimitives(nodeCrypto);
const localDevice = createTestDevice(primitives);
/** The lowest possible device id makes the peer the committer. */
const peer: Device = {
  ...localDevice.publicKeys,
  id: '0'.repeat(32),
  accountId: 'a'.repeat(32),
  fingerprint: '0'.repeat(64),
  status: 'active',
  name: null,
  createdAt: 0,
  lastSeenAt: 0,
  removedAt: null,
};
const input = createSasInput(primitives, [peer.fingerprint]);

/** A run that has the peer's commitment to `input`. */
function startCommittedRun() {
  const clock = new FakeClock();
  const channel = { acceptPayload: () => true, sendStep: vi.fn(), stopAnnouncing: vi.fn() };
  const saveVerification = vi.fn(() => Promise.resolve());
  const run = startVerificationRun({
    channel,
    clock,
    crypto: primitives,
    diagnostics: createDiagnostics(clock),
    localDevice,
    nfc: createFakeNfc('android'),
    saveVerification,
  });
  const receiveStep = (step: VerificationStep) =>
    run.handlePayload(peer, { ...step, senderRunId: '', recipientRunId: '' }, [
      localDevice.identity.fingerprint,
    ]);
  receiveStep({ kind: 'sasReady' });
  receiveStep({
    kind: 'sasCommitment',
    commitment: computeSasCommitment(primitives, { ...peer, input }),
  });
  return { channel, clock, receiveStep, run, saveVerification };
}

it('fails without a code, and tells the peer, when the input does not open the commitment', () => {
  const { channel, receiveStep, run } = startCommittedRun();

  receiveStep({ kind: 'sasInput', input: createSasInput(primitives, [peer.fingerprint]) });

  expect(run.store.getState()).toEqual({ status: 'failed', reason: 'mismatch' });
  expect(channel.sendStep).toHaveBeenLastCalledWith({ kind: 'sasAbort', isMismatch: true });
});

it('fails when the peer withholds its input, and ignores it afterwards', () => {
  const { clock, receiveStep, run } = startCommittedRun();

  clock.advanceTime(SAS_EXCHANGE_TIMEOUT_MS);
  receiveStep({ kind: 'sasInput', input });

  expect(run.store.getState()).toEqual({ status: 'failed', reason: 'timeout' });
});

it('fails when the result cannot be saved', async () => {
  const { receiveStep, run, saveVerification } = startCommittedRun();
  saveVerification.mockRejectedValue(new Error('database or disk is full'));
  receiveStep({ kind: 'sasInput', input });
  receiveStep({ kind: 'sasConfirmation', nfcCapability: 'none' });
  run.confirmCodes();
  await expect.poll(() => run.store.getState().status).toBe('tapUnavailable');

  run.finishWithoutTap();

  await expect.poll(run.store.getState).toEqual({ status: 'failed', reason: 'notSaved' });
});
