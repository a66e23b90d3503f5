import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { FakeOpSqlite } from '../../dev/fakes/fake-op-sqlite';
import { FakePhoneStorage } from '../../dev/fakes/fake-phone-storage';
import { FaultInjector } from '../../dev/fakes/fault-injector';
import { createSqlite } from '../native/sqlite';
import type { SqliteConnection } from '../platform/sqlite';
import { openDatabase, type Database, type Reader, type Transaction } from './database';
import { migrateDatabase, NewerDatabaseError } from './migrate-database';
import { contacts } from './schema/contacts';
import { accounts } from './schema/devices';

let storage: FakePhoneStorage;
let faults: FaultInjector;
let connection: SqliteConnection;

beforeEach(async () => {
  storage = new FakePhoneStorage();
  faults = new FaultInjector();
  const path = `${storage.documentsDirectory}/test.db`;
  connection = await createSqlite(new FakeOpSqlite(faults)).openConnection(
    path,
    new Uint8Array(32),
  );
});

afterEach(async () => {
  await connection.closeConnection();
  storage.dispose();
});

async function insertAccount(transaction: Transaction, id = 'a') {
  await transaction.insert(accounts).values({ id });
}

async function listAccountIds(reader: Reader) {
  return (await reader.select().from(accounts)).map(({ id }) => id);
}

describe('Database', () => {
  let database: Database;

  beforeEach(async () => {
    database = await openDatabase(connection);
  });

  it('discards the writes and the deferred effects of a failed transaction', async () => {
    const effect = vi.fn();

    await expect(
      database.runTransaction(async (transaction) => {
        await insertAccount(transaction);
        transaction.afterCommit(effect);
        throw new Error('work failed');
      }),
    ).rejects.toThrow('work failed');

    expect(await database.runTransaction(listAccountIds)).toEqual([]);
    expect(effect).not.toHaveBeenCalled();
  });

  it('commits the rest of a transaction whose savepoint failed', async () => {
    const effect = vi.fn();

    await database.runTransaction(async (transaction) => {
      await insertAccount(transaction, 'kept');
      const savepoint = transaction.runSavepoint(async () => {
        await insertAccount(transaction, 'undone');
        transaction.afterCommit(effect);
        await insertAccount(transaction, 'kept');
      });
      await expect(savepoint).rejects.toThrow();
    });

    expect(await database.runQuery(listAccountIds)).toEqual(['kept']);
    expect(effect).not.toHaveBeenCalled();
  });

  it('reports failing writes until the next commit', async () => {
    faults.failOperations(/COMMIT/, new Error('database or disk is full'));
    await expect(database.runTransaction(insertAccount)).rejects.toThrow('disk is full');
    expect(database.store.getState().isWriteFailing).toBe(true);

    faults.clearFaults();
    await database.runTransaction(insertAccount);

    expect(database.store.getState().isWriteFailing).toBe(false);
  });

  it('runs a live query again after a delete cascades to its table', async () => {
    await database.runTransaction(async (transaction) => {
      await insertAccount(transaction);
      await transaction.insert(contacts).values({ accountId: 'a' });
    });
    const onValue = vi.fn();
    database.watchQuery((reader) => reader.$count(contacts)).subscribe(onValue, vi.fn());

    await database.runTransaction((transaction) =>
      transaction.delete(accounts).where(eq(accounts.id, 'a')),
    );

    await expect.poll(() => onValue.mock.calls).toEqual([[1], [0]]);
  });

  it('does not run a live query again after a write to another table', async () => {
    const query = vi.fn((reader: Reader) => reader.$count(contacts));
    database.watchQuery(query).subscribe(vi.fn(), vi.fn());

    await database.runTransaction(insertAccount);
    await database.runQuery(listAccountIds);

    expect(query).toHaveBeenCalledTimes(1);
  });
});

describe('migrateDatabase', () => {
  const createTable = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('kept')"];
  const addColumn = ['ALTER TABLE notes ADD author'];

  it('applies only the missing migrations and keeps the rows', async () => {
    await migrateDatabase(connection, [createTable]);

    await migrateDatabase(connection, [createTable, addColumn]);

    expect(await connection.executeSql('SELECT * FROM notes', [])).toEqual([['kept', null]]);
  });

  it('leaves nothing of a migration that fails', async () => {
    await expect(
      migrateDatabase(connection, [createTable, [...addColumn, 'INVALID']]),
    ).rejects.toThrow();

    expect(await connection.executeSql('SELECT * FROM notes', [])).toEqual([['kept']]);
  });

  it('refuses a database from a newer release', async () => {
    await migrateDatabase(connection, [createTable, addColumn]);

    await expect(migrateDatabase(connection, [createTable])).rejects.toThrow(NewerDatabaseError);
  });
});
