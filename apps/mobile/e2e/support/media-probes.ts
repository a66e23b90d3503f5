import { readFile } from 'node:fs/promises';
import type { Frame, Page } from '@playwright/test';

export interface ReceivedMedia {
  /** The loudest frequency of each audible peer now, ascending, to the nearest 100 Hz. */
  frequenciesHz: number[];
  /** When any peer was first audible, in epoch milliseconds. */
  firstAudioTime: number | null;
  /** Video frames decoded from all peers so far. */
  videoFrameCount: number;
}

export interface MediaProbes {
  /** Replaces the microphone's signal with a sine wave. Use a multiple of 100 Hz. */
  playTone(frequencyHz: number): Promise<void>;
  /** Replaces the microphone's signal with an audio file, looped. */
  playClip(filePath: string): Promise<void>;
  /** Makes later connections decrypt with a random key. */
  corruptReceiveKey(): Promise<void>;
  getReceivedMedia(): Promise<ReceivedMedia>;
  resetReceivedMedia(): Promise<void>;
  /** The local candidate type that each connected peer connection uses, such as `relay`. */
  listCandidateTypes(): Promise<string[]>;
}

interface ProbeState {
  context: AudioContext;
  microphone: GainNode;
  signal: AudioScheduledSourceNode | null;
  connections: RTCPeerConnection[];
  analysers: { track: MediaStreamTrack; analyser: AnalyserNode }[];
  received: ReceivedMedia;
}

// Chromium only, so absent from TypeScript's DOM library.
declare const MediaStreamTrackProcessor: new (options: { track: MediaStreamTrack }) => {
  readable: ReadableStream<VideoFrame>;
};

/** Call after the device has loaded and before its call starts. The microphone starts silent. */
export async function installMediaProbes(device: Page | Frame): Promise<MediaProbes> {
  const state = await device.evaluateHandle(createProbeState);
  await state.evaluate(replaceMicrophone);
  await state.evaluate(observeRemoteTracks);
  await state.evaluate(startAudioAnalysis);

  return {
    playTone: (frequencyHz) => state.evaluate(playSignal, { frequencyHz }),
    playClip: async (filePath) =>
      state.evaluate(playSignal, { clipBase64: await readFile(filePath, 'base64') }),
    corruptReceiveKey: () => device.evaluate(corruptReceiveKey),
    getReceivedMedia: () => state.evaluate(({ received }) => received),
    resetReceivedMedia: () =>
      state.evaluate(({ received }) => {
        received.firstAudioTime = null;
        received.videoFrameCount = 0;
      }),
    listCandidateTypes: () => state.evaluate(listCandidateTypes),
  };
}

// The functions below run in the page, so they cannot refer to other values of this module.

function createProbeState(): ProbeState {
  const context = new AudioContext();
  return {
    context,
    microphone: new GainNode(context, { gain: 0.5 }),
    signal: null,
    connections: [],
    analysers: [],
    received: { frequenciesHz: [], firstAudioTime: null, videoFrameCount: 0 },
  };
}

function replaceMicrophone({ context, microphone }: ProbeState): void {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (!constraints?.audio) return getUserMedia(constraints);
    await context.resume();
    const destination = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
    microphone.connect(destination);
    return destination.stream;
  };
}

function observeRemoteTracks({ context, connections, analysers, received }: ProbeState): void {
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(Connection, [configuration]: [RTCConfiguration]) {
      const connection = new Connection(configuration);
      connections.push(connection);
      connection.addEventListener('track', ({ track }) => {
        if (track.kind === 'audio') {
          const analyser = new AnalyserNode(context, { smoothingTimeConstant: 0 });
          context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
          analysers.push({ track, analyser });
          return;
        }
        const frameCounter = new WritableStream<VideoFrame>({
          write(frame) {
            received.videoFrameCount++;
            frame.close();
          },
        });
        void new MediaStreamTrackProcessor({ track }).readable.pipeTo(frameCounter);
      });
      return connection;
    },
  });
}

function startAudioAnalysis({ context, analysers, received }: ProbeState): void {
  const intervalMs = 10;
  const minLevelDb = -50;

  setInterval(() => {
    const frequenciesHz = analysers.flatMap(({ track, analyser }) => {
      if (track.readyState === 'ended') return [];
      const levelsDb = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(levelsDb);
      const peakLevelDb = Math.max(...levelsDb);
      const frequencyHz = (levelsDb.indexOf(peakLevelDb) * context.sampleRate) / analyser.fftSize;
      return peakLevelDb < minLevelDb ? [] : [Math.round(frequencyHz / 100) * 100];
    });
    received.frequenciesHz = frequenciesHz.sort((first, second) => first - second);
    if (frequenciesHz.length > 0) received.firstAudioTime ??= Date.now();
  }, intervalMs);
}

async function playSignal(
  state: ProbeState,
  input: { frequencyHz: number } | { clipBase64: string },
): Promise<void> {
  const { context } = state;
  state.signal?.stop();
  if ('frequencyHz' in input) {
    state.signal = new OscillatorNode(context, { frequency: input.frequencyHz });
  } else {
    const clip = Uint8Array.from(atob(input.clipBase64), (character) => character.charCodeAt(0));
    const buffer = await context.decodeAudioData(clip.buffer);
    state.signal = new AudioBufferSourceNode(context, { buffer, loop: true });
  }
  state.signal.connect(state.microphone);
  state.signal.start();
}

async function corruptReceiveKey(): Promise<void> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['decrypt']);
  window.RTCRtpScriptTransform = new Proxy(RTCRtpScriptTransform, {
    construct(Transform, [worker, options, transfer]: [Worker, { operation: string }, unknown[]]) {
      const isReceiver = options.operation === 'decrypt';
      return new Transform(worker, isReceiver ? { ...options, key } : options, transfer);
    },
  });
}

function listCandidateTypes({ connections }: ProbeState): string[] {
  return connections
    .filter(({ connectionState }) => connectionState === 'connected')
    .map((connection) => connection.getSenders()[0]?.transport?.iceTransport)
    .flatMap((transport) => transport?.getSelectedCandidatePair()?.local.type ?? []);
}
