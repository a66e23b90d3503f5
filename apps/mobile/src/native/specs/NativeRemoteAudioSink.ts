import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface RemoteSamplesEvent {
  peerConnectionId: number;
  /** About 100 ms of mono, 16 kHz, signed 16-bit little-endian samples. */
  pcmBase64: string;
}

export interface Spec extends TurboModule {
  /** A connection has at most one sink. Does nothing if the connection has closed. */
  attachSink(peerConnectionId: number, trackId: string): void;
  detachSink(peerConnectionId: number): void;
  readonly onSamples: CodegenTypes.EventEmitter<RemoteSamplesEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RemoteAudioSink');
