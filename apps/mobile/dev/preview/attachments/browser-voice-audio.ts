import { waitForAbort } from '../../../src/platform/abort-signal';
import type { RecordingRequest, VoiceAudio } from '../../../src/platform/attachments';
import type { FileSystem } from '../../../src/platform/file-system';
import type { Unsubscribe } from '../../../src/platform/unsubscribe';
import { readBlob, waitForEvent, writeBlob } from './browser-blobs';

const SAMPLE_INTERVAL_MS = 100;

export function createBrowserVoiceAudio(fileSystem: FileSystem): VoiceAudio {
  return {
    async recordAudio({ path, signal, onSample }) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const stopMetering = startMetering(stream, onSample);
      try {
        const recorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
        recorder.start();
        await waitForAbort(signal);
        recorder.stop();
        const { data } = (await waitForEvent(recorder, 'dataavailable')) as BlobEvent;
        await writeBlob(fileSystem, path, data);
      } finally {
        stopMetering();
        for (const track of stream.getTracks()) track.stop();
      }
    },

    async playAudio({ path, signal, startPositionMs, onPosition }) {
      const audio = new Audio(URL.createObjectURL(await readBlob(fileSystem, path)));
      audio.currentTime = startPositionMs / 1000;
      audio.ontimeupdate = () => onPosition(audio.currentTime * 1000);
      document.body.append(audio);
      try {
        await audio.play();
        await Promise.race([waitForEvent(audio, 'ended', 'error'), waitForAbort(signal)]);
      } finally {
        audio.ontimeupdate = null;
        audio.remove();
        URL.revokeObjectURL(audio.src);
      }
    },
  };
}

function startMetering(stream: MediaStream, onSample: RecordingRequest['onSample']): Unsubscribe {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context);
  const samples = new Float32Array(analyser.fftSize);
  const startTime = performance.now();
  context.createMediaStreamSource(stream).connect(analyser);

  const intervalId = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const levelDb = 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    onSample({ durationMs: performance.now() - startTime, levelDb });
  }, SAMPLE_INTERVAL_MS);

  return () => {
    clearInterval(intervalId);
    void context.close();
  };
}
