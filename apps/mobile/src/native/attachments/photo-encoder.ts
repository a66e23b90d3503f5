import type { PhotoEncoder } from '../../platform/attachments';
import type { Spec } from '../specs/NativePhotoEncoder';

export function createPhotoEncoder(module: Spec): PhotoEncoder {
  return {
    encodePhoto: ({ sourcePath, outputPath, format, maxPixelCount }) =>
      module.encodePhoto(sourcePath, outputPath, format, maxPixelCount),
  };
}
