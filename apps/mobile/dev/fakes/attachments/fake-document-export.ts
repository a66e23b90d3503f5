import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { EMPTY_COPY_ERROR } from '../../../src/native/attachments/documents';
import type { DocumentExportLibrary } from '../../../src/native/attachments/file-exporter';
import type { OperatingSystem } from '../../../src/platform/device-info';
import type { FakeAppState } from '../fake-app-state';

interface ExportedFile {
  name: string;
  sha256: string;
}

/** Imitates the system's viewer and save dialog. The user closes the viewer once it has the file. */
export class FakeDocumentExport implements DocumentExportLibrary {
  readonly viewedFiles: ExportedFile[] = [];
  readonly savedFiles: ExportedFile[] = [];
  hasViewer = true;

  constructor(
    private readonly operatingSystem: OperatingSystem,
    private readonly appState: FakeAppState,
  ) {}

  /** On Android it resolves before the other app has read the file. */
  viewDocument: DocumentExportLibrary['viewDocument'] = async (options) => {
    if (!this.hasViewer || !('uri' in options)) {
      throw Object.assign(new Error('no viewer'), { code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    }
    if (this.operatingSystem === 'android') setTimeout(() => void this.viewInOtherApp(options.uri));
    else this.viewedFiles.push(await readExportedFile(options.uri));
    return null;
  };

  saveDocuments: DocumentExportLibrary['saveDocuments'] = async ({ sourceUris: [uri = ''] }) => {
    const file = await readExportedFile(uri);
    this.savedFiles.push(file);
    const isEmpty = fs.statSync(fileURLToPath(uri)).size === 0;
    const error = isEmpty && this.operatingSystem === 'android' ? EMPTY_COPY_ERROR : null;
    return [{ uri, name: file.name, error }];
  };

  private async viewInOtherApp(uri: string): Promise<void> {
    this.appState.setStatus('background');
    this.viewedFiles.push(await readExportedFile(uri));
    this.appState.setStatus('active');
  }
}

async function readExportedFile(uri: string): Promise<ExportedFile> {
  const path = fileURLToPath(uri);
  const hash = createHash('sha256');
  await pipeline(fs.createReadStream(path), hash);
  return { name: basename(path), sha256: hash.digest('hex') };
}
