import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface PhotoSize {
  width: number;
  height: number;
}

export interface Spec extends TurboModule {
  /** `format` is `jpeg` or `png`. Rejects if the system cannot decode the file at `sourcePath`. */
  encodePhoto(
    sourcePath: string,
    outputPath: string,
    format: string,
    maxPixelCount: number,
  ): Promise<PhotoSize>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoEncoder');
