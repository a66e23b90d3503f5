import type { TrackKind } from '../../../src/native/calls/webrtc-engine';
import { createFrameDecryptor, createFrameEncryptor } from './frame-cipher';

export interface FrameTransformOptions {
  operation: 'encrypt' | 'decrypt';
  kind: TrackKind;
  key: CryptoKey;
  /** Receives a message for each frame on which `operation` fails. */
  failurePort: MessagePort;
}

type EncodedFrame = RTCEncodedAudioFrame | RTCEncodedVideoFrame;

// TypeScript's DOM library lacks the declarations of a worker's global scope.
declare function addEventListener(
  type: 'rtctransform',
  listener: (event: {
    transformer: TransformStream<EncodedFrame, EncodedFrame> & { options: FrameTransformOptions };
  }) => void,
): void;

addEventListener('rtctransform', ({ transformer }) => {
  const { operation, kind, key, failurePort } = transformer.options;
  const createCipher = operation === 'encrypt' ? createFrameEncryptor : createFrameDecryptor;
  const applyCipher = createCipher(key, kind);

  const cipherStream = new TransformStream<EncodedFrame, EncodedFrame>({
    async transform(frame, controller) {
      if (frame.data.byteLength === 0) return;
      try {
        const data = await applyCipher(frame.data);
        if (!data) return;
        frame.data = data;
        controller.enqueue(frame);
      } catch {
        failurePort.postMessage(null);
      }
    },
  });
  void transformer.readable.pipeThrough(cipherStream).pipeTo(transformer.writable);
});
