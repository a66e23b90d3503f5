import { MAX_VOICE_NOTE_DURATION_MS } from '@alcove/protocol';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { startCall, waitUntilRinging } from '../calls/call-steps';
import { setUpHarness, type TestClient } from '../harness';
import { getLastMessage, listBlobFiles, listTemporaryFiles, waitForBlob } from './files';
import {
  RECORDING_DURATION_MS,
  sendVoiceNote,
  startPlayback,
  startRecording,
  waitForVoiceDraft,
} from './voice-notes';

const AUDIO = Buffer.from('encoded speech');

const { createContactPair, createRegisteredClient } = setUpHarness();
let sender: TestClient;
let recipient: TestClient;

beforeAll(async () => {
  [sender, recipient] = await createContactPair();
});

afterEach(async () => {
  sender.adapters.appState.setStatus('active');
  await sender.services.voiceRecorder.discardRecording(recipient.accountId);
  await recipient.services.audioSession.stopOperation();
});

async function receiveVoiceNote() {
  return (await waitForBlob(recipient, await sendVoiceNote(sender, recipient, AUDIO))).id;
}

describe('a recording', () => {
  it('stops at the time limit and is kept', async () => {
    await startRecording(sender, recipient, AUDIO);
    sender.adapters.sound.simulateInput(AUDIO, MAX_VOICE_NOTE_DURATION_MS);

    sender.clock.advanceTime(MAX_VOICE_NOTE_DURATION_MS);

    const { content } = await waitForVoiceDraft(sender, recipient);
    expect(content).toMatchObject({ durationMs: MAX_VOICE_NOTE_DURATION_MS });
  });

  it('is encrypted when the app leaves the foreground', async () => {
    await startRecording(sender, recipient, AUDIO);

    sender.adapters.appState.setStatus('background');

    await waitForVoiceDraft(sender, recipient);
    expect(listTemporaryFiles(sender)).toEqual([]);
  });

  it('leaves nothing when it is discarded', async () => {
    await startRecording(sender, recipient, AUDIO);

    await sender.services.voiceRecorder.discardRecording(recipient.accountId);

    expect(listTemporaryFiles(sender)).toEqual([]);
    await expect.poll(() => listBlobFiles(sender)).toEqual([]);
  });

  it('is dropped without an error if it is stopped at once', async () => {
    const recording = sender.services.voiceRecorder.recordVoiceNote(recipient.accountId);
    await expect.poll(() => sender.adapters.sound.recorder).not.toBeNull();

    await sender.services.audioSession.stopOperation();

    await recording;
    expect(sender.services.voiceRecorder.store.getState()).toEqual({});
  });

  it('stops at sign-out and leaves no file', async () => {
    const user = await createRegisteredClient();
    await startRecording(user, recipient, AUDIO);

    await user.lifecycle.signOut();

    expect(user.adapters.sound.recorder).toBeNull();
    expect([...user.storage.readFiles().keys()]).toEqual([]);
  });
});

describe('a received voice note', () => {
  it('plays the recorded audio', async () => {
    const { audio } = await startPlayback(recipient, await receiveVoiceNote());

    expect(audio).toEqual(AUDIO);
  });

  it('continues where it was paused', async () => {
    const blobId = await receiveVoiceNote();
    await startPlayback(recipient, blobId);
    recipient.adapters.sound.simulatePlayback(1_200, RECORDING_DURATION_MS);

    await recipient.services.voicePlayer.pauseVoiceNote(blobId);

    expect(await startPlayback(recipient, blobId)).toMatchObject({ positionMs: 1_200 });
  });

  it('seeks while it plays', async () => {
    const blobId = await receiveVoiceNote();
    await startPlayback(recipient, blobId);

    void recipient.services.voicePlayer.seekVoiceNote(blobId, 2_000);

    await expect.poll(() => recipient.adapters.sound.player?.positionMs).toBe(2_000);
  });

  it('has no plaintext after its end', async () => {
    await startPlayback(recipient, await receiveVoiceNote());

    recipient.adapters.sound.simulatePlayback(RECORDING_DURATION_MS, RECORDING_DURATION_MS);

    await expect.poll(() => listTemporaryFiles(recipient)).toEqual([]);
  });

  it('stops when its message is deleted', async () => {
    await startPlayback(recipient, await receiveVoiceNote());

    await recipient.services.messaging.deleteMessage(
      (await getLastMessage(recipient, sender)).sequence,
    );

    await expect.poll(() => recipient.adapters.sound.player).toBeNull();
  });
});

describe('when a call rings', () => {
  let caller: TestClient;
  let callee: TestClient;

  beforeAll(async () => {
    [caller, callee] = await createContactPair();
    await startRecording(callee, caller, AUDIO);
    await startCall(caller, [callee]);
    await waitUntilRinging(callee);
  });

  it('the recording stops and is kept', async () => {
    await waitForVoiceDraft(callee, caller);

    expect(callee.adapters.sound.recorder).toBeNull();
  });

  it('playback is refused', async () => {
    const { blobId } = await waitForVoiceDraft(callee, caller);

    const playback = callee.services.voicePlayer.playVoiceNote(blobId);

    await expect(playback).rejects.toMatchObject({ code: 'callInProgress' });
  });
});
