import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isSupported(): boolean;
  setEnabled(isEnabled: boolean): void;
  sendResponse(responseBase64: string): void;
  /** Emits each command APDU as base64. The reader waits for `sendResponse`. */
  readonly onCommand: CodegenTypes.EventEmitter<string>;
}

/** Null on iOS, where an app cannot emulate a card. */
export default TurboModuleRegistry.get<Spec>('CardEmulation');
