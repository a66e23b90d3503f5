import { sealBytes, unsealBytes, type CryptoPrimitives } from '@alcove/crypto';
import initializeSqlite, { type Database, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { FileSystem } from '../../src/platform/file-system';
import type { Sqlite, SqlValue } from '../../src/platform/sqlite';

const ENCRYPTION_LABEL = 'preview-database';

function loadImage({ capi, wasm }: Sqlite3Static, database: Database, image: Uint8Array): void {
  const pointer = wasm.allocFromTypedArray(image);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, image.length, image.length, flags),
  );
}

/** Stands in for SQLCipher: a database in memory, saved as an encrypted file after each commit. */
export function createBrowserSqlite(crypto: CryptoPrimitives, fileSystem: FileSystem): Sqlite {
  const initialization = initializeSqlite();

  return {
    async openConnection(path, key) {
      // The caller may zero `key` once the connection is open.
      const fileKey = key.slice();
      const sqlite = await initialization;
      const database = new sqlite.oo1.DB();

      if (await fileSystem.hasPath(path)) {
        const image = unsealBytes(
          crypto,
          fileKey,
          ENCRYPTION_LABEL,
          await fileSystem.readFile(path),
        );
        if (!image) throw new Error('file is not a database');
        loadImage(sqlite, database, image);
      }

      async function saveImage(): Promise<void> {
        const image = sqlite.capi.sqlite3_js_db_export(database);
        await fileSystem.writeFile(path, sealBytes(crypto, fileKey, ENCRYPTION_LABEL, image));
      }

      return {
        async executeSql(sql, parameters) {
          const rows = database.selectArrays(sql, parameters.length > 0 ? parameters : undefined);
          if (sql === 'COMMIT') await saveImage();
          return rows as SqlValue[][];
        },
        closeConnection() {
          database.close();
          fileKey.fill(0);
          return Promise.resolve();
        },
      };
    },
  };
}
