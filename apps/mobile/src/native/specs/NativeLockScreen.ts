import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isLocked(): boolean;
  setShowWhenLocked(isEnabled: boolean): void;
  readonly onLockChange: CodegenTypes.EventEmitter<boolean>;
}

/** Null on iOS, which never shows an app over the lock screen. */
export default TurboModuleRegistry.get<Spec>('LockScreen');
