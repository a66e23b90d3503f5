import { generateRandomId } from '@alcove/crypto';
import { MAX_AUTOMATIC_DOWNLOAD_BYTES, type FileContent } from '@alcove/protocol';
import { eq } from 'drizzle-orm';
import type { Database, LiveQuery, Reader, Transaction } from '../../database/database';
import { blobs, type BlobRow } from '../../database/schema/blobs';
import type { TransportMode } from '../../delivery/route';
import type { FileExporter, PickedFile } from '../../platform/attachments';
import { readContact } from '../contacts/contact-queries';
import type { ChatMessage } from '../messaging/message-rows';
import type { MessagingService } from '../messaging/messaging-service';
import { AttachmentError } from './attachment-error';
import { insertBlob } from './blob-rows';
import type { BlobStore, PlaintextRequest } from './blob-store';
import type { ProgressOptions } from './file-cipher';
import { createFileDraft, type Draft, type DraftDependencies } from './file-drafts';

export interface AttachmentService extends Pick<BlobStore, 'discardDraft' | 'readImageUri'> {
  /** Encrypts a picked file. Rejects with a `FileTooLargeError` or an `AttachmentError`. */
  prepareFile: (picked: PickedFile, options?: ProgressOptions) => Promise<Draft<FileContent>>;
  sendDraft: (conversationId: string, draft: Draft) => Promise<void>;
  watchBlob: (messageSequence: number) => LiveQuery<BlobRow | undefined>;
  /** Shows the file in the system's viewer, and resolves when that closes. */
  openFile: (request: PlaintextRequest) => Promise<void>;
  saveFile: (request: PlaintextRequest) => Promise<'saved' | 'cancelled'>;
}

interface Dependencies extends DraftDependencies {
  database: Database;
  fileExporter: FileExporter;
  getTransportMode: () => TransportMode;
  messaging: Pick<MessagingService, 'addMessage' | 'onMessageReceived' | 'onUploadDue'>;
}

export function createAttachmentService(dependencies: Dependencies): AttachmentService {
  const { blobStore, crypto, database, fileExporter, getTransportMode, messaging } = dependencies;

  async function addReceivedBlob(transaction: Transaction, message: ChatMessage): Promise<void> {
    if (!('file' in message.content)) return;
    const { file } = message.content;
    const isAutomatic =
      file.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES &&
      getTransportMode() !== 'bluetoothOnly' &&
      (await isFromKnownSender(transaction, message));
    await insertBlob(transaction, {
      id: generateRandomId(crypto),
      messageSequence: message.sequence,
      file,
      state: isAutomatic ? 'downloading' : 'remote',
    });
  }

  messaging.onMessageReceived(addReceivedBlob);
  messaging.onUploadDue(queueUpload);

  return {
    discardDraft: blobStore.discardDraft,
    readImageUri: blobStore.readImageUri,
    prepareFile: (picked, options) => createFileDraft(dependencies, picked, options),
    sendDraft: (conversationId, { blobId, content }) =>
      database.runTransaction(async (transaction) => {
        const { sequence } = await messaging.addMessage(transaction, conversationId, content);
        await blobStore.assignDraft(transaction, blobId, { messageSequence: sequence });
      }),
    watchBlob: (messageSequence) =>
      database.watchQuery((reader) =>
        reader.select().from(blobs).where(eq(blobs.messageSequence, messageSequence)).get(),
      ),
    async openFile(request) {
      const result = await blobStore.runWithPlaintext(request, fileExporter.viewFile);
      if (result === 'noViewer') throw new AttachmentError('noViewer');
    },
    saveFile: (request) => blobStore.runWithPlaintext(request, fileExporter.saveFile),
  };
}

async function queueUpload(transaction: Transaction, { content }: ChatMessage): Promise<void> {
  if (!('file' in content)) return;
  await transaction
    .update(blobs)
    .set({ state: 'uploading' })
    .where(eq(blobs.id, content.file.storageId));
}

async function isFromKnownSender(reader: Reader, message: ChatMessage): Promise<boolean> {
  if (message.direction === 'outgoing') return true;
  return !message.isFromUnverifiedKey && (await readContact(reader, message.senderId)).isSaved;
}
