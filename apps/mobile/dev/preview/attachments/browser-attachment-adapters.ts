import type {
  AttachmentAdapters,
  FileExporter,
  FilePicker,
  PhotoEncoder,
} from '../../../src/platform/attachments';
import { splitPath, type FileSystem } from '../../../src/platform/file-system';
import { readBlob, waitForEvent, writeBlob } from './browser-blobs';
import { createBrowserFileTransfer } from './browser-file-transfer';
import { createBrowserVoiceAudio } from './browser-voice-audio';

export function createBrowserAttachmentAdapters(fileSystem: FileSystem): AttachmentAdapters {
  return {
    fileExporter: createBrowserFileExporter(fileSystem),
    filePicker: createBrowserFilePicker(fileSystem),
    fileTransfer: createBrowserFileTransfer(fileSystem),
    photoEncoder: createBrowserPhotoEncoder(fileSystem),
    voiceAudio: createBrowserVoiceAudio(fileSystem),
  };
}

function createBrowserFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    async pickFile(source) {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = source === 'photos' ? 'image/*' : '';
      input.click();
      await waitForEvent(input, 'change', 'cancel');
      const file = input.files?.[0];
      if (!file) return null;
      return {
        source,
        name: source === 'photos' ? 'Photo' : file.name,
        mime: file.type || null,
        sizeBytes: file.size,
        importFile: (path) => writeBlob(fileSystem, path, file),
        deleteCopies: () => Promise.resolve(),
      };
    },
  };
}

/** A browser has no viewer for most types, so opening a file downloads it too. */
function createBrowserFileExporter(fileSystem: FileSystem): FileExporter {
  async function downloadFile(path: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readBlob(fileSystem, path));
    link.download = splitPath(path).name;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    viewFile: (path) => downloadFile(path).then(() => 'viewed'),
    saveFile: (path) => downloadFile(path).then(() => 'saved'),
  };
}

function createBrowserPhotoEncoder(fileSystem: FileSystem): PhotoEncoder {
  return {
    async encodePhoto({ sourcePath, outputPath, format, maxPixelCount }) {
      const bitmap = await createImageBitmap(await readBlob(fileSystem, sourcePath));
      const scale = Math.min(Math.sqrt(maxPixelCount / (bitmap.width * bitmap.height)), 1);
      const width = Math.ceil(bitmap.width * scale);
      const height = Math.ceil(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const photo = await canvas.convertToBlob({ type: `image/${format}` });
      await writeBlob(fileSystem, outputPath, photo);
      return { width, height };
    },
  };
}
