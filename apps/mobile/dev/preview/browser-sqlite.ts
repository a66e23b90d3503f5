import { managedNonce } from '@noble/ciphers/utils.js';
import { gcm } from '@noble/ciphers/webcrypto.js';
import initializeSqlite, { type Database, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { FileSystem } from '../../src/platform/file-system';
import type { Sqlite, SqlValue } from '../../src/platform/sqlite';

// Every commit encrypts the whole image, so it uses the browser's own AES and small pages.
const createCipher = managedNonce(gcm);
const PAGE_SIZE_BYTES = 1024;
const REVISION_SQL = "SELECT total_changes() || '/' || schema_version FROM pragma_schema_version";

function loadImage({ capi, wasm }: Sqlite3Static, database: Database, image: Uint8Array): void {
  const pointer = wasm.allocFromTypedArray(image);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, image.length, image.length, flags),
  );
}

/** Stands in for SQLCipher: a database in memory, saved as an encrypted file after each commit. */
export function createBrowserSqlite(fileSystem: FileSystem): Sqlite {
  const initialization = initializeSqlite();

  return {
    async openConnection(path, key) {
      // The caller may zero `key` once the connection is open.
      const fileKey = key.slice();
      const sqlite = await initialization;
      const database = new sqlite.oo1.DB();
      let savedRevision: unknown;

      if (await fileSystem.hasPath(path)) {
        const file = await fileSystem.readFile(path);
        const image = await createCipher(fileKey)
          .decrypt(file)
          .catch(() => null);
        if (!image) throw new Error('file is not a database');
        loadImage(sqlite, database, image);
      } else {
        database.exec(`PRAGMA page_size = ${PAGE_SIZE_BYTES}`);
      }

      async function saveImage(): Promise<void> {
        const revision = database.selectValue(REVISION_SQL);
        if (revision === savedRevision) return;
        const image = sqlite.capi.sqlite3_js_db_export(database);
        await fileSystem.writeFile(path, await createCipher(fileKey).encrypt(image));
        savedRevision = revision;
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
