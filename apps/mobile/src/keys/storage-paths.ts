import type { FileSystem } from '../platform/file-system';

interface StoragePaths {
  installationSecret: string;
  database: string;
  /** The database while the first launch is creating it. */
  uncommittedDatabase: string;
  wipeMarker: string;
}

export function getStoragePaths({ directories }: FileSystem): StoragePaths {
  return {
    installationSecret: `${directories.data}/installation-secret`,
    database: `${directories.data}/alcove.db`,
    uncommittedDatabase: `${directories.data}/alcove.db.new`,
    // Outside the data directory, which the wipe deletes.
    wipeMarker: `${directories.documents}/wipe-marker`,
  };
}
