import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface FrameFailureEvent {
  peerConnectionId: number;
  failure: 'unencryptedFrame' | 'decryptionFailed' | 'encryptionFailed';
}

export interface Spec extends TurboModule {
  /** Attaches AES-256-GCM to every sender and receiver. Rejects if a sender already has a track. */
  enableEncryption(
    peerConnectionId: number,
    sendKeyBase64: string,
    receiveKeyBase64: string,
  ): Promise<void>;
  /** Every later frame of the connection is dropped. Does nothing for an unknown id. */
  releaseEncryption(peerConnectionId: number): void;
  readonly onFailure: CodegenTypes.EventEmitter<FrameFailureEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FrameEncryption');
