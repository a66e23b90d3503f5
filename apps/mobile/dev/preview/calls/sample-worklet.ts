// 13 render quanta of 128 samples: 104 ms at 16 kHz.
const CHUNK_SAMPLE_COUNT = 13 * 128;

// TypeScript's DOM library lacks the declarations of an audio worklet's global scope.
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

class SampleCollector extends AudioWorkletProcessor {
  private readonly chunk = new Float32Array(CHUNK_SAMPLE_COUNT);
  private sampleCount = 0;

  process(inputs: Float32Array[][]): boolean {
    const samples = inputs[0]?.[0] ?? [];
    this.chunk.set(samples, this.sampleCount);
    this.sampleCount += samples.length;
    if (this.sampleCount === CHUNK_SAMPLE_COUNT) {
      this.port.postMessage(this.chunk);
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor('sample-collector', SampleCollector);

export {};
