import { tapPhones } from '../../dev/fakes/nfc/fake-nfc';
import type { VerificationRun } from '../../src/features/verification/verification-run';
import type { VerificationState } from '../../src/features/verification/verification-state';
import { waitUntil, type TestClient } from '../harness';

export function getRun(client: TestClient): VerificationRun {
  const { run } = client.services.verification.store.getState();
  if (!run) throw new Error('no verification run has been started');
  return run;
}

export function getRunState(client: TestClient): VerificationState {
  return getRun(client).store.getState();
}

export async function waitForRunStatus(
  clients: TestClient[],
  status: VerificationState['status'],
): Promise<void> {
  await waitUntil(() => clients.every((client) => getRunState(client).status === status));
}

/** Starts a run on both phones, and resolves when both show a code. */
export async function compareCodes(first: TestClient, second: TestClient): Promise<void> {
  first.services.verification.startRun(second.accountId);
  second.services.verification.startRun(first.accountId);
  await waitForRunStatus([first, second], 'comparing');
}

export async function confirmCodes(first: TestClient, second: TestClient): Promise<void> {
  await compareCodes(first, second);
  getRun(first).confirmCodes();
  getRun(second).confirmCodes();
}

export async function tapClients(first: TestClient, second: TestClient): Promise<void> {
  await waitForRunStatus([first, second], 'tapping');
  await waitUntil(() => [first, second].some(({ adapters }) => adapters.nfc.manager.isPolling));
  tapPhones(first.adapters.nfc, second.adapters.nfc);
}

export async function verifyInPerson(first: TestClient, second: TestClient): Promise<void> {
  await confirmCodes(first, second);
  await tapClients(first, second);
  await waitForRunStatus([first, second], 'verified');
}
