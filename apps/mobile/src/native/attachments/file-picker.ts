import type * as DocumentPicker from '@react-native-documents/picker';
import type * as ImagePicker from 'react-native-image-picker';
import type { FilePicker, PickedFile } from '../../platform/attachments';
import type { OperatingSystem } from '../../platform/device-info';
import { splitPath, type FileSystem } from '../../platform/file-system';
import { EMPTY_COPY_ERROR, isDocumentError, parseFileUri } from './documents';

export interface DocumentPickerLibrary extends Pick<typeof DocumentPicker, 'keepLocalCopy'> {
  pick(): Promise<[PickedDocument, ...PickedDocument[]]>;
}
export type ImagePickerLibrary = Pick<typeof ImagePicker, 'launchImageLibrary'>;

type PickedDocument = Pick<DocumentPicker.DocumentPickerResponse, 'uri' | 'name' | 'type' | 'size'>;
type FileAccess = Pick<PickedFile, 'importFile' | 'deleteCopies'>;

/**
 * What the pickers create in Android's cache directory. Not all of it is reported: the image picker
 * makes a second copy of each photo, and a failed `keepLocalCopy` leaves a directory named by a UUID.
 */
const ANDROID_COPY_NAME = /^(rn_image_picker_lib_temp_|[\da-f-]{36}$)/;

const EMPTY_FILE = new Uint8Array();

interface Dependencies {
  documentPicker: DocumentPickerLibrary;
  imagePicker: ImagePickerLibrary;
  fileSystem: FileSystem;
  operatingSystem: OperatingSystem;
}

export function createFilePicker(dependencies: Dependencies): FilePicker {
  const { documentPicker, imagePicker, fileSystem, operatingSystem } = dependencies;

  async function deleteAndroidCopies(): Promise<void> {
    const { caches } = fileSystem.directories;
    for (const name of await fileSystem.listDirectory(caches)) {
      if (ANDROID_COPY_NAME.test(name)) await fileSystem.deletePath(`${caches}/${name}`);
    }
  }

  /** For a file that the picker has already copied into the temporary directory. */
  function accessLocalCopy(uri: string): FileAccess {
    const copyPath = parseFileUri(uri);
    return {
      importFile: (path) => fileSystem.moveFile(copyPath, path),
      deleteCopies: () =>
        operatingSystem === 'ios' ? fileSystem.deletePath(copyPath) : deleteAndroidCopies(),
    };
  }

  function accessContentUri(uri: string): FileAccess {
    return {
      async importFile(path) {
        const [copy] = await documentPicker.keepLocalCopy({
          files: [{ uri, fileName: splitPath(path).name }],
          destination: 'cachesDirectory',
        });
        if (copy.status === 'success') await fileSystem.moveFile(parseFileUri(copy.localUri), path);
        else if (copy.copyError === EMPTY_COPY_ERROR) await fileSystem.writeFile(path, EMPTY_FILE);
        else throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      },
      deleteCopies: deleteAndroidCopies,
    };
  }

  async function pickDocument(): Promise<PickedFile | null> {
    try {
      const [{ uri, name, type, size }] = await documentPicker.pick();
      const access = operatingSystem === 'ios' ? accessLocalCopy(uri) : accessContentUri(uri);
      return { source: 'documents', name: name ?? '', mime: type, sizeBytes: size, ...access };
    } catch (error) {
      if (isDocumentError(error, 'OPERATION_CANCELED')) return null;
      throw error;
    }
  }

  // The library's resizing is not used: when it fails, it returns the original with its metadata.
  async function pickPhoto(): Promise<PickedFile | null> {
    const response = await imagePicker.launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
    if (response.didCancel) return null;
    const { uri, type = null, fileSize = null } = response.assets?.[0] ?? {};
    if (!uri) throw new Error(`launchImageLibrary failed: ${response.errorCode ?? 'no asset'}`);
    // The photo's own name often holds the time at which it was taken.
    const description = { name: 'Photo', mime: type, sizeBytes: fileSize };
    return { source: 'photos', ...description, ...accessLocalCopy(uri) };
  }

  return { pickFile: (source) => (source === 'photos' ? pickPhoto() : pickDocument()) };
}
