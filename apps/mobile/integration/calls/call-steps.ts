import { CALL_RING_DELAY_MS, type CallType } from '@alcove/protocol';
import type { FakePeerConnection } from '../../dev/fakes/calls/fake-peer-connection';
import { readSpeechClip } from '../../dev/test-audio';
import type { CallRecord } from '../../src/database/schema/calls';
import type { Call } from '../../src/features/calls/machine/call';
import type { TestClient } from '../harness/test-client';
import { waitUntil } from '../harness/wait-until';

/** One process runs every session handshake and key exchange of a mesh of 8. */
export const MESH_TIMEOUT_MS = 90_000;

/** Returns the offerer first. */
export function sortByDeviceId(first: TestClient, second: TestClient): [TestClient, TestClient] {
  return first.deviceId < second.deviceId ? [first, second] : [second, first];
}

export function getCall(client: TestClient): Call | null {
  return client.services.calls.store.getState().call;
}

export function startCall(caller: TestClient, callees: TestClient[], type: CallType = 'voice') {
  return caller.services.calls.startCall({
    accountIds: callees.map(({ accountId }) => accountId),
    type,
  });
}

/** Resolves with the call's id. */
export async function waitUntilRinging(callee: TestClient): Promise<string> {
  return waitUntil(() => {
    const call = getCall(callee);
    if (call?.phase === 'invited') callee.clock.advanceTime(CALL_RING_DELAY_MS);
    return callee.adapters.callMedia.inCallManager.isRingtonePlaying && call?.callId;
  });
}

export async function answerCall(callee: TestClient) {
  return callee.services.calls.acceptCall(await waitUntilRinging(callee));
}

export function listConnections(client: TestClient): FakePeerConnection[] {
  return client.adapters.callMedia.webRtc.listOpenConnections();
}

export function getLatestConnection(client: TestClient): FakePeerConnection {
  const connection = client.adapters.callMedia.webRtc.connections.at(-1);
  if (!connection) throw new Error('the client has created no peer connection');
  return connection;
}

export function countAudiblePeers(client: TestClient): number {
  return listConnections(client).filter((connection) => connection.isPlaying('audio')).length;
}

/** Waits until each of `clients` hears all the others, and its call says so. */
export async function waitForMesh(clients: TestClient[]): Promise<void> {
  const peerCount = clients.length - 1;
  for (const client of clients) {
    await waitUntil(() => {
      const connectedPeers = getCall(client)?.peers.filter(({ status }) => status === 'connected');
      return connectedPeers?.length === peerCount && countAudiblePeers(client) === peerCount;
    }, MESH_TIMEOUT_MS);
  }
}

export async function connectCall(
  caller: TestClient,
  callees: TestClient[],
  type?: CallType,
): Promise<void> {
  await startCall(caller, callees, type);
  await Promise.all(callees.map(answerCall));
  await waitForMesh([caller, ...callees]);
}

async function listRecords(client: TestClient): Promise<CallRecord[]> {
  const entries = await client.services.calls.watchHistory(100).getValue();
  return entries.map(({ record }) => record);
}

export async function listEndReasons(client: TestClient): Promise<CallRecord['endReason'][]> {
  return (await listRecords(client)).map(({ endReason }) => endReason);
}

export function getVoiceStatus(listener: TestClient, speaker: TestClient) {
  return listener.services.voiceVerification.store.getState().statuses[speaker.accountId];
}

/** Plays the speech clip into a running call until `listener` has a profile of `speaker`. */
export async function learnVoice(listener: TestClient, speaker: TestClient): Promise<void> {
  await waitUntil(() => getVoiceStatus(listener, speaker));
  const clip = readSpeechClip();
  while (getVoiceStatus(listener, speaker)?.state === 'learning') {
    const previousStatus = getVoiceStatus(listener, speaker);
    speaker.adapters.callMedia.webRtc.simulateMicrophoneInput(clip);
    await waitUntil(() => getVoiceStatus(listener, speaker) !== previousStatus);
  }
}
