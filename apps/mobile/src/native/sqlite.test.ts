import { beforeEach, describe, expect, it } from 'vitest';
import { FakeOpSqlite } from '../../dev/fakes/fake-op-sqlite';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { FaultInjector } from '../../dev/fakes/fault-injector';
import { createSqlite } from './sqlite';

const KEY = new Uint8Array(32).fill(1);

describe('createSqlite', () => {
  let storage: FakePhoneStorage;
  let library: FakeOpSqlite;

  function openConnection(key: Uint8Array) {
    return createSqlite(library).openConnection(`${storage.documentsDirectory}/test.db`, key);
  }

  beforeEach(() => {
    const faults = new FaultInjector();
    storage = new FakePhoneStorage();
    library = new FakeOpSqlite(faults);
    return () => {
      faults.crashProcess();
      storage.dispose();
    };
  });

  it('returns a blob as a Uint8Array and other values unchanged', async () => {
    const connection = await openConnection(KEY);
    const values = [Uint8Array.of(0, 255), 'text', 1.5, null];

    expect(await connection.executeSql('SELECT ?, ?, ?, ?', values)).toEqual([values]);
  });

  it('fails at the first query with a wrong key', async () => {
    const writer = await openConnection(KEY);
    await writer.executeSql('CREATE TABLE notes (text)', []);

    const reader = await openConnection(new Uint8Array(32).fill(2));

    await expect(reader.executeSql('SELECT * FROM notes', [])).rejects.toThrow('not a database');
  });

  it('creates no file in a build without SQLCipher', async () => {
    library.hasSqlCipher = false;

    await expect(openConnection(KEY)).rejects.toThrow('without SQLCipher');
    expect(storage.readFiles().size).toBe(0);
  });
});
