import { createFileExporter } from '../../../src/native/attachments/file-exporter';
import { createFilePicker } from '../../../src/native/attachments/file-picker';
import { createFileTransfer } from '../../../src/native/attachments/file-transfer';
import { createPhotoEncoder } from '../../../src/native/attachments/photo-encoder';
import { createVoiceAudio } from '../../../src/native/attachments/voice-audio';
import type { AttachmentAdapters } from '../../../src/platform/attachments';
import type { FileSystem } from '../../../src/platform/file-system';
import type { FakeAppState } from '../fake-app-state';
import type { FakePhoneStorage } from '../fake-phone-storage';
import type { FaultInjector } from '../fault-injector';
import { FakeDocumentExport } from './fake-document-export';
import { FakePhotoEncoder } from './fake-photo-encoder';
import { FakePickers } from './fake-pickers';
import { FakeSound } from './fake-sound';
import { FakeTransferLibrary } from './fake-transfer-library';

export interface FakeAttachmentLibraries {
  readonly documentExport: FakeDocumentExport;
  readonly pickers: FakePickers;
  readonly sound: FakeSound;
  readonly transferLibrary: FakeTransferLibrary;
}

interface Dependencies {
  appState: FakeAppState;
  faults: FaultInjector;
  fileSystem: FileSystem;
  storage: FakePhoneStorage;
}

/** The shipped adapters on fakes of their libraries. */
export function createFakeAttachmentAdapters(
  dependencies: Dependencies,
): AttachmentAdapters & FakeAttachmentLibraries {
  const { appState, faults, fileSystem, storage } = dependencies;
  const { operatingSystem } = storage;
  const documentExport = new FakeDocumentExport(operatingSystem, appState);
  const pickers = new FakePickers(storage);
  const sound = new FakeSound();
  const transferLibrary = new FakeTransferLibrary(operatingSystem, faults);

  return {
    documentExport,
    pickers,
    sound,
    transferLibrary,
    fileExporter: createFileExporter({ library: documentExport, appState, operatingSystem }),
    filePicker: createFilePicker({
      documentPicker: pickers,
      imagePicker: pickers,
      fileSystem,
      operatingSystem,
    }),
    fileTransfer: createFileTransfer(transferLibrary),
    photoEncoder: createPhotoEncoder(new FakePhotoEncoder()),
    voiceAudio: createVoiceAudio(sound, () => undefined),
  };
}
