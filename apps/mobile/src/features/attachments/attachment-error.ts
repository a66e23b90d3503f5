import { MAX_FILE_SIZE_BYTES } from '@alcove/protocol';

export type AttachmentErrorCode =
  | 'callInProgress'
  | 'damagedBlob'
  | 'noViewer'
  | 'unreadableFile'
  | 'unreadablePhoto'
  | 'writeFailed';

/** A failure that has its own explanation for the user. */
export class AttachmentError extends Error {
  override readonly name = 'AttachmentError';
  readonly code: AttachmentErrorCode;

  constructor(code: AttachmentErrorCode, cause?: unknown) {
    super(`attachment operation failed with code ${code}`, { cause });
    this.code = code;
  }
}

export class FileTooLargeError extends Error {
  override readonly name = 'FileTooLargeError';
  readonly sizeBytes: number;

  constructor(sizeBytes: number) {
    super(`file must be at most ${MAX_FILE_SIZE_BYTES} bytes, received ${sizeBytes}`);
    this.sizeBytes = sizeBytes;
  }
}

/** Returns a rejection handler that wraps the error in an `AttachmentError`. */
export function rethrowWithCode(code: AttachmentErrorCode): (cause: unknown) => never {
  return (cause) => {
    throw new AttachmentError(code, cause);
  };
}
