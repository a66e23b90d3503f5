import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { splitPath, type Directories, type FileSystem } from '../../src/platform/file-system';

type Entry = Blob | 'directory';

const directories: Directories = {
  documents: '/documents',
  data: '/documents/data',
  temporary: '/temporary',
  caches: '/caches',
  externalCaches: null,
};

/** The directories that the operating system creates for an app. */
export const SYSTEM_DIRECTORIES = [
  directories.documents,
  directories.temporary,
  directories.caches,
];

/** A file system in the IndexedDB database `databaseName`, with one entry for each path. */
export function createBrowserFileSystem(databaseName: string): FileSystem {
  const store = createStore(databaseName, 'entries');

  async function findEntry(path: string): Promise<Entry | undefined> {
    return SYSTEM_DIRECTORIES.includes(path) ? 'directory' : get<Entry>(path, store);
  }

  async function readBlob(path: string): Promise<Blob> {
    const entry = await findEntry(path);
    if (!(entry instanceof Blob)) throw new Error(`no file at ${path}`);
    return entry;
  }

  async function writeBlob(path: string, parts: BlobPart[]): Promise<void> {
    const { directory } = splitPath(path);
    if ((await findEntry(directory)) !== 'directory')
      throw new Error(`no directory at ${directory}`);
    await set(path, new Blob(parts), store);
  }

  async function listDescendants(path: string): Promise<string[]> {
    return (await keys<string>(store)).filter((key) => key.startsWith(`${path}/`));
  }

  async function createDirectory(path: string): Promise<void> {
    if (path === '' || (await findEntry(path))) return;
    await createDirectory(splitPath(path).directory);
    await set(path, 'directory', store);
  }

  return {
    directories,
    createDirectory,
    hasPath: async (path) => (await findEntry(path)) !== undefined,
    getFileSize: async (path) => (await readBlob(path)).size,
    readFile: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    writeFile: (path, bytes) => writeBlob(path, [bytes.slice()]),
    // Each write has already waited for its IndexedDB transaction.
    syncFile: () => Promise.resolve(),

    async readFileRange(path, offset, length) {
      const range = (await readBlob(path)).slice(offset, offset + length);
      if (range.size !== length) {
        throw new Error(`expected ${length} bytes at offset ${offset}, read ${range.size}`);
      }
      return new Uint8Array(await range.arrayBuffer());
    },

    async writeFileRange(path, offset, bytes) {
      const blob = await readBlob(path);
      const endOffset = offset + bytes.length;
      await writeBlob(path, [blob.slice(0, offset), bytes.slice(), blob.slice(endOffset)]);
    },

    async appendFile(path, bytes) {
      const contents = (await findEntry(path)) ? await readBlob(path) : new Blob();
      await writeBlob(path, [contents, bytes.slice()]);
    },

    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, [await readBlob(sourcePath)]);
      await del(sourcePath, store);
    },

    async listDirectory(path) {
      const descendants = (await listDescendants(path)).map(splitPath);
      return descendants.filter(({ directory }) => directory === path).map(({ name }) => name);
    },

    async deletePath(path) {
      await delMany([path, ...(await listDescendants(path))], store);
    },
  };
}
