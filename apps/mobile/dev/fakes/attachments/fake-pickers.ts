import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { EMPTY_COPY_ERROR } from '../../../src/native/attachments/documents';
import type {
  DocumentPickerLibrary,
  ImagePickerLibrary,
} from '../../../src/native/attachments/file-picker';
import type { FakePhoneStorage } from '../fake-phone-storage';

/** A file outside the app. */
export interface SelectableFile {
  name: string;
  mime: string;
  /** The bytes, or the path of a file that holds them. */
  contents: Uint8Array | { path: string };
  /** The size that the file's provider reports, if that is not the true one. */
  reportedSizeBytes?: number | null;
}

/** Imitates @react-native-documents/picker and react-native-image-picker, with the copies they leave. */
export class FakePickers implements DocumentPickerLibrary, ImagePickerLibrary {
  /** What the user chooses. With null, the user cancels. */
  selection: SelectableFile | null = null;

  constructor(private readonly storage: FakePhoneStorage) {}

  pick: DocumentPickerLibrary['pick'] = () => {
    const file = this.selection;
    if (!file) {
      return Promise.reject(Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' }));
    }
    const uri =
      this.storage.operatingSystem === 'ios'
        ? this.copyFile(file, `Inbox/${file.name}`)
        : 'content://documents/1';
    const { name, mime, reportedSizeBytes = getFileSize(file) } = file;
    return Promise.resolve([{ uri, name, type: mime, size: reportedSizeBytes }]);
  };

  keepLocalCopy: DocumentPickerLibrary['keepLocalCopy'] = ({ files: [{ uri, fileName }] }) => {
    const failure = { status: 'error', sourceUri: uri } as const;
    if (!this.selection) return Promise.resolve([{ ...failure, copyError: 'No input stream' }]);
    const localUri = this.copyFile(this.selection, `${randomUUID()}/${fileName}`);
    return Promise.resolve([
      getFileSize(this.selection) === 0
        ? { ...failure, copyError: EMPTY_COPY_ERROR }
        : { status: 'success', sourceUri: uri, localUri },
    ]);
  };

  /** On Android it makes a second copy, which it does not report. */
  launchImageLibrary: ImagePickerLibrary['launchImageLibrary'] = () => {
    const file = this.selection;
    if (!file) return Promise.resolve({ didCancel: true });
    const copyPhoto = (): string => this.copyFile(file, `rn_image_picker_lib_temp_${randomUUID()}`);
    if (this.storage.operatingSystem === 'android') copyPhoto();
    return Promise.resolve({
      assets: [{ uri: copyPhoto(), type: file.mime, fileSize: getFileSize(file) }],
    });
  };

  /** Returns the URI of the copy. */
  private copyFile({ contents }: SelectableFile, relativePath: string): string {
    const path = join(this.storage.temporaryDirectory, relativePath);
    fs.mkdirSync(dirname(path), { recursive: true });
    if ('path' in contents) fs.copyFileSync(contents.path, path);
    else fs.writeFileSync(path, contents);
    return pathToFileURL(path).href;
  }
}

function getFileSize({ contents }: SelectableFile): number {
  return 'path' in contents ? fs.statSync(contents.path).size : contents.length;
}
