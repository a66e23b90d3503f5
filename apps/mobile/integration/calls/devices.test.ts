import { afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { setUpHarness, type TestClient } from '../harness';
import {
  answerCall,
  countAudiblePeers,
  getCall,
  listEndReasons,
  startCall,
  waitUntilRinging,
} from './call-steps';
import { resetCalls } from './reset-calls';

const harness = setUpHarness();
let caller: TestClient;
let phone: TestClient;
let tablet: TestClient;

beforeAll(async () => {
  [caller, phone] = await Promise.all([harness.createTestClient(), harness.createTestClient()]);
  tablet = await harness.createTestClient({ phoneE164: phone.phoneE164 });
});

beforeEach(async () => {
  await startCall(caller, [phone]);
  await Promise.all([phone, tablet].map(waitUntilRinging));
});

afterEach(() => resetCalls(harness, [caller, phone, tablet]));

it('stops ringing on the other device when one accepts', async () => {
  await answerCall(phone);

  await expect.poll(() => listEndReasons(tablet)).toEqual(['answeredElsewhere']);
  expect(getCall(tablet)).toBeNull();
});

it('stops ringing on the other device when one declines', async () => {
  phone.services.calls.leaveCall();

  await expect.poll(() => listEndReasons(tablet)).toEqual(['declined']);
});

it('admits one device when both accept at once', async () => {
  await Promise.all([phone, tablet].map(answerCall));

  await expect.poll(() => [phone, tablet].map(countAudiblePeers).sort()).toEqual([0, 1]);
  await expect
    .poll(() => [phone, tablet].map((client) => getCall(client)?.endReason))
    .toContain('answeredElsewhere');
});
