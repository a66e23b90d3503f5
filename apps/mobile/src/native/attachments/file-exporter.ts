import type * as DocumentPicker from '@react-native-documents/picker';
import type * as DocumentViewer from '@react-native-documents/viewer';
import type { AppState } from '../../platform/app-state';
import type { FileExporter } from '../../platform/attachments';
import type { OperatingSystem } from '../../platform/device-info';
import { splitPath } from '../../platform/file-system';
import { EMPTY_COPY_ERROR, formatFileUri, isDocumentError } from './documents';

export type DocumentExportLibrary = Pick<typeof DocumentPicker, 'saveDocuments'> &
  Pick<typeof DocumentViewer, 'viewDocument'>;

interface Dependencies {
  library: DocumentExportLibrary;
  appState: AppState;
  operatingSystem: OperatingSystem;
}

export function createFileExporter(dependencies: Dependencies): FileExporter {
  const { library, appState, operatingSystem } = dependencies;

  function waitForReturnToApp(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = appState.onStatusChange((status) => {
        if (status !== 'active') return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    async viewFile(path) {
      try {
        // No `mimeType` is passed: a sender's value could open `report.pdf` as an installer.
        await library.viewDocument({ uri: formatFileUri(path) });
      } catch (error) {
        if (isDocumentError(error, 'UNABLE_TO_OPEN_FILE_TYPE')) return 'noViewer';
        throw error;
      }
      // Android resolves when the other app starts. With our patch, iOS resolves at dismissal.
      if (operatingSystem === 'android') await waitForReturnToApp();
      return 'viewed';
    },

    async saveFile(path) {
      try {
        const [{ error }] = await library.saveDocuments({
          sourceUris: [formatFileUri(path)],
          fileName: splitPath(path).name,
          // With any other type, Android may append an extension to `fileName`.
          mimeType: 'application/octet-stream',
          copy: true,
        });
        if (error && error !== EMPTY_COPY_ERROR) throw new Error(`saveDocuments failed: ${error}`);
        return 'saved';
      } catch (error) {
        if (isDocumentError(error, 'OPERATION_CANCELED')) return 'cancelled';
        throw error;
      }
    },
  };
}
