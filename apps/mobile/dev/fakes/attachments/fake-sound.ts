import fs from 'node:fs';
import type {
  PlayBackListener,
  PlaybackEndListener,
  RecordBackListener,
} from 'react-native-nitro-sound';
import type { SoundLibrary } from '../../../src/native/attachments/voice-audio';

/** Imitates react-native-nitro-sound. Audio is any bytes, and time passes when a test says so. */
export class FakeSound implements SoundLibrary {
  recorder: { path: string; durationMs: number } | null = null;
  player: { audio: Buffer; positionMs: number } | null = null;
  private onRecordBack: RecordBackListener | null = null;
  private onPlayBack: PlayBackListener | null = null;
  private onPlaybackEnd: PlaybackEndListener | null = null;

  simulateInput(audio: Uint8Array, durationMs: number, levelDb = -20): void {
    if (!this.recorder) throw new Error('the recorder is not running');
    fs.appendFileSync(this.recorder.path, audio);
    this.recorder.durationMs += durationMs;
    this.onRecordBack?.({ currentPosition: this.recorder.durationMs, currentMetering: levelDb });
  }

  simulatePlayback(positionMs: number, durationMs: number): void {
    const event = { currentPosition: positionMs, duration: durationMs };
    this.onPlayBack?.(event);
    if (positionMs === durationMs) this.onPlaybackEnd?.(event);
  }

  startRecorder(path = ''): Promise<string> {
    fs.writeFileSync(path, '');
    this.recorder = { path, durationMs: 0 };
    return Promise.resolve(path);
  }

  /** Rejects if nothing was recorded, as Android does. */
  stopRecorder(): Promise<string> {
    const isEmpty = this.recorder?.durationMs === 0;
    this.recorder = null;
    return isEmpty ? Promise.reject(new Error('stop failed')) : Promise.resolve('stopped');
  }

  startPlayer(path = ''): Promise<string> {
    this.player = { audio: fs.readFileSync(path), positionMs: 0 };
    return Promise.resolve(path);
  }

  seekToPlayer(positionMs: number): Promise<string> {
    if (!this.player) return Promise.reject(new Error('No player instance'));
    this.player.positionMs = positionMs;
    return Promise.resolve('seeked');
  }

  stopPlayer(): Promise<string> {
    this.player = null;
    return Promise.resolve('stopped');
  }

  setSubscriptionDuration = (): void => undefined;

  addRecordBackListener(listener: RecordBackListener): void {
    this.onRecordBack = listener;
  }

  removeRecordBackListener(): void {
    this.onRecordBack = null;
  }

  addPlayBackListener(listener: PlayBackListener): void {
    this.onPlayBack = listener;
  }

  removePlayBackListener(): void {
    this.onPlayBack = null;
  }

  addPlaybackEndListener(listener: PlaybackEndListener): void {
    this.onPlaybackEnd = listener;
  }

  removePlaybackEndListener(): void {
    this.onPlaybackEnd = null;
  }
}
