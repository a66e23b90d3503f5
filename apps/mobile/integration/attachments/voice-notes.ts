import type { Draft } from '../../src/features/attachments/file-drafts';
import type { TestClient } from '../harness/test-client';
import { waitUntil } from '../harness/wait-until';

export const RECORDING_DURATION_MS = 3_000;

/** Records `audio`, and leaves the recorder running. */
export async function startRecording(client: TestClient, peer: TestClient, audio: Uint8Array) {
  void client.services.voiceRecorder.recordVoiceNote(peer.accountId);
  await waitUntil(() => client.adapters.sound.recorder);
  client.adapters.sound.simulateInput(audio, RECORDING_DURATION_MS);
}

export function waitForVoiceDraft(client: TestClient, peer: TestClient): Promise<Draft> {
  return waitUntil(() => {
    const recording = client.services.voiceRecorder.store.getState()[peer.accountId];
    return recording?.status === 'stopped' && recording;
  });
}

export async function sendVoiceNote(sender: TestClient, recipient: TestClient, audio: Uint8Array) {
  await startRecording(sender, recipient, audio);
  await sender.services.audioSession.stopOperation();
  const draft = await waitForVoiceDraft(sender, recipient);
  await sender.services.voiceRecorder.sendRecording(recipient.accountId);
  return draft;
}

export function startPlayback(client: TestClient, blobId: string) {
  void client.services.voicePlayer.playVoiceNote(blobId);
  return waitUntil(() => client.adapters.sound.player);
}
