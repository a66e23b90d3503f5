import { MAX_INLINE_PHOTO_BYTES, type FileContent } from '@alcove/protocol';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Spinner } from '../../components/Progress';
import { useImageUri } from './use-image-uri';

export type PhotoContent = Required<FileContent>;

export function isInlinePhoto(content: FileContent): content is PhotoContent {
  return content.photo !== undefined && content.file.sizeBytes <= MAX_INLINE_PHOTO_BYTES;
}

interface PhotoProps {
  blobId: string;
  resizeMode: 'cover' | 'contain';
  /** Decodes every pixel on Android, and not only as many as fit the view. */
  isZoomable?: boolean;
}

/** Fills its parent. */
export function Photo({ blobId, resizeMode, isZoomable = false }: PhotoProps): ReactElement {
  const uri = useImageUri(blobId);
  if (uri === undefined) return <Spinner label="Opening photo" />;
  return (
    <Image
      aria-label="Photo"
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod={isZoomable ? 'scale' : 'resize'}
      style={StyleSheet.absoluteFill}
    />
  );
}
