import { hasErrorCode } from '../api/api-error';
import { isStorageFailure } from '../database/database-error';
import { getAttachmentErrorMessage } from './attachment-error-message';

export const NO_CONNECTION_MESSAGE = 'No connection. Check your network and try again.';
export const UNEXPECTED_ERROR_MESSAGE = 'That didn’t work. Please try again.';

/** The text shown to the user for a rejected action. */
export function getErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'noConnection')) {
    return NO_CONNECTION_MESSAGE;
  }
  if (hasErrorCode(error, 'rateLimited')) {
    return 'Too many requests. Try again later.';
  }
  if (isStorageFailure(error)) {
    return 'Couldn’t save. Free up space on this phone and try again.';
  }
  return getAttachmentErrorMessage(error) ?? UNEXPECTED_ERROR_MESSAGE;
}
