import { readdirSync } from 'node:fs';
import { deserializeSession } from '@alcove/crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { sessions } from '../../src/database/schema/sessions';
import { setUpHarness, type TestClient } from '../harness';
import { listAllTexts } from '../harness/chat';
import { FIXTURES_DIRECTORY, restoreFixture } from './format-fixture';

const { installTestClient } = setUpHarness();

describe.each(readdirSync(FIXTURES_DIRECTORY))('the storage of %s', (name) => {
  let client: TestClient;
  let expected: ReturnType<typeof restoreFixture>;

  beforeAll(async () => {
    client = installTestClient();
    expected = restoreFixture(name, client.storage);
    await client.goOffline();
    await client.launchApp();
  });

  it('opens with the same identity', async () => {
    expect(await client.lifecycle.getKeySummary()).toEqual(expected.keySummary);
  });

  it('keeps the account and its message', async () => {
    expect(client.requireState('signedIn').account.phoneE164).toBe(expected.phoneE164);
    expect(await listAllTexts(client)).toEqual([expected.text]);
  });

  it('keeps a readable ratchet state', async () => {
    const rows = await client.services.database.runQuery((reader) =>
      reader.select().from(sessions),
    );

    expect(rows.map(({ state }) => deserializeSession(state).localDeviceId)).toEqual([
      client.deviceId,
    ]);
  });
});
