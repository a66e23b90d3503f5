import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase, dropTestDatabase } from '../../dev/dev-databases';
import { closeDatabase } from './database';
import { prepareDatabase } from './prepare-database';

async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropTestDatabase(databaseUrl));
  return databaseUrl;
}

describe('prepareDatabase', () => {
  it('lets instances that start together migrate one empty database', async () => {
    const databaseUrl = await createEmptyDatabase();

    const results = await Promise.allSettled(
      [1, 2, 3].map(() => prepareDatabase(databaseUrl, 'secret').then(closeDatabase)),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  });

  it('refuses a changed PHONE_HASH_SECRET', async () => {
    const databaseUrl = await createEmptyDatabase();
    await closeDatabase(await prepareDatabase(databaseUrl, 'first secret'));

    await expect(prepareDatabase(databaseUrl, 'second secret')).rejects.toThrow(
      'PHONE_HASH_SECRET',
    );
  });

  it('reports the address, the cause and the setting when it cannot connect', async () => {
    const databaseUrl = `${await createEmptyDatabase()}_missing`;
    const { username, host } = new URL(databaseUrl);

    await expect(prepareDatabase(databaseUrl, 'secret')).rejects.toThrow(
      new RegExp(`at ${username}@${host}/.*does not exist\n.*DATABASE_URL`),
    );
  });
});
