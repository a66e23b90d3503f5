import { access, constants, mkdir } from 'node:fs/promises';
import { SECOND_MS } from '@alcove/protocol';
import closeWithGrace from 'close-with-grace';
import { closeDatabase, type Database } from './db/database';
import type { HttpServer } from './routes/http-server';
import { SetupError } from './setup-error';

const SHUTDOWN_TIMEOUT_MS = 40 * SECOND_MS;
const OWNER_ONLY = 0o700;

export async function prepareStorageDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: OWNER_ONLY });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new SetupError(`FILE_STORAGE_DIRECTORY is not writable. ${String(error)}`);
  }
}

/** Listens until SIGTERM or SIGINT, then closes `server` and `database`. Resolves with the URL. */
export async function runServer(
  server: HttpServer,
  database: Database,
  address: { host: string; port: number },
): Promise<string> {
  async function closeResources(): Promise<void> {
    await server.close();
    await closeDatabase(database);
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error, signal }) => {
    if (error) server.log.error({ err: error }, 'shutting down after an uncaught error');
    else server.log.info({ signal }, 'shutting down');
    await closeResources();
  });

  try {
    return await server.listen(address);
  } catch (error) {
    await closeResources();
    throw new SetupError(`Cannot listen; set HOST and PORT to a free address. ${String(error)}`);
  }
}
