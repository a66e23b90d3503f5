import { createNanoEvents } from 'nanoevents';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeAdapters } from '../../../dev/fakes/fake-adapters';
import { FakePhoneStorage } from '../../../dev/fakes/fake-phone-storage';
import { readSpeechClip, synthesizeAudio } from '../../../dev/test-audio';
import { openDatabase } from '../../database/database';
import { accounts } from '../../database/schema/devices';
import { voiceProfiles } from '../../database/schema/voice-profiles';
import { createDiagnostics } from '../../diagnostics/diagnostics';
import type { RemoteAudioListener } from '../../platform/peer-connection';
import { createVoiceVerificationService } from './voice-verification-service';

const ACCOUNT_ID = 'a'.repeat(32);
const OTHER_ACCOUNT_ID = 'b'.repeat(32);
const NOTHING_LEARNED = { state: 'learning', progress: 0 };
const voice = readSpeechClip();
const otherVoice = readSpeechClip(0.8);

async function createFixture() {
  const storage = new FakePhoneStorage();
  const { sqlite, clock, faults } = createFakeAdapters({ serverUrl: '', storage });
  const path = `${storage.documentsDirectory}/test.db`;
  const database = await openDatabase(await sqlite.openConnection(path, new Uint8Array(32)));
  await database.runTransaction((transaction) =>
    transaction.insert(accounts).values([{ id: ACCOUNT_ID }, { id: OTHER_ACCOUNT_ID }]),
  );
  // Slices become microtasks, so one turn of the event loop completes all analysis.
  const waitUntilIdle = clock.yieldToEventLoop;
  clock.yieldToEventLoop = () => Promise.resolve();
  const service = createVoiceVerificationService({
    database,
    clock,
    diagnostics: createDiagnostics(clock),
  });
  const audio = createNanoEvents<Record<string, RemoteAudioListener>>();
  const badge = { isRed: false };
  onTestFinished(async () => {
    service.dispose();
    await database.closeDatabase();
    storage.dispose();
  });

  return {
    service,
    database,
    clock,
    faults,
    audio,
    badge,
    waitUntilIdle,
    getStatus: (accountId = ACCOUNT_ID) => service.store.getState().statuses[accountId],
    listProfiles: () => database.runQuery((reader) => reader.select().from(voiceProfiles)),
    startCheck: async (accountId = ACCOUNT_ID) => {
      service.startCheck({
        accountId,
        subscribeToAudio: (listener) => audio.on(accountId, listener),
        isBadgeRed: () => badge.isRed,
      });
      await waitUntilIdle();
    },
    playAudio: async (samples: Float32Array, repeatCount = 1, accountId = ACCOUNT_ID) => {
      for (let count = 0; count < repeatCount; count++) {
        audio.emit(accountId, samples);
        await waitUntilIdle();
      }
    },
  };
}

async function createLearningFixture() {
  const fixture = await createFixture();
  await fixture.startCheck();
  return fixture;
}

async function createEnrolledFixture() {
  const fixture = await createLearningFixture();
  await fixture.playAudio(voice, 3);
  return fixture;
}

describe('learning', () => {
  it('reports progress and stores nothing before 20 s of speech', async () => {
    const { playAudio, getStatus, listProfiles } = await createLearningFixture();

    await playAudio(voice);

    expect(getStatus()).toEqual({ state: 'learning', progress: expect.closeTo(0.5, 1) as number });
    expect(await listProfiles()).toEqual([]);
  });

  it('stores a profile after 20 s of speech, and claims no match yet', async () => {
    const { service, getStatus } = await createEnrolledFixture();

    expect(await service.watchHasProfile(ACCOUNT_ID).getValue()).toBe(true);
    expect(getStatus()).toEqual({ state: 'listening' });
  });

  it('makes no progress on a tone', async () => {
    const { playAudio, getStatus } = await createLearningFixture();
    const tone = synthesizeAudio(10, (time) => Math.sin(2 * Math.PI * 440 * time));

    await playAudio(tone, 3);

    expect(getStatus()).toEqual(NOTHING_LEARNED);
  });

  it('learns nothing while the badge is red', async () => {
    const { badge, playAudio, getStatus, listProfiles } = await createLearningFixture();
    await playAudio(voice);
    badge.isRed = true;

    await playAudio(voice, 3);

    expect(getStatus()).toEqual(NOTHING_LEARNED);
    expect(await listProfiles()).toEqual([]);
  });

  it('discards audio that arrived under a red badge and is analyzed after it clears', async () => {
    const { audio, badge, waitUntilIdle, getStatus } = await createLearningFixture();
    badge.isRed = true;
    audio.emit(ACCOUNT_ID, voice);

    badge.isRed = false;
    await waitUntilIdle();

    expect(getStatus()).toEqual(NOTHING_LEARNED);
  });

  it('resumes when the badge is no longer red', async () => {
    const { badge, playAudio, listProfiles } = await createLearningFixture();
    badge.isRed = true;
    await playAudio(voice);
    badge.isRed = false;

    await playAudio(voice, 3);

    expect(await listProfiles()).toHaveLength(1);
  });

  it('drops audio that arrives faster than it is analyzed', async () => {
    const { playAudio, getStatus } = await createLearningFixture();

    await playAudio(new Float32Array([...voice, ...voice, ...voice]));

    expect(getStatus()?.state).toBe('learning');
  });

  it('replaces a profile of another background model', async () => {
    const { database, startCheck, playAudio, getStatus } = await createEnrolledFixture();
    await database.runTransaction((transaction) =>
      transaction.update(voiceProfiles).set({ modelId: 'obsolete' }),
    );
    await startCheck();

    await playAudio(otherVoice, 5);

    expect(getStatus()).toEqual({ state: 'match' });
  });

  it('learns again after the profile could not be saved', async () => {
    const { clock, faults, playAudio, listProfiles } = await createLearningFixture();
    faults.failOperations(/insert into "voice_profiles"/);
    await playAudio(voice, 3);
    faults.clearFaults();
    clock.advanceTime(60_000);

    await playAudio(voice, 3);

    expect(await listProfiles()).toHaveLength(1);
  });

  it('does not overwrite a profile that could not be read', async () => {
    const { faults, startCheck, playAudio, listProfiles } = await createEnrolledFixture();
    const expected = await listProfiles();
    faults.failOperations(/select .* from "voice_profiles"/);
    await startCheck();

    await playAudio(otherVoice, 4);

    faults.clearFaults();
    expect(await listProfiles()).toEqual(expected);
  });
});

describe('comparison', () => {
  it.each([
    ['match', 'the same voice', voice],
    ['match', 'the same voice 20 dB quieter', voice.map((sample) => sample / 10)],
    ['noMatch', 'another voice', otherVoice],
  ])('reports %s for %s in a later call', async (state, _, samples) => {
    const { startCheck, playAudio, getStatus } = await createEnrolledFixture();
    await startCheck();

    await playAudio(samples, 2);

    expect(getStatus()).toEqual({ state });
  });

  it('compares while the badge is red', async () => {
    const { badge, playAudio, getStatus } = await createEnrolledFixture();
    badge.isRed = true;

    await playAudio(otherVoice, 2);

    expect(getStatus()).toEqual({ state: 'noMatch' });
  });

  it('does not learn from audio that did not match', async () => {
    const { playAudio, getStatus, listProfiles } = await createEnrolledFixture();
    const expected = await listProfiles();

    await playAudio(otherVoice, 5);

    expect(getStatus()).toEqual({ state: 'noMatch' });
    expect(await listProfiles()).toEqual(expected);
  });

  it('keeps the participants of a group call separate', async () => {
    const { startCheck, playAudio, getStatus } = await createEnrolledFixture();
    await startCheck(OTHER_ACCOUNT_ID);

    await playAudio(otherVoice, 5, OTHER_ACCOUNT_ID);

    expect(getStatus(OTHER_ACCOUNT_ID)).toEqual({ state: 'match' });
    expect(getStatus(ACCOUNT_ID)).toEqual({ state: 'listening' });
  });
});

describe('deletion', () => {
  it('deletes the profile and restarts a running check on reset', async () => {
    const { service, waitUntilIdle, getStatus } = await createEnrolledFixture();

    await service.resetProfile(ACCOUNT_ID);
    await waitUntilIdle();

    expect(await service.watchHasProfile(ACCOUNT_ID).getValue()).toBe(false);
    expect(getStatus()).toEqual(NOTHING_LEARNED);
  });

  it('deletes the profile with its account', async () => {
    const { database, listProfiles } = await createEnrolledFixture();

    await database.runTransaction((transaction) => transaction.delete(accounts));

    expect(await listProfiles()).toEqual([]);
  });

  it('leaves no profile, status or subscription when disposed during analysis', async () => {
    const { service, audio, playAudio, waitUntilIdle, getStatus, listProfiles } =
      await createLearningFixture();
    await playAudio(voice);
    for (let count = 0; count < 2; count++) audio.emit(ACCOUNT_ID, voice);

    service.dispose();
    await waitUntilIdle();

    expect(await listProfiles()).toEqual([]);
    expect(getStatus()).toBeUndefined();
    expect(audio.events[ACCOUNT_ID]).toEqual([]);
  });
});
