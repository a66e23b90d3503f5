// Conventions that @react-native-documents/picker and its sibling viewer share.

const FILE_SCHEME = 'file://';

/** On Android, copying an empty file is reported as a failure with this text. */
export const EMPTY_COPY_ERROR = 'No data was copied to the destination file';

export function formatFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function isDocumentError(
  error: unknown,
  code: 'OPERATION_CANCELED' | 'UNABLE_TO_OPEN_FILE_TYPE',
): boolean {
  // On iOS a rejection is not always an instance of Error.
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
