import { MAX_FILE_SIZE_BYTES } from '@alcove/protocol';
import { expect, it } from 'vitest';
import { FileTooLargeError } from '../features/attachments/attachment-error';
import { getAttachmentErrorMessage } from './attachment-error-message';

it.each([
  [MAX_FILE_SIZE_BYTES + 1, '100.1 MB'],
  [MAX_FILE_SIZE_BYTES * 2.5, '250 MB'],
])('shows a refused file of %i bytes as %s', (sizeBytes, expected) => {
  expect(getAttachmentErrorMessage(new FileTooLargeError(sizeBytes))).toBe(
    `This file is ${expected}. You can send files up to 100 MB.`,
  );
});
