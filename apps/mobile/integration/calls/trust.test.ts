import { eq } from 'drizzle-orm';
import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { readSpeechClip } from '../../dev/test-audio';
import { contacts } from '../../src/database/schema/contacts';
import { devices } from '../../src/database/schema/devices';
import { deriveCallProtection } from '../../src/features/calls/call-protection';
import { setUpHarness, type TestClient } from '../harness';
import { getContact, listNotices, markVerified } from '../harness/chat';
import {
  answerCall,
  connectCall,
  getLatestConnection,
  getVoiceStatus,
  learnVoice,
  startCall,
} from './call-steps';
import { resetCalls } from './reset-calls';

const harness = setUpHarness();
let user: TestClient;
let contact: TestClient;

function getProtection() {
  return deriveCallProtection(user.services.calls.store.getState());
}

function setVerifiedFingerprints(fingerprints: string[]): Promise<void> {
  return user.services.database.runTransaction((transaction) =>
    user.services.devices.verifyFingerprints(transaction, contact.accountId, fingerprints),
  );
}

async function setFirstCallPending(): Promise<void> {
  await user.services.database.runTransaction((transaction) =>
    transaction.update(contacts).set({ pendingFirstCallGreen: true }),
  );
}

beforeAll(async () => {
  [user, contact] = await harness.createContactPair();
});

afterEach(async () => {
  await setVerifiedFingerprints([]);
  await user.services.devices.refreshDeviceList(contact.accountId);
  await resetCalls(harness, [user, contact]);
});

describe('an unverified contact', () => {
  it('confirms the post-quantum exchange but not the identity', async () => {
    await connectCall(user, [contact]);

    expect(getProtection()).toEqual({ pqConfirmed: true, identityConfirmed: false });
  });
});

describe('a verified contact', () => {
  beforeEach(() => markVerified(user, contact));

  it('confirms nothing until the call connects, and then both', async () => {
    await startCall(user, [contact]);
    expect(getProtection()).toEqual({ pqConfirmed: false, identityConfirmed: false });

    await answerCall(contact);

    await expect.poll(getProtection).toEqual({ pqConfirmed: true, identityConfirmed: true });
  });

  it('confirms nothing while reconnecting', async () => {
    await connectCall(user, [contact]);

    getLatestConnection(user).simulateNetworkChange();

    expect(getProtection()).toEqual({ pqConfirmed: false, identityConfirmed: false });
  });

  it('has pendingFirstCallGreen cleared by the first call, with one chat line', async () => {
    await setFirstCallPending();

    await connectCall(contact, [user]);

    await expect.poll(() => listNotices(user, contact.accountId)).toEqual(['firstCallConfirmed']);
    expect(await getContact(user, contact)).toMatchObject({ pendingFirstCallGreen: false });
  });

  it('stays confirmed when the voice does not match', async () => {
    await connectCall(user, [contact]);
    await learnVoice(user, contact);

    contact.adapters.callMedia.webRtc.simulateMicrophoneInput(readSpeechClip(0.8));

    await expect.poll(() => getVoiceStatus(user, contact)).toEqual({ state: 'noMatch' });
    expect(getProtection().identityConfirmed).toBe(true);
  });
});

describe('a contact whose key has changed', () => {
  beforeEach(() => setVerifiedFingerprints(['0'.repeat(64)]));

  it('is not called', async () => {
    expect(await startCall(user, [contact])).toMatchObject({ reason: 'keyChanged' });
  });

  it('rings, and Accept asks first', async () => {
    await startCall(contact, [user]);

    expect(await answerCall(user)).toMatchObject({
      reason: 'keyChanged',
      contact: { badgeState: 'keyChanged' },
    });
  });

  it('is red even if the relay lists the calling device as retired', async () => {
    await user.services.database.runTransaction((transaction) =>
      transaction
        .update(devices)
        .set({ status: 'retired' })
        .where(eq(devices.id, contact.deviceId)),
    );
    await startCall(contact, [user]);

    expect(await answerCall(user)).toMatchObject({ reason: 'keyChanged' });
    expect(await getContact(user, contact)).toMatchObject({ badgeState: 'verified' });
  });

  it('connects after Continue anyway, without confirming the identity or the first call', async () => {
    await setFirstCallPending();
    await user.services.contacts.acceptKeyChange(contact.accountId, [
      contact.keys.identity.fingerprint,
    ]);

    await connectCall(contact, [user]);

    expect(getProtection()).toEqual({ pqConfirmed: true, identityConfirmed: false });
    expect(await getContact(user, contact)).toMatchObject({ pendingFirstCallGreen: true });
  });
});
