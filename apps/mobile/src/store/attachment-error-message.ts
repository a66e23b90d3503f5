import { MAX_FILE_SIZE_BYTES } from '@alcove/protocol';
import { formatFileSize } from '../components/formatting/quantities';
import {
  AttachmentError,
  FileTooLargeError,
  type AttachmentErrorCode,
} from '../features/attachments/attachment-error';

/** The least size that is not rounded down to the limit itself. */
const MIN_DISPLAYED_EXCESS_SIZE_BYTES = MAX_FILE_SIZE_BYTES * 1.001;

export const ATTACHMENT_ERROR_MESSAGES: Record<AttachmentErrorCode, string> = {
  callInProgress: 'Voice notes aren’t available during a call.',
  damagedBlob: 'Not opened: it was damaged or altered on the way.',
  noViewer: 'No app on this phone opens this file. Press and hold it to save a copy.',
  unreadableFile:
    'This file couldn’t be read. Check that it is on this phone and that there is free space.',
  unreadablePhoto:
    'This photo couldn’t be read, so its location couldn’t be removed. Choose another.',
  writeFailed: 'Couldn’t write the file. Free up space on this phone and try again.',
};

export function getAttachmentErrorMessage(error: unknown): string | undefined {
  if (error instanceof FileTooLargeError) {
    const size = formatFileSize(Math.max(error.sizeBytes, MIN_DISPLAYED_EXCESS_SIZE_BYTES));
    return `This file is ${size}. You can send files up to ${formatFileSize(MAX_FILE_SIZE_BYTES)}.`;
  }
  return error instanceof AttachmentError ? ATTACHMENT_ERROR_MESSAGES[error.code] : undefined;
}
