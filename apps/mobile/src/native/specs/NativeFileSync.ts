import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `fsync`, which @dr.pogodin/react-native-fs lacks. */
export interface Spec extends TurboModule {
  /** Flushes a file's contents, or a directory's entries, to the storage device. */
  syncPath(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileSync');
