import { RELAY_LIMITS } from '@alcove/protocol';
import { describe, expect, onTestFinished } from 'vitest';
import { createSqlExecutor } from '../../dev/dev-databases';
import { it } from '../../test/support/fixtures';
import { createEnvelope } from '../../test/support/test-socket';
import { closeDatabase, openDatabase } from '../db/database';
import { deleteEnvelopes, insertEnvelopes, readQueues } from './envelope-queries';

const FILL_OTHER_QUEUES = `
  insert into envelopes (to_device, from_device, from_account, type, nonce, ciphertext, expires_at)
  select md5(index::text), '', '', 'message', index, 'x', 9e12 from generate_series(1, 2000) index`;

const COUNT_ROWS_READ = `
  select sum(seq_tup_read + idx_tup_fetch)::int as count from pg_stat_xact_user_tables`;

describe('the statements of the envelope path', () => {
  it('read only their own rows when the statistics predate a backlog', async ({
    server,
    device,
    peer,
  }) => {
    await server.executeSql(FILL_OTHER_QUEUES);
    await server.executeSql('delete from envelopes');
    await server.executeSql('vacuum (analyze, truncate false) envelopes');
    await server.executeSql(FILL_OTHER_QUEUES);
    // One connection and one transaction, because the row counters belong to a transaction.
    const database = openDatabase(server.databaseUrl, 1);
    onTestFinished(() => closeDatabase(database));
    const executeSql = createSqlExecutor(database);
    await executeSql('begin');
    const read = { deviceId: peer.deviceId, excludedIds: [], maxCount: 256, maxBytes: 1000 };

    await insertEnvelopes(database, [createEnvelope(device, peer)], RELAY_LIMITS, 0);
    const envelopes = (await readQueues(database, [read], 0)).flat();
    await deleteEnvelopes(database, envelopes);

    const [rowsRead] = await executeSql<{ count: number }>(COUNT_ROWS_READ);
    expect(envelopes).toHaveLength(1);
    expect(rowsRead?.count).toBeLessThan(20);
  });
});
